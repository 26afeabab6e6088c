/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isMessageRead} from '@foyer/domain/messages';
import {MAX_MESSAGE_LENGTH, type Message} from '@foyer/domain/model';
import {formatRelativeDateTime} from '@foyer/domain/time';
import {CheckCheck, Send} from 'lucide-preact';
import {
  Form,
  FormFailure,
  RequestIdField,
  TextAreaField,
} from '../forms/Fields';
import type {FormState} from '../forms/formState';
import type {GuestPageData} from './readGuestPage';

type Props = {
  data: GuestPageData;
  form: FormState;
  pagePath: string;
  now: number;
  isReadOnly: boolean;
};

function Bubble({
  message,
  data: {event, thread},
  now,
}: {
  message: Message;
  data: GuestPageData;
  now: number;
}) {
  const isOwn = message.senderRole === 'guest';
  const labels = [
    isOwn ? 'You' : (event.hostedBy ?? 'Host'),
    message.isAnnouncement && 'Announcement',
    formatRelativeDateTime(message.sentAt, event.timeZone, now),
    isOwn && (thread && isMessageRead(message, thread) ? 'Read' : 'Sent'),
  ];
  return (
    <li class={isOwn ? 'bubble own' : 'bubble'}>
      <p class="prose" dir="auto">
        {message.body}
      </p>
      <small>{labels.filter(Boolean).join(' · ')}</small>
    </li>
  );
}

export function MessagesSection({
  data,
  form,
  pagePath,
  now,
  isReadOnly,
}: Props) {
  const {thread, messages, hasEarlierMessages, hasLaterMessages} = data;
  return (
    <section class="stack" id="messages">
      <div>
        <h2>Messages</h2>
        <small>
          Only you and the host see these.
          {!isReadOnly &&
            data.registrant.email &&
            ' We’ll tell you when there’s a reply.'}
        </small>
      </div>
      {hasEarlierMessages && (
        <a
          class="link"
          href={`${pagePath}?before=${messages[0]?.sentAt}#messages`}>
          Earlier messages
        </a>
      )}
      {messages.length > 0 && (
        <ol class="list">
          {messages.map(message => (
            <Bubble message={message} data={data} now={now} />
          ))}
        </ol>
      )}
      {hasLaterMessages && (
        <a class="link" href={`${pagePath}#messages`}>
          Latest messages
        </a>
      )}
      <div class="stack" id="compose">
        <FormFailure form={form} />
        {thread !== null && thread.guestUnread > 0 && !hasLaterMessages && (
          <Form action={`${pagePath}#compose`} intent="markRead">
            <button class="link">
              <CheckCheck size={16} />
              Mark as read
            </button>
          </Form>
        )}
        {!isReadOnly && (
          <Form action={`${pagePath}#compose`} intent="sendMessage">
            <RequestIdField form={form} />
            <TextAreaField
              form={form}
              name="body"
              label="Message to the host"
              maxLength={MAX_MESSAGE_LENGTH}
            />
            <button class="button outlined">
              <Send size={20} />
              Send message
            </button>
          </Form>
        )}
      </div>
    </section>
  );
}
