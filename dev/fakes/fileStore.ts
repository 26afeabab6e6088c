import {randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import express from 'express';
import type {FileStore} from '../../functions/src/services';
import {fetchOrThrow} from '../fetchOrThrow';
import {closeHttpServer, listenOnLoopback} from '../loopback';

/**
 * Keeps files in memory behind an HTTP port, because the Functions emulator
 * runs each concurrent invocation in its own process.
 */
export async function startFileServer({
  port = 0,
  getCurrentTime = Date.now,
} = {}) {
  const files = new Map<string, {bytes: Buffer; mime: string}>();
  const links = new Map<string, {key: string; expiresAt: number}>();
  let isAvailable = true;

  const app = express()
    .use((_request, response, next) =>
      isAvailable ? next() : response.sendStatus(503),
    )
    .use(express.raw({type: () => true, limit: '32mb'}))
    .put('/files/:key', ({params, headers, body}, response) => {
      files.set(params.key, {bytes: body, mime: `${headers['content-type']}`});
      response.end();
    })
    .delete('/files/:key', ({params}, response) => {
      files.delete(params.key);
      response.end();
    })
    .post('/files/:key/links', ({params, query}, response) => {
      const token = randomUUID();
      const expiresAt = getCurrentTime() + Number(query.ttlSeconds) * 1000;
      links.set(token, {key: params.key, expiresAt});
      response.send(token);
    })
    .get('/links/:token', ({params}, response) => {
      response.setHeader('Access-Control-Allow-Origin', '*');
      const link = links.get(params.token);
      if (!link || getCurrentTime() >= link.expiresAt) {
        return response.sendStatus(403);
      }
      const file = files.get(link.key);
      return file
        ? response.setHeader('Content-Type', file.mime).send(file.bytes)
        : response.sendStatus(404);
    });

  const server = createServer(app);
  return {
    url: `http://${await listenOnLoopback(server, port)}`,
    files,
    /** While false, every request gets a 503. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    stop: () => closeHttpServer(server),
  };
}

export function createFakeFileStore(fileServerUrl: string): FileStore {
  const getFileUrl = (key: string) =>
    `${fileServerUrl}/files/${encodeURIComponent(key)}`;
  return {
    async put(key, bytes, mime) {
      await fetchOrThrow(getFileUrl(key), {
        method: 'PUT',
        headers: {'Content-Type': mime},
        body: new Uint8Array(bytes),
      });
    },
    async delete(key) {
      await fetchOrThrow(getFileUrl(key), {method: 'DELETE'});
    },
    async signedUrl(key, ttlSeconds) {
      const response = await fetchOrThrow(
        `${getFileUrl(key)}/links?ttlSeconds=${ttlSeconds}`,
        {method: 'POST'},
      );
      return `${fileServerUrl}/links/${await response.text()}`;
    },
  };
}
