import {getEventStatus} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import {EventCover, formatEventSummary, Row, Text} from '../../../components';
import {EventStatusChip} from '../EventStatusChip';

/** A longer title is set smaller, so that it shows whole. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

export function DashboardHero({event, now}: {event: Event; now: number}) {
  return (
    <EventCover event={event} isHero>
      <Row>
        <EventStatusChip status={getEventStatus(event, now)} />
      </Row>
      <Text
        role="heading"
        variant={
          event.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'heading' : 'display'
        }
        colour="onDark">
        {event.title}
      </Text>
      <Text variant="small" colour="onDark">
        {formatEventSummary(event, now)}
      </Text>
    </EventCover>
  );
}
