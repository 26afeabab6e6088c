/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {formatEventByline, type PublicEvent} from '@foyer/domain/guestView';
import {buildRegistrationUrl} from '@foyer/domain/links';
import type {ComponentChildren} from 'preact';
import {useContext} from 'preact/hooks';
import {Document} from '../components/Document';
import {
  EventDescription,
  EventDetails,
  formatTimeAndVenue,
} from '../components/EventDetails';
import {Hero} from '../components/Hero';
import {PublicBaseUrlContext} from '../pageUrls';
import {buildPreviewImageUrl, PREVIEW_IMAGE_SIZE} from '../previewImageUrl';

function LinkPreviewTags({event}: {event: PublicEvent}) {
  const publicBaseUrl = useContext(PublicBaseUrlContext);
  const summary = formatTimeAndVenue(event);
  return (
    <>
      <meta name="description" content={summary} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Foyer" />
      <meta property="og:title" content={event.title} />
      <meta property="og:description" content={summary} />
      <meta
        property="og:url"
        content={buildRegistrationUrl(publicBaseUrl, event.slug)}
      />
      <meta
        property="og:image"
        content={buildPreviewImageUrl(publicBaseUrl, event)}
      />
      <meta property="og:image:width" content={`${PREVIEW_IMAGE_SIZE.width}`} />
      <meta
        property="og:image:height"
        content={`${PREVIEW_IMAGE_SIZE.height}`}
      />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}

/** The event, around a card that holds the form or its outcome. */
export function RegistrationPage({
  event,
  children,
}: {
  event: PublicEvent;
  children: ComponentChildren;
}) {
  return (
    <Document
      title={`${event.title} · Foyer`}
      coverName={event.occasionType}
      head={<LinkPreviewTags event={event} />}
      appUrl={buildRegistrationUrl('foyer:/', event.slug)}>
      <main>
        <Hero event={event}>
          <p class="caption">{formatEventByline(event)}</p>
          <h1 dir="auto">{event.title}</h1>
        </Hero>
        <div class="columns">
          <EventDetails event={event} />
          <section class="card stack" id="register">
            {children}
          </section>
          <EventDescription event={event} />
        </div>
      </main>
    </Document>
  );
}
