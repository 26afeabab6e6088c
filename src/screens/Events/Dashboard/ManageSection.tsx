import {formatCount, type Event, type EventCounters} from '@foyer/domain/model';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {Card, ListRow, Section} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';

type Props = {
  event: Event;
  counters: EventCounters | null;
  isReadOnly: boolean;
};

export function ManageSection({event, counters, isReadOnly}: Props) {
  const navigation = useAppNavigation();
  const waitlistCount = counters?.waitlistCount ?? 0;
  const rows = (
    [
      {
        route: 'Invitations',
        icon: MailPlus,
        title: 'Invitations',
        subtitle: 'Invite guests and track replies',
        isVisible: !isReadOnly,
      },
      {
        route: 'Announcement',
        icon: Megaphone,
        title: 'Announcement',
        subtitle: 'Message many guests at once',
        isVisible: !isReadOnly,
      },
      {
        route: 'Answers',
        icon: ClipboardList,
        title: 'Answers',
        subtitle: 'What guests told you',
        isVisible: event.questions.length > 0,
      },
      {
        route: 'Waitlist',
        icon: Hourglass,
        title: 'Waitlist',
        subtitle: `${formatCount(waitlistCount, 'party', 'parties')} waiting`,
        isVisible: event.waitlistEnabled || waitlistCount > 0,
      },
      {
        route: 'EventOptions',
        icon: SlidersHorizontal,
        title: 'Event options',
        subtitle: 'Tickets, party size, questions, waitlist',
        isVisible: !isReadOnly,
      },
    ] as const
  ).filter(row => row.isVisible);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Manage">
      <Card>
        {rows.map(({route, icon, title, subtitle}) => (
          <ListRow
            key={route}
            variant="plain"
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(route, {eventId: event.id})}
          />
        ))}
      </Card>
    </Section>
  );
}
