import {buildBannerUrl} from '@foyer/domain/links';
import type {Event} from '@foyer/domain/model';

/** The size that link previews expect; emails use the same image. */
export const PREVIEW_IMAGE_SIZE = {width: 1200, height: 630};

export function buildPreviewImageUrl(
  publicBaseUrl: string,
  event: Pick<Event, 'bannerKey' | 'occasionType'>,
): string {
  const imageUrl =
    buildBannerUrl(publicBaseUrl, event) ??
    `${publicBaseUrl}/covers/${event.occasionType}`;
  return `${imageUrl}/preview.jpg`;
}
