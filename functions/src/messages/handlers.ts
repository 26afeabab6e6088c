import type {messageOperations} from '@foyer/domain/operations';
import {assertAccess} from '../operations/assertAccess';
import type {OperationHandlers} from '../operations/context';
import {sendAnnouncement} from './sendAnnouncement';
import {markThreadRead, sendMessage} from './threads';

export const messageHandlers: OperationHandlers<typeof messageOperations> = {
  async sendMessage(input, context) {
    await assertAccess(context, input.role, input);
    return sendMessage(input, context);
  },
  async markThreadRead(input, context) {
    await assertAccess(context, input.role, input);
    return markThreadRead(input, context);
  },
  sendAnnouncement,
};
