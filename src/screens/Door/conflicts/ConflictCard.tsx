import {getActiveScans} from '@foyer/domain/checkIn';
import {formatCount, type CheckInConflict} from '@foyer/domain/model';
import {formatTime} from '@foyer/domain/time';
import {Button, Card, Chip, Row, Stack, Text} from '../../../components';
import {joinDetails, type DoorData} from '../doorData';
import {getWalkInRefusalMessage} from './walkInRefusals';

const CONFLICT_TEXT: Record<
  CheckInConflict['type'],
  {label: string; explanation: string}
> = {
  doubleEntry: {
    label: 'Double entry',
    explanation:
      'This guest was let in more than once. The earliest time counts.',
  },
  revokedTicket: {
    label: 'Revoked ticket',
    explanation:
      'They came in on a ticket that has been revoked, and are counted as checked in.',
  },
  deletedGuest: {
    label: 'Removed guest',
    explanation:
      'They came in, but are no longer on the guest list and aren’t counted.',
  },
  refusedWalkIn: {
    label: 'Walk-in not added',
    explanation: 'They came in, but couldn’t be added to the guest list.',
  },
  refusedScan: {
    label: 'Check-in not saved',
    explanation:
      'They came in, but the check-in couldn’t be saved. The event may have ended by then.',
  },
};

type Props = {
  data: DoorData;
  conflict: CheckInConflict;
  onResolve: () => void;
  onRetry: (() => void) | null;
};

export function ConflictCard({
  data: {event, roster},
  conflict,
  onResolve,
  onRetry,
}: Props) {
  const {label, explanation} = CONFLICT_TEXT[conflict.type];
  const guest = roster.guestsById.get(conflict.guestId);
  const scans =
    conflict.type === 'doubleEntry' && guest
      ? getActiveScans(guest.scans)
      : [conflict];
  const hint = getWalkInRefusalMessage(conflict);

  return (
    <Card>
      <Stack gap="sm" align="flex-start">
        <Chip label={label} tone="danger" />
        <Text role="heading" variant="subheading">
          {conflict.guestName}
        </Text>
        <Text variant="small" colour="textSecondary">
          {hint ? `${explanation} ${hint}` : explanation}
        </Text>
      </Stack>
      <Stack gap="xs">
        {scans.map(scan => (
          <Text key={scan.id} variant="label" isTabular>
            {joinDetails(
              formatTime(scan.scannedAt, event.timeZone),
              formatCount(scan.arrivedCount, 'person', 'people'),
              scan.deviceName,
            )}
          </Text>
        ))}
      </Stack>
      <Row gap="sm" canWrap>
        {onRetry && (
          <Button
            label="Add again"
            accessibilityLabel={`Add again: ${conflict.guestName}`}
            size="small"
            onPress={onRetry}
          />
        )}
        <Button
          label="Mark as reviewed"
          accessibilityLabel={`Mark as reviewed: ${conflict.guestName}`}
          variant="neutral"
          size="small"
          onPress={onResolve}
        />
      </Row>
    </Card>
  );
}
