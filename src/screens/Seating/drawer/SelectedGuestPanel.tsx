import {
  formatPartyName,
  formatSeatLocation,
  type Guest,
} from '@foyer/domain/model';
import X from 'lucide-react-native/icons/x';
import {
  Avatar,
  Button,
  createThemedStyles,
  IconButton,
  ListRow,
  Row,
  Stack,
  Text,
} from '../../../components';
import type {Designer} from '../useDesigner';

/** The second step of tap-to-seat. Its buttons are the path for screen readers. */
export function SelectedGuestPanel({
  guest,
  designer,
}: {
  guest: Guest;
  designer: Designer;
}) {
  const styles = useStyles();
  const {seating, isEditable} = designer;
  const seat = seating.seatsByGuestId.get(guest.id);
  return (
    <Stack gap="sm" style={styles.panel}>
      <ListRow
        variant="plain"
        leading={
          <Avatar name={guest.name} colour={seating.getGuestColour(guest)} />
        }
        title={formatPartyName(guest)}
        subtitle={seat ? formatSeatLocation(seat) : 'No seat yet'}
        actions={
          <IconButton
            icon={X}
            label="Deselect guest"
            onPress={designer.clearSelection}
          />
        }
      />
      {isEditable && (
        <>
          <Text variant="label" colour="brandText" aria-live="polite">
            {seat
              ? 'Tap a seat to move, or a guest to swap.'
              : 'Tap a seat on the plan.'}
          </Text>
          <Row gap="sm">
            <Button
              label="Choose a table"
              variant="tinted"
              size="small"
              style={styles.button}
              onPress={() => designer.setOpenSheet({type: 'tableList'})}
            />
            {seat && (
              <Button
                label="Unseat"
                variant="neutral"
                size="small"
                style={styles.button}
                onPress={() => designer.unseatGuests([guest.id])}
              />
            )}
          </Row>
        </>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  panel: {paddingVertical: spacing.md},
  button: {flexGrow: 1},
}));
