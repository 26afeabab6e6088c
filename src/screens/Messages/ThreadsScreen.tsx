import {collections, type Event, type MessageThread} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useState} from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
} from '../../components';
import {combineResources, getResourceData} from '../../hooks/resource';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useEvent, useIsEventReadOnly} from '../../hooks/useEvent';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRoster} from '../../hooks/useRoster';
import {useCollection} from '../../hooks/useSubscription';
import type {ScreenProps} from '../../navigation/routes';
import {getGuestColour} from './getGuestColour';
import {RecipientSheet} from './RecipientSheet';
import {ThreadRow} from './ThreadRow';

/** Unread threads come first, so that an announcement to every guest does not bury them. */
function compareThreads(first: MessageThread, second: MessageThread): number {
  return (
    Math.sign(second.hostUnread) - Math.sign(first.hostUnread) ||
    second.lastMessageAt - first.lastMessageAt
  );
}

export function ThreadsScreen({navigation, route}: ScreenProps<'Threads'>) {
  const {eventId} = route.params;
  const resource = combineResources({
    event: useEvent(eventId),
    threads: useCollection(collections.threads(eventId)),
  });
  const roster = getResourceData(useRoster(eventId));
  const isReadOnly = useIsEventReadOnly(eventId);
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);

  const threads = getResourceData(resource)?.threads ?? [];
  const unreadCount = threads.reduce(
    (sum, thread) => sum + thread.hostUnread,
    0,
  );
  const canWrite = !isReadOnly && !!roster?.guests.length;

  function openThread(guestId: string) {
    setIsChoosingRecipient(false);
    navigation.navigate('Thread', {eventId, guestId, role: 'host'});
  }

  function renderThread(thread: MessageThread, event: Event) {
    const guest = roster?.guestsById.get(thread.id);
    return (
      <ThreadRow
        thread={thread}
        guestName={guest?.name ?? thread.guestName}
        colour={getGuestColour(roster, guest)}
        timeZone={event.timeZone}
        now={now}
        onPress={() => openThread(thread.id)}
      />
    );
  }

  return (
    <Screen
      layout={threads.length > 0 ? 'fixed' : 'scroll'}
      title="Messages"
      subtitle={unreadCount ? `${unreadCount} unread` : undefined}
      actions={
        canWrite && (
          <IconButton
            icon={SquarePen}
            label="New message"
            onPress={() => setIsChoosingRecipient(true)}
          />
        )
      }
      footer={
        canWrite && (
          <Button
            label="Send an announcement"
            icon={Megaphone}
            onPress={() => navigation.navigate('Announcement', {eventId})}
          />
        )
      }>
      {isReadOnly && <ReadOnlyNotice />}
      {!isOnline && resource.status === 'ready' && <OfflineNotice />}
      <ResourceView resource={resource}>
        {({event}) =>
          threads.length === 0 ? (
            <EmptyState
              illustration="messages"
              title="No messages yet"
              message="Each guest has a private conversation with you."
              action={
                !isReadOnly && roster?.guests.length === 0
                  ? {
                      label: 'Add guests',
                      onPress: () => navigation.navigate('Guests', {eventId}),
                    }
                  : undefined
              }
              secondaryAction={
                canWrite
                  ? {
                      label: 'Message a guest',
                      onPress: () => setIsChoosingRecipient(true),
                    }
                  : undefined
              }
            />
          ) : (
            <FlashList
              data={[...threads].sort(compareThreads)}
              keyExtractor={thread => thread.id}
              maintainVisibleContentPosition={{disabled: true}}
              showsVerticalScrollIndicator={false}
              renderItem={({item}) => renderThread(item, event)}
            />
          )
        }
      </ResourceView>
      {isChoosingRecipient && roster && (
        <RecipientSheet
          roster={roster}
          onSelect={guest => openThread(guest.id)}
          onClose={() => setIsChoosingRecipient(false)}
        />
      )}
    </Screen>
  );
}
