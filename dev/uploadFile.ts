import {randomUUID} from 'node:crypto';
import type {BackendSettings} from './backendSettings';

type Upload = {eventId: string; bytes: Uint8Array; name?: string};

/** Uploads an event file or, without `name`, the banner. */
export function uploadFile(
  {functionsUrl}: BackendSettings,
  idToken: string | undefined,
  {eventId, bytes, name}: Upload,
): Promise<Response> {
  const query = new URLSearchParams({
    eventId,
    requestId: randomUUID(),
    ...(name ? {purpose: 'eventFile', name} : {purpose: 'banner'}),
  });
  return fetch(`${functionsUrl}/uploadFile?${query}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/octet-stream',
      ...(idToken && {Authorization: `Bearer ${idToken}`}),
    },
    body: new Uint8Array(bytes),
  });
}
