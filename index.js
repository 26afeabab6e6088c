import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {createBackend} from './src/api/backend';
import {authPersistence} from './src/device/native/authPersistence';
import {registerApp} from './src/device/native/registerApp';

function requireSetting(name, value) {
  if (!value) {
    throw new Error(`${name} was not set when this bundle was built.`);
  }
  return value;
}

// Babel inlines these variables, and only where they are spelled out in full.
const apiKey = requireSetting(
  'FOYER_FIREBASE_API_KEY',
  process.env.FOYER_FIREBASE_API_KEY,
);
const projectId = requireSetting(
  'FOYER_FIREBASE_PROJECT_ID',
  process.env.FOYER_FIREBASE_PROJECT_ID,
);
const linkHost = requireSetting('FOYER_LINK_HOST', process.env.FOYER_LINK_HOST);

const firebaseApp = initializeApp({apiKey, projectId});

registerApp(
  createBackend({
    auth: initializeAuth(firebaseApp, {persistence: authPersistence}),
    functionsBaseUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
    publicBaseUrl: `https://${linkHost}`,
  }),
);
