import {onDocumentCreated} from 'firebase-functions/firestore';
import {
  onCall,
  onRequest,
  type CallableRequest,
} from 'firebase-functions/https';
import {handleUpload} from './files/handleUpload';
import {resumeJob} from './jobs/resumeJob';
import {deliverOutbox} from './notifications/deliverOutbox';
import {createCaller} from './operations/context';
import {convertToHttpsError} from './operations/convertToHttpsError';
import {dispatchOperation} from './operations/dispatchOperation';
import {createPageHandler} from './pages/createPageHandler';
import type {Services} from './services';

const SHARED_INSTANCE = {memory: '512MiB', concurrency: 500} as const;
const DEDICATED_INSTANCE = {
  memory: '1GiB',
  concurrency: 1,
  timeoutSeconds: 540,
} as const;

/**
 * `getServices` runs on the first request, because Firebase loads this module
 * at deploy time, when parameters and secrets have no values.
 */
export function createFunctions(getServices: () => Services) {
  let cachedServices: Services | undefined;
  let pageHandler: ReturnType<typeof createPageHandler> | undefined;
  const loadServices = () => (cachedServices ??= getServices());

  async function handleCall(
    {data, auth}: CallableRequest,
    options: {isLong: boolean},
  ) {
    try {
      const caller = auth ? createCaller(auth.token) : null;
      return await dispatchOperation(
        data,
        {...loadServices(), caller},
        options,
      );
    } catch (error) {
      throw convertToHttpsError(error);
    }
  }

  return {
    handleOperation: onCall(SHARED_INSTANCE, request =>
      handleCall(request, {isLong: false}),
    ),
    handleLongOperation: onCall(DEDICATED_INSTANCE, request =>
      handleCall(request, {isLong: true}),
    ),
    uploadFile: onRequest(
      {...DEDICATED_INSTANCE, cors: true},
      (request, response) => handleUpload(loadServices(), request, response),
    ),
    servePage: onRequest(SHARED_INSTANCE, (request, response) => {
      pageHandler ??= createPageHandler(loadServices());
      pageHandler(request, response);
    }),
    sendNotifications: onDocumentCreated(
      {
        document: 'outbox/{outboxId}',
        retry: true,
        // An entry holds up to 100 emails, and an instance's entries share 5 SMTP connections.
        // At the default of 80, they would exceed the timeout and outlive their leases.
        concurrency: 8,
        memory: '512MiB',
        timeoutSeconds: 540,
      },
      event => deliverOutbox(loadServices(), event.params.outboxId),
    ),
    resumeJob: onDocumentCreated(
      {
        ...DEDICATED_INSTANCE,
        document: 'events/{eventId}/jobs/{jobId}',
        retry: true,
      },
      event => resumeJob(loadServices(), event.params),
    ),
  };
}
