/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {PublicEvent} from '@foyer/domain/guestView';
import {buildMapsUrl} from '@foyer/domain/links';
import {formatDate, formatDateTime, formatTimeRange} from '@foyer/domain/time';
import {ArrowUpRight, MapPin} from 'lucide-preact';

/** "Sat 12 June, 17:00 · Orangery Hall". */
export function formatTimeAndVenue({
  startAt,
  timeZone,
  venueName,
}: PublicEvent): string {
  return [formatDateTime(startAt, timeZone), venueName]
    .filter(Boolean)
    .join(' · ');
}

export function EventDetails({event}: {event: PublicEvent}) {
  const {startAt, timeZone, venueName, venueAddress} = event;
  return (
    <div class="stack">
      <div class="row">
        <div class="tile" aria-hidden="true">
          <span class="caption">{formatDate(startAt, timeZone, 'MMM')}</span>
          <b>{formatDate(startAt, timeZone, 'd')}</b>
        </div>
        <div>
          <b>{formatDate(startAt, timeZone)}</b>
          <small>{formatTimeRange(event)}</small>
        </div>
      </div>
      {(venueName || venueAddress) && (
        <a
          class="row"
          href={buildMapsUrl(event)}
          target="_blank"
          rel="noreferrer"
          title="Open in maps">
          <div class="tile">
            <MapPin size={22} />
          </div>
          <div>
            <b class="venue">
              {venueName || venueAddress}
              <ArrowUpRight size={16} />
            </b>
            <small>{(venueName && venueAddress) || 'Open in maps'}</small>
          </div>
        </a>
      )}
    </div>
  );
}

export function EventDescription({event: {description}}: {event: PublicEvent}) {
  return description === '' ? null : (
    <section class="stack">
      <h2>About this event</h2>
      <p class="prose" dir="auto">
        {description}
      </p>
    </section>
  );
}
