import type {PublicEvent} from '@foyer/domain/guestView';
import {formatDate, formatTimeRange} from '@foyer/domain/time';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  DateTile,
  Icon,
  Row,
  Stack,
  Text,
  Tile,
  Touchable,
  useToast,
} from '../../../components';
import {useDevice} from '../../../services';
import {Description} from './Description';

function DetailRow({
  tile,
  title,
  subtitle,
}: {
  tile: ReactNode;
  title: string;
  subtitle: string;
}) {
  return (
    <Row>
      {tile}
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" colour="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

type Props = {
  event: PublicEvent;
  /** Shown at the end of the venue's row. */
  chip?: ReactNode;
};

/** The date, the venue and the description. */
export function EventDetails({event, chip}: Props) {
  const {links} = useDevice();
  const toast = useToast();
  const {startAt, timeZone, venueName, venueAddress, description} = event;
  const mapQuery = venueAddress ?? venueName;
  const openMaps = () =>
    links
      .openMaps(mapQuery)
      .catch(() => toast.showError('No maps app is installed.'));

  return (
    <Stack>
      <DetailRow
        tile={<DateTile time={startAt} timeZone={timeZone} />}
        title={formatDate(startAt, timeZone)}
        subtitle={formatTimeRange(event)}
      />
      {(mapQuery !== '' || !!chip) && (
        <Row gap="sm" canWrap>
          {mapQuery !== '' && (
            <Touchable role="link" onPress={openMaps} style={styles.venue}>
              <DetailRow
                tile={
                  <Tile>
                    <Icon icon={MapPin} colour="brandText" />
                  </Tile>
                }
                title={venueName || mapQuery}
                subtitle={
                  venueName && venueAddress
                    ? `${venueAddress}\nOpen in maps`
                    : 'Open in maps'
                }
              />
            </Touchable>
          )}
          {chip}
        </Row>
      )}
      {description !== '' && <Description text={description} />}
    </Stack>
  );
}

const styles = StyleSheet.create({venue: {flexGrow: 1, flexBasis: 200}});
