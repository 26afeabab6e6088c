import {isEventEnded} from '../events/status';
import type {Event, Guest, WaitlistEntry} from '../model';
import {formatTime} from '../time';

/** Whoever an access token or a linked account stands for. */
export type Registrant = Guest | WaitlistEntry;

export type GuestStatus = {
  state:
    | 'waitlisted'
    | 'invited'
    | 'notComing'
    | 'awaitingTicket'
    | 'ticketed'
    | 'checkedIn'
    | 'ended';
  /** Short enough for a chip. */
  title: string;
  message: string;
};

export const GUEST_STATUS_TONES = {
  waitlisted: 'info',
  invited: 'brand',
  notComing: 'neutral',
  awaitingTicket: 'brand',
  ticketed: 'success',
  checkedIn: 'success',
  ended: 'neutral',
} as const satisfies Record<GuestStatus['state'], string>;

export function isGuest(registrant: Registrant): registrant is Guest {
  return 'replyStatus' in registrant;
}

/** True without an emailed invitation too, because a host can share a guest's link directly. Such a guest may hold a ticket. */
export function isReplyPending(registrant: Registrant): boolean {
  return isGuest(registrant) && registrant.replyStatus === 'noReply';
}

export function getGuestStatus(
  event: Event,
  registrant: Registrant,
  now: number,
): GuestStatus {
  if (isEventEnded(event, now)) {
    return {
      state: 'ended',
      title: 'Ended',
      message: 'This event has ended. Its files and messages stay here.',
    };
  }
  if (!isGuest(registrant)) {
    return {
      state: 'waitlisted',
      title: 'On the waitlist',
      message: 'We’ll email you as soon as there’s room for your party.',
    };
  }
  if (registrant.checkedInAt !== null) {
    const time = formatTime(registrant.checkedInAt, event.timeZone);
    return {
      state: 'checkedIn',
      title: 'Checked in',
      message: `Checked in at ${time}. Enjoy the event.`,
    };
  }
  if (registrant.replyStatus === 'notComing') {
    return {
      state: 'notComing',
      title: 'Not coming',
      message:
        'The host knows you can’t make it. If your plans change, you can come back while there’s room.',
    };
  }
  if (registrant.ticketCode !== null) {
    return {
      state: 'ticketed',
      title: 'Ticket ready',
      message: 'Show this code at the door.',
    };
  }
  if (isReplyPending(registrant) && registrant.invitedAt !== null) {
    return {
      state: 'invited',
      title: 'You’re invited',
      message: 'Let the host know whether you can come.',
    };
  }
  return event.seatingMode === 'open'
    ? {
        state: 'awaitingTicket',
        title: 'Awaiting ticket',
        message:
          'You’re on the list. Your ticket appears here when the host sends it.',
      }
    : {
        state: 'awaitingTicket',
        title: 'Awaiting seat',
        message:
          'You’re on the list. Your ticket appears here once the host has given you a seat.',
      };
}
