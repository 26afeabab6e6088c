import {getEventStatus} from '@foyer/domain/events';
import {isLongTitle} from '@foyer/domain/guestView';
import type {Event} from '@foyer/domain/model';
import {EventCover, formatEventSummary, Row, Text} from '../../../components';
import {EventStatusChip} from '../EventStatusChip';

export function DashboardHero({event, now}: {event: Event; now: number}) {
  return (
    <EventCover event={event} isHero>
      <Row>
        <EventStatusChip status={getEventStatus(event, now)} />
      </Row>
      <Text
        role="heading"
        variant={isLongTitle(event.title) ? 'heading' : 'display'}
        colour="onDark">
        {event.title}
      </Text>
      <Text variant="small" colour="onDark">
        {formatEventSummary(event, now)}
      </Text>
    </EventCover>
  );
}
