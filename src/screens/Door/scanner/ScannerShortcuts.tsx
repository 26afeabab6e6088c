import {getOpenConflicts} from '@foyer/domain/checkIn';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Button, createThemedStyles, IconButton, Row} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import type {DoorData} from '../guestDetails';

/** Floats in the bottom corners of the camera image. */
export function ScannerShortcuts({
  data: {event, roster},
  onOpenRecentScans,
}: {
  data: DoorData;
  onOpenRecentScans: () => void;
}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const conflictCount = getOpenConflicts(
    roster.checkInConflicts,
    roster.guestsById,
  ).length;
  return (
    <Row style={styles.row}>
      {conflictCount > 0 && (
        <Button
          label={`${conflictCount} to review`}
          icon={TriangleAlert}
          size="small"
          onPress={() =>
            navigation.navigate('CheckInConflicts', {eventId: event.id})
          }
        />
      )}
      <View style={styles.recentScans}>
        <IconButton
          icon={History}
          label="Recent scans"
          onPress={onOpenRecentScans}
        />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  row: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  recentScans: {marginLeft: 'auto'},
}));
