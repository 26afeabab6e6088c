import {
  formatEventByline,
  isLongTitle,
  type PublicEvent,
} from '@foyer/domain/guestView';
import type {ReactNode} from 'react';
import {EventCover, Screen, Text} from '../../../components';

type Props = {event: PublicEvent; footer?: ReactNode; children: ReactNode};

export function RegistrationLayout({event, footer, children}: Props) {
  const hero = (
    <EventCover event={event} isHero>
      <Text variant="overline" colour="onDark">
        {formatEventByline(event)}
      </Text>
      <Text
        role="heading"
        variant={isLongTitle(event.title) ? 'heading' : 'display'}
        colour="onDark">
        {event.title}
      </Text>
    </EventCover>
  );
  return (
    <Screen title={event.title} hero={hero} footer={footer}>
      {children}
    </Screen>
  );
}
