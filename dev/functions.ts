// The entry point that the Functions emulator loads.
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {z} from 'zod';
import {createFunctions} from '../functions/src/createFunctions';
import {createInAppPushSender} from '../functions/src/notifications/inAppPushSender';
import {createSmtpEmailSender} from '../functions/src/notifications/smtpEmailSender';
import {DEV_CONFIG, DEV_SENDER_ADDRESS} from './config';
import {createFakeFileStore} from './fakes/fileStore';
import {DEV_PROJECT_ID} from './ports';
import {redeliverUntilSuccess} from './redeliverUntilSuccess';

const TRIGGER_TIMEOUT_SECONDS = 540;
const REDELIVERY_INTERVAL_MS = 5000;

const environmentSchema = z.object({
  DEV_FILE_SERVER_URL: z.string(),
  DEV_PUBLIC_BASE_URL: z.string(),
  DEV_SMTP_URL: z.string(),
});

const app = initializeApp({projectId: DEV_PROJECT_ID});

const functions = createFunctions(() => {
  const environment = environmentSchema.parse(process.env);
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    fileStore: createFakeFileStore(environment.DEV_FILE_SERVER_URL),
    // The production sender needs no service, and it falls back to email when the app is closed.
    pushSender: createInAppPushSender(firestore),
    emailSender: createSmtpEmailSender({
      url: environment.DEV_SMTP_URL,
      senderAddress: DEV_SENDER_ADDRESS,
    }),
    config: {...DEV_CONFIG, publicBaseUrl: environment.DEV_PUBLIC_BASE_URL},
    getCurrentTime: Date.now,
  };
});

export const {
  handleOperation,
  handleLongOperation,
  uploadFile,
  servePage,
  resumeJob,
} = functions;

export const sendNotifications = onDocumentCreated(
  {document: 'outbox/{outboxId}', timeoutSeconds: TRIGGER_TIMEOUT_SECONDS},
  event =>
    redeliverUntilSuccess(() => functions.sendNotifications.run(event), {
      intervalMs: REDELIVERY_INTERVAL_MS,
      signal: AbortSignal.timeout(TRIGGER_TIMEOUT_SECONDS * 1000),
    }),
);
