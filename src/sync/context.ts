import type {Backend} from '../api/backend';
import type {Device} from '../device';
import type {AppStore} from '../store/createStore';

export type SyncContext = {store: AppStore; backend: Backend; device: Device};
export type AccountSyncContext = SyncContext & {userId: string};

export type StopTask = () => void;

export function combineTasks(stopTasks: StopTask[]): StopTask {
  return () => stopTasks.forEach(stopTask => stopTask());
}
