import type {Backend} from '../../src/api/backend';
import type {Account} from '../accounts';
import type {BackendSettings} from '../backendSettings';

export type SeedContext = {
  settings: BackendSettings;
  host: Account;
  guest: Account;
  hostClient: Backend;
};
