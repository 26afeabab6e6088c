import {CommonActions} from '@react-navigation/native';
import {
  browserLocalPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {navigationRef} from '../../src/navigation/navigationRef';
import {connectToEmulators} from '../connectToEmulators';
import {browserDevice} from './device';
import {emulateFontScale} from './emulateFontScale';

async function startApp() {
  const settings = await (await fetch('/settings.json')).json();
  const backend = connectToEmulators(settings, browserLocalPersistence);

  emulateFontScale();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App backend={backend} device={browserDevice} />,
  );

  // Browser tests and screenshot scenes start from a given account and route.
  const previewControls = {
    async signIn(email: string, password: string) {
      await signInWithEmailAndPassword(backend.auth, email, password);
    },
    hasRoute: (route: string) =>
      navigationRef.isReady() &&
      navigationRef.getRootState()?.routeNames.includes(route),
    navigate: (route: string, params: object) =>
      navigationRef.dispatch(CommonActions.navigate(route, params)),
  };
  Object.assign(window, {previewControls});
}

startApp();
