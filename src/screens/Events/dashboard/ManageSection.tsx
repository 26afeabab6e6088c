import {formatCount, type Event} from '@foyer/domain/model';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {Card, ListRow, Section} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';

type Props = {
  event: Event;
  waitlistCount: number | undefined;
  isReadOnly: boolean;
};

export function ManageSection({event, waitlistCount, isReadOnly}: Props) {
  const navigation = useAppNavigation();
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
        subtitle:
          waitlistCount === undefined
            ? 'Who is waiting for a place'
            : `${formatCount(waitlistCount, 'party', 'parties')} waiting`,
        isVisible: event.waitlistEnabled || Boolean(waitlistCount),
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
