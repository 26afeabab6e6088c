import {getEventStatus} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {
  IconButton,
  Notice,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
} from '../../../components';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useEvent} from '../../../hooks/useEvent';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppNavigation, type ScreenProps} from '../../../navigation/routes';
import {buildTiles} from './buildTiles';
import {DashboardHero} from './DashboardHero';
import {DashboardSkeleton} from './DashboardSkeleton';
import {DeleteEventSheet} from './DeleteEventSheet';
import {DetailsSection} from './DetailsSection';
import {EventMenu} from './EventMenu';
import {getNextStep} from './getNextStep';
import {MainActionButton} from './MainActionButton';
import {ManageSection} from './ManageSection';
import {NextStepCard} from './NextStepCard';
import {RegistrationCard} from './RegistrationCard';
import {StatusLines} from './StatusLines';
import {TileGrid} from './TileGrid';
import {useDashboardFigures} from './useDashboardFigures';

export function EventDashboardScreen({route}: ScreenProps<'EventDashboard'>) {
  const resource = useEvent(route.params.eventId);
  // The event leaves the store when deletion starts, and the sheet must outlive that to show a failure.
  const [eventToDelete, setEventToDelete] = useState<Event | null>(null);
  return (
    <>
      {resource.status === 'ready' ? (
        <EventDashboard
          event={resource.data}
          onDelete={() => setEventToDelete(resource.data)}
        />
      ) : (
        <Screen title="Event">
          {!eventToDelete && (
            <ResourceView resource={resource} skeleton={<DashboardSkeleton />}>
              {() => null}
            </ResourceView>
          )}
        </Screen>
      )}
      {eventToDelete && (
        <DeleteEventSheet
          event={eventToDelete}
          onClose={() => setEventToDelete(null)}
        />
      )}
    </>
  );
}

function EventDashboard({
  event,
  onDelete,
}: {
  event: Event;
  onDelete: () => void;
}) {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const figures = useDashboardFigures(event.id);
  const {counters} = figures;
  const status = getEventStatus(event, now);
  const isReadOnly = status === 'ended';
  const isPublic = status === 'published' || status === 'live';
  const isPlanning = status === 'draft' || status === 'published';
  const nextStep =
    isPlanning &&
    counters &&
    getNextStep(event, counters, figures.uninvitedCount);

  const actions = (
    <>
      {!isReadOnly && (
        <IconButton
          icon={Pencil}
          label="Edit event"
          onPress={() =>
            navigation.navigate('EventEditor', {eventId: event.id})
          }
        />
      )}
      <EventMenu event={event} isReadOnly={isReadOnly} onDelete={onDelete} />
    </>
  );

  return (
    <Screen
      title={event.title}
      actions={actions}
      hero={<DashboardHero event={event} now={now} />}
      footer={<MainActionButton event={event} now={now} />}>
      {!isOnline && (
        <OfflineNotice message="You’re offline. Figures will update when you’re back." />
      )}
      {isReadOnly && (
        <ReadOnlyNotice message="This event has ended and is read-only. You can still export, duplicate or delete it." />
      )}
      {status === 'draft' && (
        <Notice
          tone="neutral"
          icon={FilePen}
          title="This is a draft"
          message="Publish it to get its registration link and QR code."
        />
      )}
      {isPublic && <RegistrationCard event={event} counters={counters} />}
      {nextStep && <NextStepCard eventId={event.id} step={nextStep} />}
      <TileGrid
        eventId={event.id}
        tiles={buildTiles(event, figures, isReadOnly)}
        isOffline={figures.isOffline}
      />
      {isPublic && <StatusLines event={event} now={now} />}
      <ManageSection
        event={event}
        waitlistCount={counters?.waitlistCount}
        isReadOnly={isReadOnly}
      />
      <DetailsSection event={event} headcount={counters?.headcount} />
    </Screen>
  );
}
