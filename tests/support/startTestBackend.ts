import './silenceDebugLogs';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {CollectionPath, DocumentPath} from '@foyer/domain/model';
import {deleteApp, getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {BackendSettings} from '../../dev/backendSettings';
import {DEV_CONFIG, DEV_SENDER_ADDRESS} from '../../dev/config';
import {createFakeFileStore, startFileServer} from '../../dev/fakes/fileStore';
import {createFakePushSender} from '../../dev/fakes/pushSender';
import {startSmtpInbox} from '../../dev/fakes/smtpInbox';
import {requestJson} from '../../dev/fetchOrThrow';
import {createOperationCaller} from '../../dev/operationClient';
import {createFunctions} from '../../functions/src/createFunctions';
import {readCollection, readDocument} from '../../functions/src/documents';
import {createSmtpEmailSender} from '../../functions/src/notifications/smtpEmailSender';
import type {Services} from '../../functions/src/services';
import {startFunctionsServer, type FunctionsInstance} from './functionsServer';
import {createOutboxTrigger} from './outboxTrigger';

const RULES_PATH = path.join(__dirname, '../../firestore.rules');

type TestBackendOptions = {
  /** Handler instances, each with its own Firestore client and therefore its own batcher. */
  instanceCount?: number;
  /** False starts with the outbox paused. */
  deliversNotifications?: boolean;
  overrideServices?: (services: Services) => Partial<Services>;
};

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

function getEmulatorVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set. Run this through npm test.`);
  }
  return value;
}

function createClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => Date.now() + offsetMs,
    /** The clock keeps running from `time`. Firestore rules and the app keep the real time. */
    setTime(time: number) {
      offsetMs = time - Date.now();
    },
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** The real functions, in this process, on a new Firestore project of the running emulator. */
export async function startTestBackend({
  instanceCount = 1,
  deliversNotifications = true,
  overrideServices,
}: TestBackendOptions = {}) {
  const firestoreEmulatorHost = getEmulatorVariable('FIRESTORE_EMULATOR_HOST');
  const authEmulatorHost = getEmulatorVariable('FIREBASE_AUTH_EMULATOR_HOST');
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  await requestJson(
    'PUT',
    `http://${firestoreEmulatorHost}/emulator/v1/projects/${projectId}:securityRules`,
    {rules: {files: [{content: await readFile(RULES_PATH, 'utf8')}]}},
  );

  // Callable functions verify ID tokens with the default app, and the Auth
  // emulator issues them all for its default project.
  if (getApps().length === 0) {
    initializeApp({projectId: getEmulatorVariable('GCLOUD_PROJECT')});
  }

  const clock = createClock();
  const inbox = await startSmtpInbox();
  const fileServer = await startFileServer(clock);
  const pushSender = createFakePushSender();
  const emailSender = createSmtpEmailSender({
    url: inbox.url,
    senderAddress: DEV_SENDER_ADDRESS,
  });
  const instances: FunctionsInstance[] = [];
  const functionsServer = await startFunctionsServer(instances);
  const settings: BackendSettings = {
    projectId,
    authEmulatorHost,
    firestoreEmulatorHost,
    functionsUrl: functionsServer.url,
    publicBaseUrl: `${functionsServer.url}/servePage`,
  };

  const apps = Array.from({length: instanceCount}, (_, index) =>
    initializeApp({projectId}, `${projectId}-${index}`),
  );
  const instanceServices = apps.map(app => {
    const defaults: Services = {
      firestore: getFirestore(app),
      auth: getAuth(),
      fileStore: createFakeFileStore(fileServer.url),
      pushSender,
      emailSender,
      config: {...DEV_CONFIG, publicBaseUrl: settings.publicBaseUrl},
      getCurrentTime: clock.getCurrentTime,
    };
    return {...defaults, ...overrideServices?.(defaults)};
  });
  instances.push(...instanceServices.map(each => createFunctions(() => each)));

  const [services] = instanceServices;
  const {firestore} = services;
  const outbox = createOutboxTrigger(firestore, instances[0]);
  if (deliversNotifications) {
    outbox.resume();
  }

  return {
    settings,
    services,
    firestore,
    clock,
    inbox,
    fileServer,
    pushSender,
    outbox,
    dropNextResponse: functionsServer.dropNextResponse,
    /** Calls an operation without signing in. */
    call: createOperationCaller(settings.functionsUrl),
    readDocument: <T>(documentPath: DocumentPath<T>) =>
      readDocument(firestore, documentPath),
    readCollection: <T>(collectionPath: CollectionPath<T>) =>
      readCollection(firestore, collectionPath),
    async stop() {
      await functionsServer.stop();
      await outbox.stop();
      emailSender.close();
      await Promise.all([inbox.stop(), fileServer.stop()]);
      // Firestore's terminate() would make a listener that is still connecting throw.
      await Promise.all(apps.map(deleteApp));
    },
  };
}
