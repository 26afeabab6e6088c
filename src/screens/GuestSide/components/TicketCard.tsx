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
  useTheme,
} from '../../../components';
import type {Registration} from '../../../store/ticketsSlice';

const COVER_HEIGHT = 132;
const MIN_NAME_WIDTH = 110;
const NOTCH_SIZE = 24;
const MAX_LARGE_VALUE_LENGTH = 7;

type Field = {caption: string; value: string};

type Props = Registration & {
  now: number;
  /** Captioned values beside the guest's name. */
  fields: Field[];
  /** Shown below the perforation. */
  children: ReactNode;
};

function TicketField({caption, value}: Field) {
  const styles = useStyles();
  const isLarge = value.length <= MAX_LARGE_VALUE_LENGTH;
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
  const {fontScale} = useWindowDimensions();
  const guestFieldStyle = {flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale};
  return (
    <View style={styles.card}>
      <EventCover event={event} minHeight={COVER_HEIGHT}>
        <Text role="heading" variant="title" colour="onDark" numberOfLines={3}>
          {event.title}
        </Text>
        <Text variant="small" colour="onDark" numberOfLines={2}>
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
        <Row gap="lg" align="flex-start" canWrap style={styles.shrinking}>
          {fields.map(field => (
            <TicketField key={field.caption} {...field} />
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

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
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
  perforation: {marginHorizontal: -NOTCH_SIZE / 2},
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colours.surfaceMuted,
  },
  body: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
}));
