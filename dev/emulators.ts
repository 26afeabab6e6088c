import {spawnSync} from 'node:child_process';
import {mkdir, mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../scripts/directories';
import {requestJson} from './fetchOrThrow';
import {LOOPBACK_HOST} from './loopback';
import {buildBackendSettings, DEV_PROJECT_ID, type Ports} from './ports';
import {selectFreePorts} from './selectPorts';
import {startProcess} from './startProcess';

const PREREQUISITES = [
  {command: 'java', flag: '-version', advice: 'Install Java 17 or later.'},
  {
    command: 'firebase',
    flag: '--version',
    advice: 'Install the Firebase CLI: npm install -g firebase-tools@14',
  },
];

// Without these, Google's client libraries look for a cloud metadata server.
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:1`,
};

type EmulatorOptions = {
  ports?: Ports;
  /** Writes a functions bundle to `outputDirectory`. Without it, the Functions emulator is not started. */
  buildFunctions?: (outputDirectory: string) => Promise<void>;
};

function assertPrerequisites(): void {
  for (const {command, flag, advice} of PREREQUISITES) {
    if (spawnSync(command, [flag]).status !== 0) {
      throw new Error(`"${command} ${flag}" failed. ${advice}`);
    }
  }
}

function buildFirebaseConfig(ports: Ports, hasFunctions: boolean) {
  const host = LOOPBACK_HOST;
  return {
    firestore: {rules: 'firestore.rules'},
    ...(hasFunctions && {functions: {source: 'functions'}}),
    emulators: {
      // Each test file uses its own Firestore project.
      singleProjectMode: false,
      ui: {enabled: false},
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: {host, port: ports.functions},
      hub: {host, port: ports.hub},
      logging: {host, port: ports.logging},
      eventarc: {host, port: ports.eventarc},
      tasks: {host, port: ports.tasks},
    },
  };
}

/** Starts an empty emulator suite. `environment` directs the Admin SDK to it. */
export async function startEmulators({
  ports: requestedPorts,
  buildFunctions,
}: EmulatorOptions = {}) {
  assertPrerequisites();
  await mkdir(BUILD_DIRECTORY, {recursive: true});
  const directory = await mkdtemp(path.join(BUILD_DIRECTORY, 'emulators-'));
  await buildFunctions?.(path.join(directory, 'functions'));
  await symlink(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  const ports = requestedPorts ?? (await selectFreePorts());
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(ports, buildFunctions !== undefined)),
  );

  const settings = buildBackendSettings(LOOPBACK_HOST, ports);
  const logPath = path.join(directory, 'emulators.log');
  const stopProcess = await startProcess(
    'firebase',
    [
      'emulators:start',
      `--project=${DEV_PROJECT_ID}`,
      `--only=auth,firestore${buildFunctions ? ',functions' : ''}`,
    ],
    {
      cwd: directory,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        FIREBASE_AUTH_EMULATOR_HOST: undefined,
        FIRESTORE_EMULATOR_HOST: undefined,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Each parallel invocation is a separate process.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        NO_UPDATE_NOTIFIER: '1',
      },
      logPath,
      readyPattern: /All emulators ready/,
    },
  );
  // Production has this on, which changes the error code of a failed sign-in.
  await requestJson(
    'PATCH',
    `http://${settings.authEmulatorHost}/emulator/v1/projects/${DEV_PROJECT_ID}/config`,
    {emailPrivacyConfig: {enableImprovedEmailPrivacy: true}},
  );

  return {
    settings,
    logPath,
    environment: {
      ...OFFLINE_ENVIRONMENT,
      FIREBASE_AUTH_EMULATOR_HOST: settings.authEmulatorHost,
      FIRESTORE_EMULATOR_HOST: settings.firestoreEmulatorHost,
      GCLOUD_PROJECT: DEV_PROJECT_ID,
    },
    async stop() {
      await stopProcess();
      await rm(directory, {recursive: true, force: true});
    },
  };
}
