import {collections, formatCount, paths, type Event} from '@foyer/domain/model';
import {EmptyState, ResourceView, Screen} from '../../../components';
import {combineResources, getResourceData} from '../../../hooks/resource';
import {useEvent} from '../../../hooks/useEvent';
import {useCollection, useDocument} from '../../../hooks/useSubscription';
import type {ScreenProps} from '../../../navigation/routes';
import {ChangeNotice} from '../../Guests/ChangeNotice';
import {WaitlistEntries} from './WaitlistEntries';

export function WaitlistScreen({route, navigation}: ScreenProps<'Waitlist'>) {
  const {eventId} = route.params;
  const resource = combineResources({
    event: useEvent(eventId),
    entries: useCollection(collections.waitlist(eventId)),
    counters: useDocument(paths.counters(eventId)),
  });
  const entries = getResourceData(resource)?.entries ?? [];
  const waitingHeadcount = entries.reduce(
    (sum, {partySize}) => sum + partySize,
    0,
  );

  function renderEmptyState({waitlistEnabled}: Event) {
    return waitlistEnabled ? (
      <EmptyState
        illustration="door"
        title="Nobody is waiting"
        message="Once the event is full, your registration page offers the waitlist."
        action={{
          label: 'See guests',
          onPress: () => navigation.navigate('Guests', {eventId}),
        }}
      />
    ) : (
      <EmptyState
        illustration="door"
        title="The waitlist is off"
        message="Turn it on, and guests can queue for a place when the event is full."
        action={{
          label: 'Event options',
          onPress: () => navigation.navigate('EventOptions', {eventId}),
        }}
      />
    );
  }

  return (
    <Screen
      layout={entries.length > 0 ? 'fixed' : 'scroll'}
      title="Waitlist"
      subtitle={
        entries.length > 0
          ? `${formatCount(entries.length, 'party', 'parties')} · ${formatCount(waitingHeadcount, 'person', 'people')}`
          : undefined
      }>
      {resource.status === 'ready' && <ChangeNotice eventId={eventId} />}
      <ResourceView resource={resource}>
        {({event, counters}) =>
          entries.length === 0 ? (
            renderEmptyState(event)
          ) : (
            <WaitlistEntries
              event={event}
              entries={entries}
              headcount={counters?.headcount ?? 0}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
