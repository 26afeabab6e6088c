import {AppRegistry} from 'react-native';
import {nativeDevice} from '.';
import {name as appName} from '../../../app.json';
import type {Backend} from '../../api/backend';
import {App} from '../../App';

export function registerApp(backend: Backend) {
  function Root() {
    return <App backend={backend} device={nativeDevice} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
