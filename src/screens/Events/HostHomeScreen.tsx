import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import {
  EmptyState,
  HomeHeader,
  IconButton,
  ResourceView,
  Screen,
  SkeletonList,
} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useHostEvents} from '../../hooks/useHostEvents';
import {useNotificationPrompt} from '../../hooks/useNotificationPermission';
import {useProfile} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {EmailVerificationNotice} from '../Account/EmailVerificationNotice';
import {formatGreeting, HomeActions} from './HomeActions';
import {HostEventList} from './HostEventList';

const EVENT_CARD_HEIGHT = 222;

export function HostHomeScreen({navigation}: ScreenProps<'HostHome'>) {
  const profile = useProfile();
  const now = useCurrentTime();
  const eventsResource = useHostEvents();
  const hasEvents = Boolean(getResourceData(eventsResource)?.length);
  useNotificationPrompt(hasEvents);
  const openEditor = () => navigation.navigate('EventEditor');

  const actions = (
    <>
      <IconButton
        icon={Ticket}
        label="Your tickets"
        variant="onBrand"
        onPress={() => navigation.navigate('GuestHome')}
      />
      <HomeActions />
    </>
  );

  return (
    <Screen
      layout={hasEvents ? 'bleed' : 'scroll'}
      statusBarStyle="dark-content"
      header={
        <HomeHeader
          greeting={formatGreeting(profile?.name ?? '', now)}
          title="Your events"
          actions={actions}
        />
      }>
      <ResourceView
        resource={eventsResource}
        skeleton={<SkeletonList rowCount={2} rowHeight={EVENT_CARD_HEIGHT} />}>
        {events =>
          hasEvents ? (
            <HostEventList events={events} now={now} onCreate={openEditor} />
          ) : (
            <>
              <EmptyState
                illustration="door"
                title="No events yet"
                message="Create one and share its link. Guests can register in under a minute."
                action={{
                  label: 'Create an event',
                  icon: Plus,
                  onPress: openEditor,
                }}
              />
              <EmailVerificationNotice />
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
