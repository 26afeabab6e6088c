import type {BackendSettings} from './backendSettings';

export const DEV_PROJECT_ID = 'demo-foyer';

/** The ports of `npm run dev`. Tests and benchmarks select free ones instead. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  inbox: 8025,
  files: 9199,
  metro: 8081,
  preview: 5173,
};

export type Ports = typeof DEV_PORTS;

export function buildBackendSettings(
  host: string,
  ports: Ports,
): BackendSettings {
  const functionsUrl = `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1`;
  return {
    projectId: DEV_PROJECT_ID,
    authEmulatorHost: `${host}:${ports.auth}`,
    firestoreEmulatorHost: `${host}:${ports.firestore}`,
    functionsUrl,
    publicBaseUrl: `${functionsUrl}/servePage`,
  };
}
