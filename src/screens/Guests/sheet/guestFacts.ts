import {
  formatSeatLocation,
  type Event,
  type Guest,
  type Question,
  type SeatLocation,
} from '@foyer/domain/model';
import {getPersonNames, listPartyAnswers} from '@foyer/domain/questions';
import {formatRelativeDateTime} from '@foyer/domain/time';
import type {Fact} from './FactList';

// The sheet's title truncates a longer name on a narrow phone.
const MAX_TITLE_NAME_LENGTH = 32;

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

function formatAnswerLines(question: Question, guest: Guest): string {
  const hasNames = guest.partySize > 1 && question.scope === 'person';
  return listPartyAnswers(question, guest)
    .map(({personName, text}) => (hasNames ? `${personName}: ${text}` : text))
    .join('\n');
}

export function listDetailFacts(
  guest: Guest,
  event: Event,
  note: string | null,
): Fact[] {
  return omitEmptyFacts([
    {
      label: 'Full name',
      value: guest.name.length > MAX_TITLE_NAME_LENGTH && guest.name,
    },
    {label: 'Email', value: guest.email},
    {label: 'Phone', value: guest.phone},
    {label: 'Companions', value: getPersonNames(guest).slice(1).join('\n')},
    ...event.questions.map(question => ({
      label: question.label,
      value: formatAnswerLines(question, guest),
    })),
    {label: 'Private note', value: note},
  ]);
}
