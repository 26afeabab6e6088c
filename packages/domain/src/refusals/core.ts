import {MAX_FILE_COUNT} from '../model';
import type {RefusalMessages} from './types';

export const coreRefusals = {
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unavailable: 'Foyer can’t be reached right now. Try again in a moment.',
  invalid_input: ({message}) =>
    message
      ? `${message}`
      : 'Something in that form isn’t right. Check it and try again.',
  unauthenticated: 'Sign in again to continue.',
  permission_denied: 'You don’t have access to that.',
  rate_limited: 'That’s too many for now. Try again later.',
  recent_login_required: 'Enter your password again to continue.',
  host_account_required:
    'Switch to a host account in Settings to create events.',
  event_not_found: 'This event no longer exists.',
  event_ended: 'This event has ended and can’t be changed.',
  guest_not_found: 'This guest is no longer on the list.',
  event_limit_reached: ({eventLimit}) =>
    `The Basic plan includes ${eventLimit} active events. Delete one, or wait until one has ended.`,
  event_in_past: 'Choose an end time that hasn’t passed.',
  capacity_below_headcount: ({headcount}) =>
    `${headcount} people are already registered, so capacity can’t be lower than ${headcount}.`,
  title_mismatch: 'Type the event’s title exactly to delete it.',
  file_not_found: 'This file has been removed.',
  file_unreadable:
    'This file couldn’t be shown. Try again, or save it to your phone.',
  file_empty: 'This file is empty.',
  file_too_large: ({maxMegabytes}) =>
    `Choose a file of ${maxMegabytes} MB or less.`,
  file_type_unsupported:
    'Choose a PDF, an image, or a Word, Excel or PowerPoint document.',
  file_limit_reached: `An event can have ${MAX_FILE_COUNT} files. Delete one to add another.`,
  banner_type_unsupported: 'Choose a JPEG or PNG image.',
  no_recipients: 'There’s nobody to send this to.',
} satisfies RefusalMessages;
