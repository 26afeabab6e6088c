import {getUnreadCount} from '@foyer/domain/messages';
import {paths} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange} from '../eventChanges';
import {deriveId} from '../identifiers';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';
import {appendMessage} from './appendMessage';

/** The caller has verified that the requester has `input.role` in this thread. */
export function sendMessage(
  input: ParsedInput<'sendMessage'>,
  services: Services,
): Promise<{messageId: string}> {
  const {eventId, guestId, role, requestId, body} = input;
  const messageId = deriveId(role, requestId, body);
  const guestPath = paths.guest(eventId, guestId);
  const messagePath = paths.message(eventId, guestId, messageId);

  return commitEventChange(
    services,
    eventId,
    async draft => {
      const guest = await draft.get(guestPath);
      if (guest === null) {
        throw new RefusalError('guest_not_found');
      }
      if ((await draft.get(messagePath)) !== null) {
        return {messageId};
      }
      await consumeRateLimit(
        draft,
        role === 'host' ? 'messagesToGuest' : 'messagesFromGuest',
        {guestId},
      );
      await appendMessage(draft, guest, {
        id: messageId,
        requestId,
        senderRole: role,
        body,
        isAnnouncement: false,
      });
      return {messageId};
    },
    {prefetch: [guestPath, messagePath, paths.thread(eventId, guestId)]},
  );
}

/** The caller has verified that the requester has `role` in this thread. */
export function markThreadRead(
  {eventId, guestId, role}: ParsedInput<'markThreadRead'>,
  services: Services,
): Promise<null> {
  const path = paths.thread(eventId, guestId);
  return commitEventChange(
    services,
    eventId,
    async draft => {
      const thread = await draft.get(path);
      if (thread !== null && getUnreadCount(thread, role) > 0) {
        const readAt = thread.lastMessageAt;
        draft.update(
          path,
          role === 'host'
            ? {hostUnread: 0, hostReadAt: readAt}
            : {guestUnread: 0, guestReadAt: readAt},
        );
      }
      return null;
    },
    {prefetch: [path], allowEnded: true},
  );
}
