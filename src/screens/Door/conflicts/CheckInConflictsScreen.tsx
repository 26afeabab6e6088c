import {getOpenConflicts} from '@foyer/domain/checkIn';
import type {CheckInConflict} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {useState} from 'react';
import {setConflictResolvedAt} from '../../../api/checkIns';
import {
  EmptyState,
  OfflineNotice,
  ResourceView,
  Screen,
  useToast,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ScreenProps} from '../../../navigation/routes';
import {useBackend} from '../../../services';
import type {DoorData} from '../guestDetails';
import {useCheckInCommands} from '../useCheckInCommands';
import {useDoorData} from '../useDoorData';
import {WalkInSheet} from '../WalkInSheet';
import {ConflictCard} from './ConflictCard';

function ConflictList({data}: {data: DoorData}) {
  const {event, roster} = data;
  const backend = useBackend();
  const toast = useToast();
  const isOnline = useIsOnline();
  const commands = useCheckInCommands(event.id);
  const [retriedConflict, setRetriedConflict] =
    useState<CheckInConflict | null>(null);
  const conflicts = getOpenConflicts(
    roster.checkInConflicts,
    roster.guestsById,
  );

  function resolveConflict({id}: CheckInConflict) {
    if (!isOnline) {
      toast.showError(new RefusalError('offline'));
      return;
    }
    const reopenConflict = () =>
      setConflictResolvedAt(backend, event.id, id, null).catch(toast.showError);
    setConflictResolvedAt(backend, event.id, id, Date.now()).then(
      () =>
        toast.showSuccess('Marked as reviewed', {
          label: 'Undo',
          onPress: reopenConflict,
        }),
      toast.showError,
    );
  }

  return (
    <>
      {!isOnline && <OfflineNotice />}
      {conflicts.length === 0 && (
        <EmptyState
          illustration="success"
          title="Nothing to review"
          message="Double entries, revoked tickets and walk-ins that couldn’t be added appear here once your phones have synced."
        />
      )}
      {conflicts.map(conflict => (
        <ConflictCard
          key={conflict.id}
          data={data}
          conflict={conflict}
          onResolve={() => resolveConflict(conflict)}
          onRetry={
            conflict.type === 'refusedWalkIn' &&
            conflict.reason !== 'event_ended'
              ? () => setRetriedConflict(conflict)
              : null
          }
        />
      ))}
      {retriedConflict && (
        <WalkInSheet
          {...data}
          initialValues={{
            name: retriedConflict.guestName,
            email: retriedConflict.email,
            phone: retriedConflict.phone,
            partySize: retriedConflict.arrivedCount,
          }}
          onSubmit={walkIn => {
            setRetriedConflict(null);
            commands.addWalkIn(walkIn, retriedConflict);
          }}
          onClose={() => setRetriedConflict(null)}
        />
      )}
    </>
  );
}

export function CheckInConflictsScreen({
  route,
}: ScreenProps<'CheckInConflicts'>) {
  const resource = useDoorData(route.params.eventId);
  return (
    <Screen title="Check-ins to review">
      <ResourceView resource={resource}>
        {data => <ConflictList data={data} />}
      </ResourceView>
    </Screen>
  );
}
