import {randomBytes, randomUUID} from 'node:crypto';
import {
  createFakeFileStore,
  startFileServer,
} from '../../../dev/fakes/fileStore';
import {createS3FileStore} from '../../../functions/src/fileStore/s3FileStore';
import {waitUntil} from '../../support/waitUntil';

const s3Settings = {
  bucketUrl: process.env.TEST_S3_BUCKET_URL,
  region: process.env.TEST_S3_REGION ?? 'us-east-1',
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

let fileServer;
beforeAll(async () => {
  fileServer = await startFileServer();
});
afterAll(() => fileServer.stop());

const implementations = [
  ['the in-memory fake', () => createFakeFileStore(fileServer.url)],
];
if (s3Settings.bucketUrl) {
  implementations.push(['an S3 server', () => createS3FileStore(s3Settings)]);
}

describe.each(implementations)('FileStore on %s', (_name, createFileStore) => {
  let fileStore;
  let key;
  beforeEach(() => {
    fileStore = createFileStore();
    key = `files/${randomUUID()}/agenda`;
  });

  const putText = text => fileStore.put(key, Buffer.from(text), 'text/plain');
  const downloadFile = async () => fetch(await fileStore.signedUrl(key, 60));

  it('serves a 20 MiB file unchanged, with its type', async () => {
    const bytes = randomBytes(20 * 1024 * 1024);
    await fileStore.put(key, bytes, 'application/pdf');

    const response = await downloadFile();

    expect(response.headers.get('Content-Type')).toBe('application/pdf');
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('replaces the file under an existing key', async () => {
    await putText('first');
    await putText('second');

    expect(await (await downloadFile()).text()).toBe('second');
  });

  it('accepts a key with spaces, reserved and non-Latin characters', async () => {
    key += ' (1) +50% ?a#b 议程.txt';
    await putText('agenda');

    expect(await (await downloadFile()).text()).toBe('agenda');
  });

  it('no longer serves a deleted file', async () => {
    await putText('agenda');
    await fileStore.delete(key);

    expect((await downloadFile()).status).toBe(404);
  });

  it('deletes a missing key without an error', async () => {
    await expect(fileStore.delete(key)).resolves.toBeUndefined();
  });

  it('refuses a link once it has expired', async () => {
    await putText('agenda');
    const url = await fileStore.signedUrl(key, 1);

    const refusal = await waitUntil(async () => {
      const response = await fetch(url);
      return !response.ok && response;
    });

    expect(refusal.status).toBe(403);
  });

  it('refuses a link whose signature was altered', async () => {
    await putText('agenda');
    const url = await fileStore.signedUrl(key, 60);

    const response = await fetch(
      url.slice(0, -1) + (url.endsWith('0') ? '1' : '0'),
    );

    expect(response.status).toBe(403);
  });
});

it('names the key and the status when the S3 server is unavailable', async () => {
  const unavailableServer = await startFileServer();
  unavailableServer.setAvailable(false);
  const fileStore = createS3FileStore({
    bucketUrl: unavailableServer.url,
    region: 'us-east-1',
    accessKeyId: 'test',
    secretAccessKey: 'test',
  });

  await expect(
    fileStore
      .put('files/a', Buffer.from('a'), 'text/plain')
      .finally(unavailableServer.stop),
  ).rejects.toThrow('S3 PUT failed: key=files/a status=503');
});
