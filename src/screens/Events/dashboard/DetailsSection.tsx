import {formatCount, type Event} from '@foyer/domain/model';
import {formatDate, formatTimeRange} from '@foyer/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import {Card, ListRow, Section, useToast} from '../../../components';
import {useDevice} from '../../../services';
import {formatPlacesTaken} from '../formatPlacesTaken';

export function DetailsSection({
  event,
  headcount,
}: {
  event: Event;
  headcount: number | undefined;
}) {
  const {links} = useDevice();
  const toast = useToast();
  const {venueName, venueAddress, capacity} = event;
  const mapsQuery = venueAddress ?? venueName;
  return (
    <Section title="Details">
      <Card>
        <ListRow
          variant="plain"
          icon={Calendar}
          title={formatDate(event.startAt, event.timeZone)}
          subtitle={formatTimeRange(event)}
        />
        {mapsQuery !== '' && (
          <ListRow
            variant="plain"
            icon={MapPin}
            title={venueName || 'Venue'}
            subtitle={venueAddress ?? 'Open in maps'}
            onPress={() => links.openMaps(mapsQuery).catch(toast.showError)}
          />
        )}
        {capacity !== null && (
          <ListRow
            variant="plain"
            icon={Users}
            title={
              headcount === undefined
                ? formatCount(capacity, 'place')
                : formatPlacesTaken(headcount, capacity)
            }
          />
        )}
      </Card>
    </Section>
  );
}
