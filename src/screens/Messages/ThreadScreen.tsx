import {canReceiveNotifications} from '@foyer/domain/admission';
import {paths} from '@foyer/domain/model';
import {getLocalTimeZone} from '@foyer/domain/time';
import {createRequestId} from '../../api/requests';
import {
  EmptyState,
  Notice,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useEvent, useIsEventReadOnly} from '../../hooks/useEvent';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDocument} from '../../hooks/useSubscription';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messageQueued} from '../../store/unsentMessagesSlice';
import {MessageComposer} from './MessageComposer';
import {MessageList} from './MessageList';
import {useMarkThreadRead} from './useMarkThreadRead';
import {useThreadMessages} from './useThreadMessages';

export function ThreadScreen({route}: ScreenProps<'Thread'>) {
  const {eventId, guestId, role} = route.params;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isReadOnly = useIsEventReadOnly(eventId);
  const event = getResourceData(useEvent(eventId));
  const guest = getResourceData(
    useDocument(role === 'host' ? paths.guest(eventId, guestId) : null),
  );
  const thread = getResourceData(useDocument(paths.thread(eventId, guestId)));
  const {messages, loadEarlierMessages} = useThreadMessages(eventId, guestId);
  useMarkThreadRead(thread, role);

  const sentMessages = getResourceData(messages) ?? [];
  const unsentMessages = useAppSelector(state => state.unsentMessages).filter(
    unsent =>
      unsent.eventId === eventId &&
      unsent.guestId === guestId &&
      unsent.role === role &&
      !sentMessages.some(sent => sent.requestId === unsent.requestId),
  );
  const hasMessages = sentMessages.length + unsentMessages.length > 0;
  const title =
    role === 'host'
      ? (guest?.name ?? thread?.guestName ?? 'Guest')
      : (event?.hostedBy ?? 'Your host');

  function queueMessage(body: string) {
    dispatch(
      messageQueued({
        eventId,
        guestId,
        role,
        body,
        requestId: createRequestId(),
        errorMessage: null,
      }),
    );
  }

  return (
    <Screen
      layout={hasMessages ? 'fixed' : 'scroll'}
      title={title}
      subtitle={event?.title}
      footer={
        isReadOnly ? (
          <ReadOnlyNotice />
        ) : (
          messages.status !== 'error' && (
            <MessageComposer onSend={queueMessage} />
          )
        )
      }>
      {!isOnline && (
        <OfflineNotice message="You’re offline. Messages will send when you’re back." />
      )}
      {guest && !canReceiveNotifications(guest) && (
        <Notice
          tone="brand"
          message="This guest has no email address. They’ll see your messages only on the page that you share from their guest details."
        />
      )}
      {hasMessages ? (
        <MessageList
          messages={sentMessages}
          unsentMessages={unsentMessages}
          thread={thread}
          role={role}
          timeZone={event?.timeZone ?? getLocalTimeZone()}
          onLoadEarlier={loadEarlierMessages}
        />
      ) : (
        <ResourceView resource={messages}>
          {() => (
            <EmptyState
              illustration="messages"
              title="No messages yet"
              message={
                role === 'host'
                  ? 'Only you and this guest can see this conversation.'
                  : 'Ask your host anything. Other guests can’t see it.'
              }
            />
          )}
        </ResourceView>
      )}
    </Screen>
  );
}
