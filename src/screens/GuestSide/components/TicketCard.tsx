import {
  formatEventByline,
  isLongTicketValue,
  isLongTitle,
  type TicketField,
} from '@foyer/domain/guestView';
import {formatPartyName} from '@foyer/domain/model';
import type {ComponentProps, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  createThemedStyles,
  EventCover,
  formatEventSummary,
  Row,
  Stack,
  Text,
  useIsCompact,
} from '../../../components';
import type {Registration} from '../../../store/ticketsSlice';
import {Perforation} from './Perforation';

const TICKET_COVER_HEIGHT = 132;
/** Keeps the QR code on the first screen at the largest text size. */
const MAX_FONT_SCALE = 1.5;
const MIN_NAME_WIDTH = 110;

type Props = Registration & {
  now: number;
  /** Captioned values beside the guest's name. */
  fields: TicketField[];
  /** Shown below the perforation. */
  children: ReactNode;
};

function CardText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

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
      <CardText variant="overline" colour="textSecondary">
        {caption}
      </CardText>
      <CardText variant={isLarge ? 'display' : 'subheading'}>{value}</CardText>
    </Stack>
  );
}

export function TicketCard({event, registrant, now, fields, children}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {fontScale} = useWindowDimensions();
  const hasTicket = fields.length > 0;
  // A taller cover would move the QR code off a small screen.
  const maxLineCount = hasTicket ? 2 : undefined;
  const guestFieldStyle = {
    flexGrow: 1,
    flexBasis: MIN_NAME_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
  };
  return (
    <View style={styles.card}>
      <EventCover
        event={event}
        minHeight={hasTicket ? TICKET_COVER_HEIGHT : undefined}>
        {!hasTicket && (
          <CardText variant="overline" colour="onDark">
            {formatEventByline(event)}
          </CardText>
        )}
        <CardText
          role="heading"
          variant={isLongTitle(event.title) ? 'subheading' : 'title'}
          colour="onDark"
          numberOfLines={maxLineCount}>
          {event.title}
        </CardText>
        <CardText variant="small" colour="onDark" numberOfLines={maxLineCount}>
          {formatEventSummary(event, now)}
        </CardText>
      </EventCover>
      <Row align="flex-start" canWrap style={styles.fields}>
        <Stack gap="xs" accessible style={guestFieldStyle}>
          <CardText variant="overline" colour="textSecondary">
            Guest
          </CardText>
          <CardText variant="subheading">
            {formatPartyName(registrant)}
          </CardText>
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
  values: {flexShrink: 1, rowGap: spacing.sm},
  body: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
}));
