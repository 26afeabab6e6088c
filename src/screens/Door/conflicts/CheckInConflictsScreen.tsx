import type {CheckInConflict} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {useState} from 'react';
import {setConflictResolvedAt} from '../../../api/checkIns';
import {
  EmptyState,
  OfflineNotice,
  ResourceView,
  Screen,
  SkeletonList,
  useToast,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppNavigation, type ScreenProps} from '../../../navigation/routes';
import {useBackend} from '../../../services';
import {listOpenConflicts, type DoorData} from '../doorData';
import {useCheckInCommands} from '../useCheckInCommands';
import {useDoorData} from '../useDoorData';
import {WalkInSheet} from '../WalkInSheet';
import {ConflictCard} from './ConflictCard';

const CARD_SKELETON_HEIGHT = 200;

function ConflictList({data}: {data: DoorData}) {
  const {event, roster} = data;
  const navigation = useAppNavigation();
  const backend = useBackend();
  const toast = useToast();
  const isOnline = useIsOnline();
  const commands = useCheckInCommands(event.id);
  const [retriedConflict, setRetriedConflict] =
    useState<CheckInConflict | null>(null);
  const conflicts = listOpenConflicts(roster);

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
          message="Double entries and other problems at the door appear here once your phones have synced."
          action={{label: 'Done', onPress: navigation.goBack}}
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
          onSubmit={(walkIn, options) => {
            setRetriedConflict(null);
            commands.addWalkIn(walkIn, {...options, retry: retriedConflict});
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
      <ResourceView
        resource={resource}
        skeleton={
          <SkeletonList rowCount={3} rowHeight={CARD_SKELETON_HEIGHT} />
        }>
        {data => <ConflictList data={data} />}
      </ResourceView>
    </Screen>
  );
}
