import {combineTasks, type AccountSyncContext, type StopTask} from './context';

export function startTicketSync(_context: AccountSyncContext): StopTask {
  return combineTasks([]);
}
