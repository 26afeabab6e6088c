import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button, createThemedStyles} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {listOpenConflicts, type DoorData} from '../doorData';

/** Renders nothing while the event has no open conflict. */
export function ConflictsButton({data: {event, roster}}: {data: DoorData}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const conflictCount = listOpenConflicts(roster).length;
  return (
    conflictCount > 0 && (
      <Button
        label={`${conflictCount} to review`}
        icon={TriangleAlert}
        size="small"
        style={styles.button}
        onPress={() =>
          navigation.navigate('CheckInConflicts', {eventId: event.id})
        }
      />
    )
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  button: {alignSelf: 'center', marginVertical: spacing.sm},
}));
