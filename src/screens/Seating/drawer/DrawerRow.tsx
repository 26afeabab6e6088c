import {formatPartyName, type Guest} from '@foyer/domain/model';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {
  Avatar,
  createThemedStyles,
  Icon,
  ListRow,
  Row,
} from '../../../components';
import {DragSource} from '../drag/DragSource';
import type {DragController} from '../drag/useDragController';

type Props = {
  guest: Guest;
  subtitle: string;
  colour: string | null;
  isSeated: boolean;
  isDraggable: boolean;
  controller: DragController;
  onPress: (guestId: string) => void;
};

/** The grip drags at once; the rest of the row scrolls the list, and drags after a long press. */
export const DrawerRow = memo(function DrawerRowView({
  guest,
  subtitle,
  colour,
  isSeated,
  isDraggable,
  controller,
  onPress,
}: Props) {
  const styles = useStyles();
  const sourceProps = {
    controller,
    subject: {
      guestId: guest.id,
      partySize: guest.partySize,
      isSeated,
      isFromPlan: false,
    },
  };
  return (
    <Row gap="none">
      <DragSource
        {...sourceProps}
        needsLongPress
        isEnabled={isDraggable}
        testID={`guest-row-${guest.id}`}
        style={styles.guest}>
        {runUnlessDragged => (
          <ListRow
            variant="plain"
            leading={<Avatar name={guest.name} colour={colour} />}
            title={formatPartyName(guest)}
            subtitle={subtitle}
            trailing={null}
            onPress={() => runUnlessDragged(() => onPress(guest.id))}
          />
        )}
      </DragSource>
      {isDraggable && (
        <DragSource
          {...sourceProps}
          testID={`guest-grip-${guest.id}`}
          style={styles.grip}>
          {() => <Icon icon={GripVertical} colour="textSecondary" />}
        </DragSource>
      )}
    </Row>
  );
});

const useStyles = createThemedStyles(({sizes}) => ({
  guest: {flex: 1},
  grip: {
    width: sizes.touchTarget,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
