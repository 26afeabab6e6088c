import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import type {ReceivedEmail} from '../../dev/fakes/smtpInbox';
import type {TestBackend} from './startTestBackend';
import {waitUntil} from './waitUntil';

/** Delivers everything queued, then returns the emails sent to `address`, oldest first. */
export async function readEmails(
  backend: TestBackend,
  address: string,
): Promise<ReceivedEmail[]> {
  await backend.outbox.flush();
  return backend.inbox.emails.filter(email => email.to === address);
}

export function waitForEmail(
  {inbox}: Pick<TestBackend, 'inbox'>,
  address: string,
  subjectPattern = /./,
): Promise<ReceivedEmail> {
  return waitUntil(() =>
    inbox.emails.findLast(
      email => email.to === address && subjectPattern.test(email.subject),
    ),
  );
}

/** Returns null if the PNG holds no readable QR code. */
export function decodeQrImage(pngBytes: Buffer): string | null {
  const {data, width, height} = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
