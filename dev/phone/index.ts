import {TurboModuleRegistry, type TurboModule} from 'react-native';
import {authPersistence} from '../../src/device/native/authPersistence';
import {registerApp} from '../../src/device/native/registerApp';
import {connectToEmulators} from '../connectToEmulators';
import {buildBackendSettings, DEV_PORTS} from '../ports';

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** The emulators run on the machine that served this bundle. */
function getMetroHost(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (!host) {
    throw new Error(`Expected a bundle from Metro, but loaded ${scriptURL}`);
  }
  return host;
}

const settings = buildBackendSettings(getMetroHost(), DEV_PORTS);
registerApp(connectToEmulators(settings, authPersistence));
