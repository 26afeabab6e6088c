import {getEventStatus} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import {EventCard, Icon, Row, Text, useTheme} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useCheckInCounts} from '../../hooks/useCheckInCounts';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppNavigation} from '../../navigation/routes';
import type {ColourName} from '../../theme';
import {EventStatusChip} from './EventStatusChip';
import {formatFigure} from './formatFigure';
import {getRegisteredCount} from './guestCounts';
import {useGuestCounts} from './useGuestCounts';

type FigureProps = {
  icon: LucideIcon;
  colour: ColourName;
  count: number | null | undefined;
  label: string;
};

function Figure({icon, colour, count, label}: FigureProps) {
  const {sizes} = useTheme();
  return (
    <Row gap="sm">
      <Icon icon={icon} colour={colour} size={sizes.iconSmall} />
      <Text variant="small" colour="textSecondary">
        <Text variant="label" isTabular>
          {formatFigure(count) ?? '–'}
        </Text>{' '}
        {label}
      </Text>
    </Row>
  );
}

export function HostEventCard({event, now}: {event: Event; now: number}) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const counters = useGuestCounts(event.id);
  const checkInCounts = getResourceData(useCheckInCounts(event.id));
  return (
    <EventCard
      event={event}
      now={now}
      chip={<EventStatusChip status={getEventStatus(event, now)} />}
      onPress={() =>
        navigation.navigate('EventDashboard', {eventId: event.id})
      }>
      {counters === null && !isOnline ? (
        <Text variant="small" colour="textSecondary">
          Guest counts need a connection
        </Text>
      ) : (
        <>
          <Figure
            icon={Users}
            colour="brandText"
            label="registered"
            count={counters && getRegisteredCount(counters)}
          />
          <Figure
            icon={CircleCheck}
            colour="successText"
            label="checked in"
            count={checkInCounts?.checkedInCount}
          />
        </>
      )}
    </EventCard>
  );
}
