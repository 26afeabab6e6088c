import {needsInvitation, needsReplyReminder} from '@foyer/domain/admission';
import {formatCount} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import {
  EmptyState,
  Notice,
  ResourceView,
  Screen,
  useToast,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useOperation} from '../../../hooks/useOperation';
import type {ScreenProps} from '../../../navigation/routes';
import {ChangeNotice} from '../../Guests/ChangeNotice';
import {useGuestData, type GuestData} from '../../Guests/useGuestData';
import {useCanChangeEvent} from '../useCanChangeEvent';
import {ReplyList} from './ReplyList';
import {SendButton} from './SendButton';

export function InvitationsScreen({
  route,
  navigation,
}: ScreenProps<'Invitations'>) {
  const {eventId} = route.params;
  const toast = useToast();
  const {run: publishEvent} = useOperation('publishEvent');
  const resource = useGuestData(eventId);
  const canChange = useCanChangeEvent(eventId);
  const data = getResourceData(resource);
  const guests = data?.roster.guests ?? [];
  const isDraft = data?.event.publishedAt === null;
  const uninvitedCount = guests.filter(needsInvitation).length;
  const remindableCount = guests.filter(needsReplyReminder).length;
  const comingHeadcount = guests.reduce(
    (sum, guest) =>
      sum + (guest.replyStatus === 'coming' ? guest.partySize : 0),
    0,
  );

  function renderContent(guestData: GuestData) {
    if (guests.length === 0) {
      return (
        <EmptyState
          illustration="guests"
          title="Nobody to invite yet"
          message="Add or import your guests, then invite them all by email."
          action={
            canChange
              ? {
                  label: 'Import CSV',
                  onPress: () => navigation.navigate('CsvImport', {eventId}),
                }
              : undefined
          }
          secondaryAction={
            canChange
              ? {
                  label: 'Add guest',
                  onPress: () => navigation.navigate('GuestEditor', {eventId}),
                }
              : undefined
          }
        />
      );
    }
    const notices = (
      <>
        <ChangeNotice eventId={eventId} />
        {isDraft && canChange && (
          <Notice
            message={getRefusalMessage('event_not_published')}
            action={{
              label: 'Publish event',
              onPress: () => publishEvent({eventId}).catch(toast.showError),
            }}
          />
        )}
      </>
    );
    return <ReplyList {...guestData} notices={notices} />;
  }

  const footer = canChange &&
    !isDraft &&
    uninvitedCount + remindableCount > 0 && (
      <>
        {uninvitedCount > 0 && (
          <SendButton
            eventId={eventId}
            operationName="sendInvitations"
            recipientCount={uninvitedCount}
          />
        )}
        {remindableCount > 0 && (
          <SendButton
            eventId={eventId}
            operationName="sendReplyReminders"
            recipientCount={remindableCount}
          />
        )}
      </>
    );
  return (
    <Screen
      layout={guests.length > 0 ? 'fixed' : 'scroll'}
      title="Invitations"
      subtitle={
        guests.length > 0
          ? `${formatCount(comingHeadcount, 'person', 'people')} confirmed`
          : undefined
      }
      footer={footer}>
      {data && guests.length === 0 && <ChangeNotice eventId={eventId} />}
      <ResourceView resource={resource}>{renderContent}</ResourceView>
    </Screen>
  );
}
