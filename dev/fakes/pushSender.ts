import type {PushSender} from '../../functions/src/services';

type PushMessage = {
  userId: string;
  title: string;
  body: string;
  data: Record<string, string>;
};

export function createFakePushSender() {
  const messages: PushMessage[] = [];
  let isAvailable = true;

  const send: PushSender['send'] = async (userId, title, body, data) => {
    if (!isAvailable) {
      return 'failed';
    }
    messages.push({userId, title, body, data});
    return 'sent';
  };

  return {
    send,
    messages,
    /** While false, `send` fails and records nothing. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
  };
}
