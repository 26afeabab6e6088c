import type {Event} from '../model';

export const SLUG_LENGTH = 10;

export type ParsedLink =
  | {type: 'registration'; slug: string}
  | {type: 'guestPage'; accessToken: string};

export function buildRegistrationUrl(
  publicBaseUrl: string,
  slug: string,
): string {
  return `${publicBaseUrl}/r/${slug}`;
}

export function buildGuestPageUrl(
  publicBaseUrl: string,
  accessToken: string,
): string {
  return `${publicBaseUrl}/g/${accessToken}`;
}

/** A banner's file store key is also its public path. */
export function buildBannerKey(eventId: string, bannerId: string): string {
  return `banners/${eventId}/${bannerId}`;
}

export function buildBannerUrl(
  publicBaseUrl: string,
  {bannerKey}: Pick<Event, 'bannerKey'>,
): string | null {
  return bannerKey === null ? null : `${publicBaseUrl}/${bannerKey}`;
}

export function buildMapsUrl({
  venueName,
  venueAddress,
}: Pick<Event, 'venueName' | 'venueAddress'>): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(venueAddress ?? venueName)}`;
}

/** Finds a Foyer link in a URL, a `foyer://` link or pasted text. Only its identifier is used, never its host. */
export function parseLink(text: string): ParsedLink | null {
  const slug = /\/r\/([A-Za-z0-9]{10})(?![\w-])/.exec(text)?.[1];
  if (slug) {
    return {type: 'registration', slug};
  }
  const accessToken = /\/g\/([A-Za-z0-9]{32})(?![\w-])/.exec(text)?.[1];
  return accessToken ? {type: 'guestPage', accessToken} : null;
}
