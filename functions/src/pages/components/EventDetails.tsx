/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {PublicEvent} from '@foyer/domain/guestView';
import {buildMapsUrl} from '@foyer/domain/links';
import {formatDate, formatTimeRange} from '@foyer/domain/time';
import {MapPin} from 'lucide-preact';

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
          rel="noreferrer">
          <div class="tile">
            <MapPin size={22} />
          </div>
          <div>
            <b>{venueName || venueAddress}</b>
            <small>
              {venueName && venueAddress && `${venueAddress} · `}Open in maps
            </small>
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
