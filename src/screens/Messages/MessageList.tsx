import {isMessageRead} from '@foyer/domain/messages';
import type {Message, MessageThread, Role} from '@foyer/domain/model';
import {formatRelativeDay, formatTime} from '@foyer/domain/time';
import {FlatList, View} from 'react-native';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {UnsentMessage} from '../../store/unsentMessagesSlice';
import {MessageBubble} from './MessageBubble';
import {UnsentBubble} from './UnsentBubble';

type Props = {
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
  thread: MessageThread | null;
  role: Role;
  timeZone: string;
  onLoadEarlier: () => void;
};

export function MessageList({
  messages,
  unsentMessages,
  thread,
  role,
  timeZone,
  onLoadEarlier,
}: Props) {
  const now = useCurrentTime();
  const lastOwnMessage = messages.find(message => message.senderRole === role);

  function formatStatus(message: Message): string {
    const receipt = thread && isMessageRead(message, thread) ? 'Read' : 'Sent';
    return [
      message.isAnnouncement && 'Announcement',
      formatTime(message.sentAt, timeZone),
      message === lastOwnMessage && receipt,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function getDayHeading(
    message: Message,
    earlierMessage: Message | undefined,
  ): string | null {
    const day = formatRelativeDay(message.sentAt, timeZone, now);
    return earlierMessage &&
      formatRelativeDay(earlierMessage.sentAt, timeZone, now) === day
      ? null
      : day;
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={message => message.id}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onEndReached={onLoadEarlier}
      // The header of an inverted list is at the bottom.
      ListHeaderComponent={
        <View>
          {unsentMessages.map(message => (
            <UnsentBubble key={message.requestId} message={message} />
          ))}
        </View>
      }
      renderItem={({item, index}) => (
        <MessageBubble
          body={item.body}
          isOwn={item.senderRole === role}
          status={formatStatus(item)}
          heading={getDayHeading(item, messages[index + 1])}
        />
      )}
    />
  );
}
