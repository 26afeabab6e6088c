import {formatEventByline, type PublicEvent} from '@foyer/domain/guestView';
import type {ReactNode} from 'react';
import {EventCover, Screen, Text} from '../../../components';

const MAX_LARGE_TITLE_LENGTH = 48;

type Props = {event: PublicEvent; footer?: ReactNode; children: ReactNode};

export function RegistrationLayout({event, footer, children}: Props) {
  const hero = (
    <EventCover event={event} isHero>
      <Text variant="overline" colour="onDark">
        {formatEventByline(event)}
      </Text>
      <Text
        role="heading"
        variant={
          event.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'display'
        }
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
