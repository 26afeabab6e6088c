import {LIGHT_COLOURS, MARK_PATH} from '@foyer/domain/brand';
import {renderCoverSvg} from '@foyer/domain/covers';
import {buildBannerKey} from '@foyer/domain/links';
import {idSchema, OCCASION_TYPES} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {Router, type Response} from 'express';
import {z} from 'zod';
import {readEvent} from '../documents';
import {readBanner} from '../files/banners';
import {detectMimeType} from '../files/detectMimeType';
import {parseInput} from '../operations/parseInput';
import type {Services} from '../services';
import {createImageCache} from './imageCache';
import {PREVIEW_IMAGE_SIZE} from './previewImageUrl';

/** Above a 24-megapixel photo. A 5 MB PNG can otherwise decode to more than the instance's memory. */
const MAX_BANNER_PIXEL_COUNT = 25_000_000;
const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${MARK_PATH}" fill="${LIGHT_COLOURS.brand}"/></svg>`;

const coverParametersSchema = z.object({occasionType: z.enum(OCCASION_TYPES)});
const bannerParametersSchema = z.object({
  eventId: idSchema,
  bannerId: idSchema,
});

function sendImage(
  response: Response,
  contentType: string,
  content: Buffer | string,
): void {
  response
    .type(contentType)
    // Mail clients and the app load these from other origins.
    .set({
      'Cache-Control': 'public, max-age=86400',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    .send(content);
}

/** Link previews and mail clients do not display SVG, and some skip large images. */
async function renderPreviewImage(image: Buffer): Promise<Buffer> {
  // Loaded on demand: it is a native module that most requests, and all other functions, do not need.
  const {default: sharp} = await import('sharp');
  return sharp(image, {
    autoOrient: true,
    limitInputPixels: MAX_BANNER_PIXEL_COUNT,
  })
    .resize(PREVIEW_IMAGE_SIZE)
    .flatten({background: LIGHT_COLOURS.surface})
    .jpeg({quality: 85})
    .toBuffer();
}

/** Refuses any banner but the event's current one. */
async function resolveBannerKey(
  {firestore}: Services,
  parameters: unknown,
): Promise<string> {
  const {eventId, bannerId} = parseInput(bannerParametersSchema, parameters);
  const {bannerKey} = await readEvent(firestore, eventId);
  if (bannerKey !== buildBannerKey(eventId, bannerId)) {
    throw new RefusalError('file_not_found');
  }
  return bannerKey;
}

/** Banners are proxied rather than redirected, so that the public URL never expires and pages load one origin. */
export function createImageRoutes(services: Services): Router {
  const getCachedImage = createImageCache();
  const getBanner = (bannerKey: string) =>
    getCachedImage(bannerKey, () => readBanner(services, bannerKey));

  return Router()
    .get('/icon.svg', (_request, response) =>
      sendImage(response, 'svg', ICON_SVG),
    )
    .get('/covers/:occasionType.svg', ({params}, response) => {
      const {occasionType} = parseInput(coverParametersSchema, params);
      sendImage(response, 'svg', renderCoverSvg(occasionType));
    })
    .get('/covers/:occasionType/preview.jpg', async ({params}, response) => {
      const {occasionType} = parseInput(coverParametersSchema, params);
      const preview = await getCachedImage(occasionType, () =>
        renderPreviewImage(Buffer.from(renderCoverSvg(occasionType))),
      );
      sendImage(response, 'jpeg', preview);
    })
    .get('/banners/:eventId/:bannerId', async ({params}, response) => {
      const banner = await getBanner(await resolveBannerKey(services, params));
      sendImage(response, (await detectMimeType(banner)) ?? 'jpeg', banner);
    })
    .get(
      '/banners/:eventId/:bannerId/preview.jpg',
      async ({params}, response) => {
        const bannerKey = await resolveBannerKey(services, params);
        const preview = await getCachedImage(`${bannerKey}/preview`, async () =>
          renderPreviewImage(await getBanner(bannerKey)),
        );
        sendImage(response, 'jpeg', preview);
      },
    );
}
