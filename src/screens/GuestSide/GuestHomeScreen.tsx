import {isEventEnded} from '@foyer/domain/events';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  Button,
  EmptyState,
  HomeHeader,
  OfflineNotice,
  ResourceView,
  Screen,
  Section,
  SkeletonList,
} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNotificationPrompt} from '../../hooks/useNotificationPermission';
import {useRegistrations} from '../../hooks/useRegistrations';
import {useProfile} from '../../hooks/useSession';
import type {Registration} from '../../store/ticketsSlice';
import {EmailVerificationNotice} from '../Account/EmailVerificationNotice';
import {formatGreeting, HomeActions} from '../Events/HomeActions';
import {JoinEventSheet} from './components/JoinEventSheet';
import {RegistrationCard} from './components/RegistrationCard';

const CARD_HEIGHT = 230;

function RegistrationSections({
  registrations,
  now,
}: {
  registrations: Registration[];
  now: number;
}) {
  const sections = [
    {
      title: 'Upcoming',
      items: registrations.filter(({event}) => !isEventEnded(event, now)),
    },
    {
      title: 'Past',
      items: registrations
        .filter(({event}) => isEventEnded(event, now))
        .reverse(),
    },
  ];
  return sections
    .filter(({items}) => items.length > 0)
    .map(({title, items}) => (
      <Section key={title} title={title}>
        {items.map(item => (
          <RegistrationCard
            key={`${item.event.id}/${item.registrant.id}`}
            {...item}
            now={now}
          />
        ))}
      </Section>
    ));
}

/** A guest's home. A host opens it from their own home, and gets a back button instead. */
export function GuestHomeScreen() {
  const profile = useProfile();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const registrations = useRegistrations();
  const [isJoining, setIsJoining] = useState(false);
  const hasRegistrations = (getResourceData(registrations)?.length ?? 0) > 0;
  const joinAction = {
    label: 'Join an event',
    icon: Plus,
    onPress: () => setIsJoining(true),
  };
  useNotificationPrompt(hasRegistrations);

  const homeHeader = (
    <HomeHeader
      greeting={formatGreeting(profile?.name ?? '', now)}
      title="Your events"
      actions={<HomeActions />}
    />
  );
  const headerProps =
    profile?.role === 'host'
      ? {title: 'Attending'}
      : ({header: homeHeader, statusBarStyle: 'dark-content'} as const);

  return (
    <Screen
      {...headerProps}
      footer={hasRegistrations && <Button {...joinAction} />}>
      <EmailVerificationNotice />
      {!isOnline && hasRegistrations && (
        <OfflineNotice message="You’re offline. Your tickets still work." />
      )}
      <ResourceView
        resource={registrations}
        skeleton={<SkeletonList rowCount={2} rowHeight={CARD_HEIGHT} />}>
        {items =>
          hasRegistrations ? (
            <RegistrationSections registrations={items} now={now} />
          ) : (
            <EmptyState
              illustration="ticket"
              title="No events yet"
              message="Open a registration link to join an event."
              action={joinAction}
            />
          )
        }
      </ResourceView>
      {isJoining && <JoinEventSheet onClose={() => setIsJoining(false)} />}
    </Screen>
  );
}
