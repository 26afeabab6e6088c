import {combineTasks, type AccountSyncContext, type StopTask} from './context';

export function startDoorSync(_context: AccountSyncContext): StopTask {
  return combineTasks([]);
}
