import {collections, paths} from '@foyer/domain/model';
import writeExcelFile from 'write-excel-file/node';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  endEvent,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {
  addFile,
  createLegacyOfficeBytes,
  createPngBytes,
  listStoredKeys,
  PDF_BYTES,
  sendUpload,
} from './fileFixtures';

const backend = setUpTestBackend();
let host;
let event;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
});

const padPdf = sizeBytes => Buffer.concat([PDF_BYTES], sizeBytes);

describe('an event file', () => {
  it.each([
    ['application/pdf', () => PDF_BYTES],
    ['image/png', createPngBytes],
    ['application/msword', () => createLegacyOfficeBytes('WordDocument')],
    [
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      () => writeExcelFile([[{value: 'Menu'}]]).toBuffer(),
    ],
  ])(
    'gets the type %s from its content, not its name',
    async (mimeType, createBytes) => {
      const file = await addFile(host, event, 'notes.txt', await createBytes());

      expect(file.mimeType).toBe(mimeType);
    },
  );

  it.each([
    [
      'a web page',
      Buffer.from('<html><script>alert(1)</script></html>'),
      'file_type_unsupported',
    ],
    [
      'an installer',
      createLegacyOfficeBytes('Installer'),
      'file_type_unsupported',
    ],
    ['an empty file', Buffer.alloc(0), 'file_empty'],
    ['20 MB and one byte', padPdf(20 * 1024 * 1024 + 1), 'file_too_large'],
  ])('is refused if it is %s', async (_description, bytes, reason) => {
    expect(await sendUpload(host, event, bytes, 'menu.pdf')).toBe(reason);
    expect(listStoredKeys(backend, event)).toEqual([]);
  });

  it('is accepted at exactly 20 MB', async () => {
    expect(
      await sendUpload(host, event, padPdf(20 * 1024 * 1024), 'Menu'),
    ).toBeNull();
  });

  it('is limited to 20 per event under concurrent uploads', async () => {
    const reasons = await Promise.all(
      Array.from({length: 22}, (_, index) =>
        sendUpload(host, event, PDF_BYTES, `Menu ${index}`),
      ),
    );

    expect(reasons.filter(Boolean)).toEqual([
      'file_limit_reached',
      'file_limit_reached',
    ]);
    expect(listStoredKeys(backend, event)).toHaveLength(20);
  });

  it('is refused for an ended event', async () => {
    await endEvent(host, event);

    expect(await sendUpload(host, event, PDF_BYTES, 'Menu')).toBe(
      'event_ended',
    );
    expect(listStoredKeys(backend, event)).toEqual([]);
  });

  it('is refused from another host', async () => {
    expect(
      await sendUpload(await createHost(backend), event, PDF_BYTES, 'Menu'),
    ).toBe('permission_denied');
  });

  it('is not listed while the file store is down', async () => {
    backend.fileServer.setAvailable(false);

    expect(await sendUpload(host, event, PDF_BYTES, 'Menu')).toBe(
      'unavailable',
    );
    expect(await backend.readCollection(collections.files(event.id))).toEqual(
      [],
    );
  });

  it('is stored once when the upload is repeated after a file store outage', async () => {
    backend.fileServer.setAvailable(false);
    await sendUpload(host, event, PDF_BYTES, 'Menu');
    backend.fileServer.setAvailable(true);

    const file = await addFile(host, event);

    expect(await backend.readCollection(collections.files(event.id))).toEqual([
      file,
    ]);
    expect(listStoredKeys(backend, event)).toEqual([file.storageKey]);
  });

  it('leaves no stored object when it is deleted', async () => {
    const file = await addFile(host, event);

    await host.call('deleteFile', {eventId: event.id, fileId: file.id});

    expect(await backend.readCollection(collections.files(event.id))).toEqual(
      [],
    );
    expect(listStoredKeys(backend, event)).toEqual([]);
  });
});

describe('a download link', () => {
  async function requestUrl(user) {
    const file = await addFile(host, event);
    return (await user.call('getFileUrl', {eventId: event.id, fileId: file.id}))
      .url;
  }

  it('gives a guest the file', async () => {
    const user = await createGuestUser(backend);
    await registerGuest(user, event);

    const response = await fetch(await requestUrl(user));

    expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF_BYTES);
  });

  it('is refused to an account that is not a guest of the event', async () => {
    await expect(
      requestUrl(await createGuestUser(backend)),
    ).rejects.toMatchObject({reason: 'permission_denied'});
  });

  it('expires after five minutes', async () => {
    const url = await requestUrl(host);

    backend.clock.advance(301_000);

    expect((await fetch(url)).ok).toBe(false);
  });
});

describe('a banner', () => {
  it('replaces the previous one in the file store', async () => {
    await sendUpload(host, event, await createPngBytes());
    await sendUpload(host, event, await createPngBytes());

    const {bannerKey} = await backend.readDocument(paths.event(event.id));
    expect(listStoredKeys(backend, event)).toEqual([bannerKey]);
  });

  it('must be a JPEG or PNG image', async () => {
    expect(await sendUpload(host, event, PDF_BYTES)).toBe(
      'banner_type_unsupported',
    );
  });

  it('is limited to 5 MB', async () => {
    const bytes = Buffer.concat([await createPngBytes()], 5 * 1024 * 1024 + 1);

    expect(await sendUpload(host, event, bytes)).toBe('file_too_large');
  });

  it('can be removed', async () => {
    await sendUpload(host, event, await createPngBytes());

    await host.call('removeBanner', {eventId: event.id});

    expect(
      (await backend.readDocument(paths.event(event.id))).bannerKey,
    ).toBeNull();
    expect(listStoredKeys(backend, event)).toEqual([]);
  });
});
