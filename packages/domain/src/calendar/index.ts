import ICAL from 'ical.js';
import {buildFileName} from '../files';
import type {PublicEvent} from '../guestView';
import {buildRegistrationUrl} from '../links';

/** RFC 5545 forbids control characters in text, and a bare CR would end the property in some parsers. */
function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '');
}

/** Links the registration page and never a guest's own, because calendars are often shared. */
export function buildCalendarFile(event: PublicEvent, publicBaseUrl: string) {
  const times = {
    dtstamp: Date.now(),
    dtstart: event.startAt,
    dtend: event.endAt,
  };
  const texts = {
    // A stable UID makes a second import update the entry instead of duplicating it.
    uid: `${event.id}@foyer`,
    summary: event.title,
    description: event.description,
    location: [event.venueName, event.venueAddress].filter(Boolean).join(', '),
    url: buildRegistrationUrl(publicBaseUrl, event.slug),
  };
  const entry = new ICAL.Component('vevent');
  for (const [name, time] of Object.entries(times)) {
    entry.addPropertyWithValue(
      name,
      ICAL.Time.fromJSDate(new Date(time), true),
    );
  }
  for (const [name, text] of Object.entries(texts)) {
    if (text !== '') {
      entry.addPropertyWithValue(name, removeControlCharacters(text));
    }
  }
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Foyer//Foyer//EN');
  calendar.addSubcomponent(entry);
  return {
    fileName: buildFileName(event.title, 'ics'),
    mimeType: 'text/calendar',
    content: ICAL.stringify(calendar.toJSON()),
  };
}
