import {buildBannerKey} from '@foyer/domain/links';
import {isRefusal, RefusalError} from '@foyer/domain/refusals';
import {commitEventChange} from '../eventChanges';
import {createId} from '../identifiers';
import type {Services} from '../services';
import {detectMimeType} from './detectMimeType';
import {discardObject, putObject} from './storedObjects';

const DOWNLOAD_TIMEOUT_SECONDS = 10;

export async function setBannerKey(
  services: Services,
  eventId: string,
  bannerKey: string | null,
): Promise<void> {
  const previousKey = await commitEventChange(services, eventId, draft => {
    const storedKey = draft.event.bannerKey;
    draft.updateEvent({bannerKey});
    return storedKey;
  });
  if (previousKey !== null && previousKey !== bannerKey) {
    await discardObject(services, eventId, previousKey);
  }
}

/** Each banner gets a new key, so its URL can be cached indefinitely. */
export async function replaceBanner(
  services: Services,
  eventId: string,
  bytes: Buffer,
): Promise<void> {
  const mimeType = await detectMimeType(bytes);
  if (mimeType !== 'image/jpeg' && mimeType !== 'image/png') {
    throw new RefusalError('banner_type_unsupported');
  }
  const bannerKey = buildBannerKey(eventId, createId());
  await putObject(services, eventId, bannerKey, {bytes, mimeType});
  try {
    await setBannerKey(services, eventId, bannerKey);
  } catch (error) {
    if (isRefusal(error, 'event_not_found', 'event_ended')) {
      await discardObject(services, eventId, bannerKey);
    }
    throw error;
  }
}

export async function readBanner(
  {fileStore}: Services,
  bannerKey: string,
): Promise<Buffer> {
  const url = await fileStore.signedUrl(bannerKey, DOWNLOAD_TIMEOUT_SECONDS);
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_SECONDS * 1000),
  });
  if (!response.ok) {
    throw new Error(
      `Banner download failed: bannerKey=${bannerKey} status=${response.status}`,
    );
  }
  return Buffer.from(await response.arrayBuffer());
}
