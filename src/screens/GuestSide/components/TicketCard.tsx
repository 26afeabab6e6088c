import {
  formatEventByline,
  isLongTicketValue,
  isLongTitle,
  type TicketField,
} from '@foyer/domain/guestView';
import {formatPartyName} from '@foyer/domain/model';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {
  createThemedStyles,
  EventCover,
  formatEventSummary,
  Row,
  Stack,
  Text,
  useIsCompact,
  useTheme,
} from '../../../components';
import type {Registration} from '../../../store/ticketsSlice';

const COVER_HEIGHT = 132;
const MIN_NAME_WIDTH = 110;
const NOTCH_SIZE = 24;

type Props = Registration & {
  now: number;
  /** Captioned values beside the guest's name. */
  fields: TicketField[];
  /** Shown below the perforation. */
  children: ReactNode;
};

function CaptionedValue({caption, value}: TicketField) {
  const styles = useStyles();
  const isLarge = !isLongTicketValue(value);
  return (
    <Stack
      gap={isLarge ? 'none' : 'xs'}
      accessible
      aria-label={`${caption} ${value}`}
      role="group"
      style={styles.shrinking}>
      <Text variant="overline" colour="textSecondary">
        {caption}
      </Text>
      <Text variant={isLarge ? 'display' : 'subheading'}>{value}</Text>
    </Stack>
  );
}

function Perforation() {
  const {colours} = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Stack isFlexible>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            x2="100%"
            y1={1}
            y2={1}
            stroke={colours.canvasLine}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </Stack>
      <View style={styles.notch} />
    </Row>
  );
}

export function TicketCard({event, registrant, now, fields, children}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {fontScale} = useWindowDimensions();
  // A taller cover would move the QR code off a small screen.
  const maxLineCount = fields.length === 0 ? undefined : 2;
  const guestFieldStyle = {flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale};
  return (
    <View style={styles.card}>
      <EventCover event={event} minHeight={COVER_HEIGHT}>
        {fields.length === 0 && (
          <Text variant="overline" colour="onDark">
            {formatEventByline(event)}
          </Text>
        )}
        <Text
          role="heading"
          variant={isLongTitle(event.title) ? 'subheading' : 'title'}
          colour="onDark"
          numberOfLines={maxLineCount}>
          {event.title}
        </Text>
        <Text variant="small" colour="onDark" numberOfLines={maxLineCount}>
          {formatEventSummary(event, now)}
        </Text>
      </EventCover>
      <Row align="flex-start" canWrap style={styles.fields}>
        <Stack gap="xs" accessible style={guestFieldStyle}>
          <Text variant="overline" colour="textSecondary">
            Guest
          </Text>
          <Text variant="subheading">{formatPartyName(registrant)}</Text>
        </Stack>
        <Row
          gap={isCompact ? 'lg' : 'xxl'}
          align="flex-start"
          canWrap
          style={styles.values}>
          {fields.map(field => (
            <CaptionedValue key={field.caption} {...field} />
          ))}
        </Row>
      </Row>
      <Perforation />
      <Stack gap="sm" align="center" style={styles.body}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colours, isDark, radii, shadows, spacing}) => ({
    card: {
      borderRadius: radii.sheet,
      backgroundColor: colours.surface,
      overflow: 'hidden',
      boxShadow: shadows.card,
    },
    fields: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.lg,
    },
    shrinking: {flexShrink: 1},
    values: {flexShrink: 1, rowGap: spacing.sm},
    perforation: {marginHorizontal: -NOTCH_SIZE / 2},
    notch: {
      width: NOTCH_SIZE,
      height: NOTCH_SIZE,
      borderRadius: radii.full,
      backgroundColor: isDark ? colours.background : colours.surfaceMuted,
    },
    body: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  }),
);
