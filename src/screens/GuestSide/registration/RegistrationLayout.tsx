import {
  formatEventByline,
  isLongTitle,
  type PublicEvent,
} from '@foyer/domain/guestView';
import type {ReactNode} from 'react';
import {EventCover, Screen, Text} from '../../../components';

/** Keeps a long title from filling the screen at the largest text size. */
const MAX_HERO_FONT_SCALE = 1.3;

type Props = {event: PublicEvent; footer?: ReactNode; children: ReactNode};

export function RegistrationLayout({event, footer, children}: Props) {
  const hero = (
    <EventCover event={event} isHero>
      <Text
        variant="overline"
        colour="onDark"
        maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}>
        {formatEventByline(event)}
      </Text>
      <Text
        role="heading"
        variant={isLongTitle(event.title) ? 'heading' : 'display'}
        colour="onDark"
        maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}>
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
