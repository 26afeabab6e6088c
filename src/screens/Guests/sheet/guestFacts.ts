import {
  formatSeatLocation,
  type Event,
  type Guest,
  type SeatLocation,
} from '@foyer/domain/model';
import {formatPartyAnswers, getPersonNames} from '@foyer/domain/questions';
import {formatRelativeDateTime} from '@foyer/domain/time';
import type {Fact} from './FactList';

const EMAIL_STATUS_LABELS = {
  queued: 'Sending…',
  sent: 'Sent',
  failed: 'Failed. Check the address',
};

function omitEmptyFacts(
  facts: (Omit<Fact, 'value'> & {value: string | null | false})[],
): Fact[] {
  return facts.flatMap(({value, ...fact}) => (value ? [{...fact, value}] : []));
}

function describeMissingTicket(
  guest: Guest,
  event: Event,
  isSeated: boolean,
): string {
  if (guest.replyStatus === 'notComing' || event.seatingMode === 'open') {
    return 'None';
  }
  return isSeated || event.ticketsHeld
    ? 'Held until you send tickets'
    : 'Issued once they have a seat';
}

export function listStatusFacts(
  guest: Guest,
  event: Event,
  seat: SeatLocation | undefined,
  now: number,
): Fact[] {
  const formatTimestamp = (time: number) =>
    formatRelativeDateTime(time, event.timeZone, now);
  const arrivedShare =
    guest.partySize > 1 ? ` · ${guest.arrivedCount} of ${guest.partySize}` : '';
  return omitEmptyFacts([
    {
      label: 'Seat',
      value:
        event.seatingMode === 'assigned' &&
        (seat ? formatSeatLocation(seat) : 'No seat'),
    },
    {
      label: 'Ticket',
      value:
        guest.ticketIssuedAt === null
          ? describeMissingTicket(guest, event, seat !== undefined)
          : `Issued · ${formatTimestamp(guest.ticketIssuedAt)}`,
    },
    {
      label: 'Arrived',
      value:
        guest.checkedInAt === null
          ? 'Not checked in'
          : formatTimestamp(guest.checkedInAt) + arrivedShare,
    },
    {
      label: 'Last email',
      value:
        guest.email &&
        (guest.lastEmailStatus
          ? EMAIL_STATUS_LABELS[guest.lastEmailStatus]
          : 'None sent'),
      isProblem: guest.lastEmailStatus === 'failed',
    },
  ]);
}

export function listDetailFacts(
  guest: Guest,
  event: Event,
  note: string | null,
): Fact[] {
  return omitEmptyFacts([
    {label: 'Email', value: guest.email},
    {label: 'Phone', value: guest.phone},
    {label: 'Coming with', value: getPersonNames(guest).slice(1).join('\n')},
    ...event.questions.map(question => ({
      label: question.label,
      value: formatPartyAnswers(question, guest),
    })),
    {label: 'Private note', value: note},
  ]);
}
