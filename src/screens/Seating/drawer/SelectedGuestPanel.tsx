import {
  formatPartyName,
  formatSeatLocation,
  type Guest,
} from '@foyer/domain/model';
import X from 'lucide-react-native/icons/x';
import {ScrollView} from 'react-native';
import {
  Avatar,
  ButtonRow,
  createThemedStyles,
  IconButton,
  ListRow,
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
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.panel}>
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
          <ButtonRow
            buttons={[
              {
                label: 'Choose a table',
                variant: 'tinted',
                size: 'small',
                onPress: () => designer.setOpenSheet({type: 'tableList'}),
              },
              !!seat && {
                label: 'Unseat',
                variant: 'neutral',
                size: 'small',
                onPress: () => designer.unseatGuests([guest.id]),
              },
            ]}
          />
        </>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  panel: {gap: spacing.sm, paddingVertical: spacing.md},
}));
