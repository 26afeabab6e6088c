import {Button, Row} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  messageDequeued,
  messageErrorSet,
  type UnsentMessage,
} from '../../store/unsentMessagesSlice';
import {MessageBubble} from './MessageBubble';

export function UnsentBubble({
  message: {requestId, body, errorMessage},
}: {
  message: UnsentMessage;
}) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isUnsaved = useAppSelector(
    state => state.storage.hasWriteFailed.unsentMessages,
  );
  if (errorMessage === null) {
    const offlineStatus = isUnsaved
      ? 'Keep Foyer open until this is sent'
      : 'Will send when you’re online';
    return (
      <MessageBubble
        isOwn
        body={body}
        status={isOnline ? 'Sending…' : offlineStatus}
      />
    );
  }
  return (
    <MessageBubble
      isOwn
      hasFailed
      body={body}
      status={`Not sent. ${errorMessage}`}>
      <Row gap="xs">
        <Button
          label="Discard"
          variant="dangerText"
          size="small"
          onPress={() => dispatch(messageDequeued(requestId))}
        />
        <Button
          label="Try again"
          variant="text"
          size="small"
          onPress={() =>
            dispatch(messageErrorSet({requestId, errorMessage: null}))
          }
        />
      </Row>
    </MessageBubble>
  );
}
