import type {attendanceOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';
import {sendArrivalReminders} from './sendArrivalReminders';

export const attendanceHandlers: OperationHandlers<
  typeof attendanceOperations
> = {
  getServerTime: async (_input, {getCurrentTime}) => ({now: getCurrentTime()}),
  sendArrivalReminders,
};
