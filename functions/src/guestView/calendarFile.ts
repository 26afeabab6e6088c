import {buildFileName} from '@foyer/domain/files';
import type {PublicEvent} from '@foyer/domain/guestView';
import {buildRegistrationUrl} from '@foyer/domain/links';
import ical from 'ical-generator';

/** RFC 5545 forbids control characters in text, and a bare CR would end the property in some parsers. */
function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '');
}

/** Links the registration page and never a guest's own, because calendars are often shared. */
export function buildCalendarFile(event: PublicEvent, publicBaseUrl: string) {
  const calendar = ical({prodId: {company: 'Foyer', product: 'Foyer'}});
  calendar.createEvent({
    // A stable UID makes a second import update the entry instead of duplicating it.
    id: `${event.id}@foyer`,
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    summary: removeControlCharacters(event.title),
    description: removeControlCharacters(event.description) || null,
    location:
      removeControlCharacters(
        [event.venueName, event.venueAddress].filter(Boolean).join(', '),
      ) || null,
    url: buildRegistrationUrl(publicBaseUrl, event.slug),
  });
  return {
    fileName: buildFileName(event.title, 'ics'),
    mimeType: 'text/calendar',
    content: calendar.toString(),
  };
}
