import type {RefusalMessages} from './types';

export const admissionRefusals = {
  registration_closed: 'Registration is closed',
  event_full: 'Event is full',
  already_registered: 'Already registered.',
  duplicate_email: 'Another guest already has this email address.',
  guest_limit_reached: ({guestLimit}) =>
    `The Basic plan includes ${guestLimit} guests per event.`,
  party_too_large: ({maxPartySize}) =>
    `A party can have at most ${maxPartySize} ${maxPartySize === 1 ? 'person' : 'people'}.`,
  waitlist_entry_not_found: 'This party is no longer on the waitlist.',
  already_admitted:
    'A place just opened up, so this party is now on the guest list.',
  link_not_found:
    'This link doesn’t work any more. Ask the host for a new one.',
  linked_to_other_account:
    'This registration already belongs to another Foyer account.',
  guest_checked_in: 'This party is already checked in.',
  guest_has_no_email:
    'Add an email address first, or share the ticket instead.',
  guest_has_no_ticket: 'This guest has no ticket yet.',
  event_not_published:
    'Publish the event first, so that guests can open their page.',
  reply_reminder_already_sent:
    'A reminder went out in the last 24 hours. Try again tomorrow.',
  daily_email_limit_reached:
    'This event’s host has reached today’s email limit. Try again tomorrow.',
  daily_address_limit_reached:
    'You’ve added as many email addresses as your plan allows in a day. Try again tomorrow.',
} satisfies RefusalMessages;
