import type {PublicEvent} from '@foyer/domain/guestView';
import {formatDate, formatTimeRange} from '@foyer/domain/time';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  DateTile,
  Icon,
  Row,
  Stack,
  Text,
  Tile,
  Touchable,
  useIsLargeText,
  useTheme,
  useToast,
} from '../../../components';
import {useDevice} from '../../../services';
import {Description} from './Description';

const MIN_VENUE_WIDTH = 180;
const MIN_VENUE_WITH_ADDRESS_WIDTH = 280;

type DetailRowProps = {
  tile: ReactNode;
  title: string;
  subtitle: string;
  titleIcon?: ReactNode;
};

function DetailRow({tile, title, subtitle, titleIcon}: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row align="flex-start">
      {!isLargeText && tile}
      <Stack gap="none" justify="center" isFlexible style={styles.lines}>
        <Row gap="xs">
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {titleIcon}
        </Row>
        <Text variant="small" colour="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

function VenueRow({venueName, venueAddress}: PublicEvent) {
  const {links} = useDevice();
  const {sizes} = useTheme();
  const {fontScale} = useWindowDimensions();
  const toast = useToast();
  const mapQuery = venueAddress ?? venueName;
  const addressLine = venueName && venueAddress;
  const minWidth = addressLine ? MIN_VENUE_WITH_ADDRESS_WIDTH : MIN_VENUE_WIDTH;
  const openMaps = () =>
    links
      .openMaps(mapQuery)
      .catch(() => toast.showError('No maps app is installed.'));
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens in maps"
      onPress={openMaps}
      style={[styles.venue, {flexBasis: minWidth * fontScale}]}>
      <DetailRow
        tile={
          <Tile>
            <Icon icon={MapPin} colour="brandText" />
          </Tile>
        }
        title={venueName || mapQuery}
        titleIcon={
          <Icon icon={ArrowUpRight} colour="brandText" size={sizes.iconSmall} />
        }
        subtitle={addressLine || 'Open in maps'}
      />
    </Touchable>
  );
}

type Props = {
  event: PublicEvent;
  /** Shown at the end of the venue's row. */
  chip?: ReactNode;
};

/** The date, the venue and the description. */
export function EventDetails({event, chip}: Props) {
  const {startAt, timeZone, venueName, venueAddress, description} = event;
  const hasVenue = !!(venueName || venueAddress);
  return (
    <Stack>
      <DetailRow
        tile={<DateTile time={startAt} timeZone={timeZone} />}
        title={formatDate(startAt, timeZone)}
        subtitle={formatTimeRange(event)}
      />
      {(hasVenue || !!chip) && (
        <Row gap="sm" canWrap>
          {hasVenue && <VenueRow {...event} />}
          {chip}
        </Row>
      )}
      {description !== '' && <Description text={description} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  venue: {flexGrow: 1, flexShrink: 1},
  lines: {alignSelf: 'stretch'},
  title: {flexShrink: 1},
});
