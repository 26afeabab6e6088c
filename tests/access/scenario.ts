import {paths} from '@foyer/domain/model';
import {HOUR_MS} from '@foyer/domain/time';
import sharp from 'sharp';
import {uploadFile} from '../../dev/uploadFile';
import {
  addTable,
  createGuestUser,
  createHost,
  createPublishedEvent,
  registerGuest,
  seatGuest,
} from '../support';

export const ACTORS = ['host', 'otherHost', 'guest', 'otherGuest', 'stranger'];

export const NOBODY = [];
export const HOST = ['host'];
export const GUEST = ['guest'];
export const HOST_AND_GUEST = ['host', 'guest'];
export const MEMBERS = ['host', 'guest', 'otherGuest'];
export const SIGNED_IN = ['host', 'otherHost', 'guest', 'otherGuest'];
export const EVERYONE = [...ACTORS];

export function createImage() {
  return sharp({
    create: {width: 64, height: 36, channels: 3, background: 'navy'},
  })
    .png()
    .toBuffer();
}

/**
 * One event with a banner, a file and two seated guests. Every request targets
 * the data of `guest`. `otherHost` owns another event; `stranger` is signed out.
 */
export async function createScenario(backend) {
  const host = await createHost(backend);
  const otherHost = await createHost(backend);
  const guest = await createGuestUser(backend);
  const otherGuest = await createGuestUser(backend, {name: 'Omar Haddad'});
  const otherEvent = await createPublishedEvent(otherHost);

  const event = await createPublishedEvent(host);
  const eventId = event.id;
  const table = await addTable(host, event);
  const guestRecord = await seatGuest(
    host,
    await registerGuest(guest, event),
    table,
    0,
  );
  await seatGuest(host, await registerGuest(otherGuest, event), table, 1);

  const bytes = await createImage();
  await uploadFile(backend.settings, host.idToken, {eventId, bytes});
  await uploadFile(backend.settings, host.idToken, {
    eventId,
    bytes,
    name: 'Map.png',
  });
  const [file] = await backend.readCollection(`events/${eventId}/files`);

  return {
    actors: {
      host,
      otherHost,
      guest,
      otherGuest,
      stranger: {call: backend.call},
    },
    event: await backend.readDocument(paths.event(eventId)),
    eventId,
    otherEvent,
    guestRecord,
    guestId: guestRecord.id,
    tableId: table.id,
    fileId: file.id,
  };
}

/** Makes every sign-in too old for `deleteAccount`, so that the accounts outlive that call. */
export function expireRecentLogins(backend) {
  backend.clock.advance(HOUR_MS);
}

/** Runs `isAllowed` for each actor in turn. */
export async function listAllowedActors(isAllowed) {
  const allowedActors = [];
  for (const actorName of ACTORS) {
    if (await isAllowed(actorName)) {
      allowedActors.push(actorName);
    }
  }
  return allowedActors;
}
