import {buildGuestPageUrl, buildRegistrationUrl} from '@foyer/domain/links';
import type {Event, Guest} from '@foyer/domain/model';
import type {TestBackend} from './startTestBackend';

export function getRegistrationUrl(
  {settings}: TestBackend,
  {slug}: Pick<Event, 'slug'>,
): string {
  return buildRegistrationUrl(settings.publicBaseUrl, slug);
}

export function getGuestPageUrl(
  {settings}: TestBackend,
  {accessToken}: Pick<Guest, 'accessToken'>,
): string {
  return buildGuestPageUrl(settings.publicBaseUrl, accessToken);
}

/** GETs `url`, or POSTs `fields` to it as a browser form does. Follows redirects. */
export async function requestPage(
  url: string,
  fields?: Record<string, string>,
) {
  const response = await fetch(
    url,
    fields && {method: 'POST', body: new URLSearchParams(fields)},
  );
  const html = await response.text();
  const text = html.replace(/<head>.*<\/head>/s, '').replace(/<[^>]*>/g, '');
  return {status: response.status, headers: response.headers, html, text};
}
