import {collections} from '@foyer/domain/model';
import QRCode from 'qrcode';
import {uploadFile} from '../../../dev/uploadFile';

export const PDF_BYTES = Buffer.from(
  '%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n',
);

export const createPngBytes = () => QRCode.toBuffer('banner');

/** The signature of an Office 97–2003 file, followed by a stream name. */
export function createLegacyOfficeBytes(streamName) {
  return Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(504),
    Buffer.from(streamName, 'utf16le'),
  ]);
}

/** Uploads an event file or, without `name`, the banner. Returns the refusal reason or null. */
export async function sendUpload(user, event, bytes, name?) {
  const response = await uploadFile(user.backend.settings, user.idToken, {
    eventId: event.id,
    bytes,
    name,
  });
  return (await response.json()).error?.details.reason ?? null;
}

export async function addFile(host, event, name = 'Menu', bytes = PDF_BYTES) {
  await sendUpload(host, event, bytes, name);
  const files = await host.backend.readCollection(collections.files(event.id));
  return files.find(file => file.name === name);
}

export function listStoredKeys(backend, event) {
  return [...backend.fileServer.files.keys()].filter(key =>
    key.includes(event.id),
  );
}
