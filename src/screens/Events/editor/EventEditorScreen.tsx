import {isEventEnded} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import {
  EmptyState,
  OfflineNotice,
  ResourceView,
  Screen,
  UpgradeNotice,
  useToast,
} from '../../../components';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useDiscardWarning} from '../../../hooks/useDiscardWarning';
import {useEvent} from '../../../hooks/useEvent';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePlanUsage} from '../../../hooks/usePlanUsage';
import {useAppNavigation, type ScreenProps} from '../../../navigation/routes';
import {BannerField} from './BannerField';
import {EditorFooter} from './EditorFooter';
import {EventFields} from './EventFields';
import {useBannerEdit} from './useBannerEdit';
import {useEventForm} from './useEventForm';

export function EventEditorScreen({route}: ScreenProps<'EventEditor'>) {
  const eventId = route.params?.eventId;
  return eventId === undefined ? (
    <EventEditor event={null} />
  ) : (
    <StoredEventEditor eventId={eventId} />
  );
}

function StoredEventEditor({eventId}: {eventId: string}) {
  const navigation = useAppNavigation();
  const resource = useEvent(eventId);
  const now = useCurrentTime();
  if (resource.status === 'ready' && !isEventEnded(resource.data, now)) {
    return <EventEditor event={resource.data} />;
  }
  return (
    <Screen title="Edit event">
      <ResourceView resource={resource}>
        {() => (
          <EmptyState
            illustration="door"
            title="This event has ended"
            message="It is read-only. To hold it again, duplicate it from its menu."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

/** Warns before the form is filled in. The server enforces the limit. */
function EventLimitNotice() {
  const usage = usePlanUsage();
  return usage && usage.activeEventCount >= usage.eventLimit ? (
    <UpgradeNotice
      message={getRefusalMessage('event_limit_reached', {
        eventLimit: usage.eventLimit,
      })}
    />
  ) : null;
}

function EventEditor({event}: {event: Event | null}) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const form = useEventForm(event);
  const banner = useBannerEdit(event?.bannerKey ?? null);
  const {isDirty, isSubmitting, isSubmitted} = form.formState;
  const allowLeaving = useDiscardWarning(isDirty || banner.isDirty);

  function leaveEditor(eventId: string) {
    // The user can leave while a save is pending.
    if (!navigation.isFocused()) {
      return;
    }
    allowLeaving();
    if (event) {
      toast.showSuccess('Changes saved');
      navigation.goBack();
    } else {
      navigation.replace('EventDashboard', {eventId});
    }
  }

  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      footer={
        <EditorFooter
          event={event}
          form={form}
          banner={banner}
          onSaved={leaveEditor}
        />
      }>
      {!isOnline && (
        <OfflineNotice message="You’re offline. Keep editing, and save when you’re back online." />
      )}
      {event === null && !isSubmitting && !isSubmitted && <EventLimitNotice />}
      <BannerField form={form} banner={banner} />
      <EventFields form={form} />
    </Screen>
  );
}
