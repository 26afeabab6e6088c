import {AwsClient} from 'aws4fetch';
import type {FileStore} from '../services';

const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 2;

type S3Settings = {
  /** `https://bucket.host` or `https://host/bucket`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

/** Stores files in a private bucket of any service that speaks the S3 protocol. */
export function createS3FileStore({
  bucketUrl,
  ...credentials
}: S3Settings): FileStore {
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: RETRY_COUNT,
  });

  function buildObjectUrl(key: string): string {
    const objectPath = key.split('/').map(encodeURIComponent).join('/');
    return `${bucketUrl.replace(/\/$/, '')}/${objectPath}`;
  }

  async function sendRequest(key: string, request: RequestInit) {
    const response = await client.fetch(buildObjectUrl(key), {
      ...request,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(
        `S3 ${request.method} failed: key=${key} status=${response.status} body=${body}`,
      );
    }
  }

  return {
    put: (key, bytes, mime) =>
      sendRequest(key, {
        method: 'PUT',
        headers: {'Content-Type': mime},
        body: bytes as Uint8Array<ArrayBuffer>,
      }),
    // S3 answers 204 whether or not the object exists.
    delete: key => sendRequest(key, {method: 'DELETE'}),
    async signedUrl(key, ttlSeconds) {
      const {url} = await client.sign(
        `${buildObjectUrl(key)}?X-Amz-Expires=${ttlSeconds}`,
        {aws: {signQuery: true}},
      );
      return url;
    },
  };
}
