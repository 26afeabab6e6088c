import type {Event} from '@foyer/domain/model';
import {formatRelativeDateTime} from '@foyer/domain/time';
import type {ReactNode} from 'react';
import {createThemedStyles} from '../theme';
import {DateTile} from './DateTile';
import {EventCover} from './EventCover';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

type ScheduledEvent = Pick<Event, 'startAt' | 'timeZone' | 'venueName'>;

/** "Today, 17:00 · Orangery Hall". */
export function formatEventSummary(
  {startAt, timeZone, venueName}: ScheduledEvent,
  now: number,
): string {
  return [formatRelativeDateTime(startAt, timeZone, now), venueName]
    .filter(Boolean)
    .join(' · ');
}

type Props = {
  event: ScheduledEvent & Pick<Event, 'title' | 'occasionType' | 'bannerKey'>;
  now: number;
  /** Shown in the top corner. */
  chip?: ReactNode;
  /** Laid out in a row under the cover. */
  children?: ReactNode;
  onPress: () => void;
};

export function EventCard({event, now, chip, children, onPress}: Props) {
  const styles = useStyles();
  const maxLineCount = useIsLargeText() ? 4 : 2;
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <EventCover event={event}>
        <Row align="flex-start" justify="space-between" style={styles.topRow}>
          <DateTile time={event.startAt} timeZone={event.timeZone} />
          {chip}
        </Row>
        <Text variant="heading" colour="onDark" numberOfLines={maxLineCount}>
          {event.title}
        </Text>
        <Text variant="small" colour="onDark" numberOfLines={maxLineCount}>
          {formatEventSummary(event, now)}
        </Text>
      </EventCover>
      {!!children && (
        <Row canWrap style={styles.footer}>
          {children}
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.sheet,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  topRow: {flexGrow: 1, marginBottom: spacing.lg},
  footer: {
    columnGap: spacing.gutter,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
