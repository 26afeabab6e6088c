import {LIGHT_COLOURS, MARK_PATH} from '@foyer/domain/brand';
import {renderCoverSvg} from '@foyer/domain/covers';
import {buildBannerKey} from '@foyer/domain/links';
import {idSchema, OCCASION_TYPES} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {Router, type Response} from 'express';
import {z} from 'zod';
import {readEvent} from '../documents';
import {parseInput} from '../operations/parseInput';
import type {Services} from '../services';
import {PREVIEW_IMAGE_SIZE} from './previewImageUrl';

const BANNER_URL_TTL_SECONDS = 60;
const BANNER_TIMEOUT_MS = 15_000;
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
  return sharp(image, {autoOrient: true})
    .resize(PREVIEW_IMAGE_SIZE)
    .flatten({background: LIGHT_COLOURS.surface})
    .jpeg({quality: 85})
    .toBuffer();
}

/** Proxied rather than redirected, so that the public URL never expires and pages load one origin. */
async function downloadBanner(
  {firestore, fileStore}: Services,
  parameters: unknown,
) {
  const {eventId, bannerId} = parseInput(bannerParametersSchema, parameters);
  const {bannerKey} = await readEvent(firestore, eventId);
  if (bannerKey !== buildBannerKey(eventId, bannerId)) {
    throw new RefusalError('file_not_found');
  }
  const url = await fileStore.signedUrl(bannerKey, BANNER_URL_TTL_SECONDS);
  const download = await fetch(url, {
    signal: AbortSignal.timeout(BANNER_TIMEOUT_MS),
  });
  if (!download.ok) {
    throw new Error(
      `Banner download failed: bannerKey=${bannerKey} status=${download.status}`,
    );
  }
  return {
    contentType:
      download.headers.get('content-type') === 'image/png' ? 'png' : 'jpeg',
    content: Buffer.from(await download.arrayBuffer()),
  };
}

function renderRequestedCover(parameters: unknown): string {
  return renderCoverSvg(
    parseInput(coverParametersSchema, parameters).occasionType,
  );
}

export function createImageRoutes(services: Services): Router {
  return Router()
    .get('/icon.svg', (_request, response) =>
      sendImage(response, 'svg', ICON_SVG),
    )
    .get('/covers/:occasionType.svg', (request, response) =>
      sendImage(response, 'svg', renderRequestedCover(request.params)),
    )
    .get('/covers/:occasionType/preview.jpg', async (request, response) => {
      const cover = Buffer.from(renderRequestedCover(request.params));
      sendImage(response, 'jpeg', await renderPreviewImage(cover));
    })
    .get('/banners/:eventId/:bannerId', async (request, response) => {
      const {contentType, content} = await downloadBanner(
        services,
        request.params,
      );
      sendImage(response, contentType, content);
    })
    .get(
      '/banners/:eventId/:bannerId/preview.jpg',
      async (request, response) => {
        const {content} = await downloadBanner(services, request.params);
        sendImage(response, 'jpeg', await renderPreviewImage(content));
      },
    );
}
