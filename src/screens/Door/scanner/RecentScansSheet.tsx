import {getActiveScans} from '@foyer/domain/checkIn';
import {formatPartyName, type Guest} from '@foyer/domain/model';
import {formatTime} from '@foyer/domain/time';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  Sheet,
  useConfirm,
  useIsCompact,
} from '../../../components';
import {selectEventEntries} from '../../../store/checkInQueueSlice';
import {useAppSelector} from '../../../store/hooks';
import {getGuestCategory, joinDetails, type DoorData} from '../doorData';

const MAX_ROW_COUNT = 30;

type Props = {
  data: DoorData;
  onUndo: (guest: Guest) => void;
  onClose: () => void;
};

function getRecentScans(guests: readonly Guest[]) {
  return guests
    .filter(guest => guest.checkedInAt !== null)
    .flatMap(guest =>
      getActiveScans(guest.scans)
        .slice(-1)
        .map(scan => ({guest, scan})),
    )
    .sort((left, right) => right.scan.scannedAt - left.scan.scannedAt)
    .slice(0, MAX_ROW_COUNT);
}

/** Open while mounted. */
export function RecentScansSheet({
  data: {event, roster},
  onUndo,
  onClose,
}: Props) {
  const confirm = useConfirm();
  const isCompact = useIsCompact();
  const pendingEntries = useAppSelector(state =>
    selectEventEntries(state, event.id),
  );
  const recentScans = getRecentScans(roster.guests);

  async function confirmUndo(guest: Guest) {
    if (
      await confirm({
        title: 'Undo this check-in?',
        message: `${guest.name} will show as not arrived.`,
        confirmLabel: 'Undo check-in',
      })
    ) {
      onUndo(guest);
    }
  }

  return (
    <Sheet
      isVisible
      title="Recent scans"
      subtitle="From all your phones, latest first"
      onClose={onClose}>
      {recentScans.length === 0 && (
        <EmptyState
          illustration="ticket"
          title="No scans yet"
          message="Guests appear here as they’re checked in."
        />
      )}
      {recentScans.map(({guest, scan}) => (
        <ListRow
          key={guest.id}
          variant="plain"
          leading={
            !isCompact && (
              <Avatar
                name={guest.name}
                colour={getGuestCategory(roster, guest)?.colour}
              />
            )
          }
          title={formatPartyName(guest)}
          subtitle={joinDetails(
            formatTime(scan.scannedAt, event.timeZone),
            guest.arrivedCount < guest.partySize &&
              `${guest.arrivedCount} of ${guest.partySize} in`,
            pendingEntries[guest.id] ? 'Waiting to sync' : scan.deviceName,
          )}
          actions={
            <Button
              label="Undo"
              accessibilityLabel={`Undo check-in of ${guest.name}`}
              variant="neutral"
              size="small"
              onPress={() => confirmUndo(guest)}
            />
          }
        />
      ))}
    </Sheet>
  );
}
