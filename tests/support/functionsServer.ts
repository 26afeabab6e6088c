import {createServer} from 'node:http';
import express, {type Request, type Response} from 'express';
import {closeHttpServer, listenOnLoopback} from '../../dev/loopback';
import type {createFunctions} from '../../functions/src/createFunctions';
import {waitUntil} from './waitUntil';

export type FunctionsInstance = ReturnType<typeof createFunctions>;

const HTTP_FUNCTION_NAMES = [
  'handleOperation',
  'handleLongOperation',
  'uploadFile',
  'servePage',
] as const;

// The body parsers of the Cloud Functions runtime, with its request size limit.
const BODY_OPTIONS = {
  limit: '32mb',
  verify(request, _response, rawBody) {
    Object.assign(request, {rawBody});
  },
};

/** Serves the HTTP functions on one port, rotating requests over `instances`. */
export async function startFunctionsServer(instances: FunctionsInstance[]) {
  const responsesToDrop = new Set<string>();
  let requestCount = 0;
  // A client can disconnect while its handler still runs, so track the handler's end().
  const openResponses = new Set<Response>();

  const app = express().use(
    express.json(BODY_OPTIONS),
    express.text(BODY_OPTIONS),
    express.urlencoded({...BODY_OPTIONS, extended: true}),
    express.raw({...BODY_OPTIONS, type: '*/*'}),
  );
  app.enable('trust proxy').disable('x-powered-by').disable('etag');

  for (const name of HTTP_FUNCTION_NAMES) {
    app.use(`/${name}`, (request: Request, response: Response) => {
      const target = request.body?.data?.name ?? name;
      const isDropped =
        request.method === 'POST' && responsesToDrop.delete(target);
      const endResponse = response.end.bind(response);
      openResponses.add(response);
      response.end = (...args) => {
        openResponses.delete(response);
        return isDropped ? response.destroy() : endResponse(...args);
      };
      requestCount += 1;
      return instances[requestCount % instances.length][name](
        request,
        response,
      );
    });
  }

  const server = createServer({keepAliveTimeout: 120_000}, app);
  return {
    url: `http://${await listenOnLoopback(server)}`,
    /** The next POST to this operation or function runs, and its connection is then closed without a response. */
    dropNextResponse(name: string) {
      responsesToDrop.add(name);
    },
    async stop() {
      await waitUntil(() =>
        [...openResponses].every(response => response.headersSent),
      );
      await closeHttpServer(server);
    },
  };
}
