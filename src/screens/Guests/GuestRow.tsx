import {formatPartyName, type Guest} from '@foyer/domain/model';
import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {View} from 'react-native';
import {
  Avatar,
  Chip,
  Icon,
  Text,
  Touchable,
  useIsCompact,
  getMaxLineCount,
} from '../../components';
import {createThemedStyles, type Tone} from '../../theme';

/** The avatar with the row's padding, border and margin. */
export const MIN_GUEST_ROW_HEIGHT = 74;

type Props = {
  guest: Guest;
  subtitle: string | null;
  /** The colour of the guest's category. */
  colour?: string;
  statusLabel?: string;
  statusTone?: Tone;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (guest: Guest) => void;
  onLongPress?: (guest: Guest) => void;
};

/** Memoized: with stable callbacks, a change to one guest renders one row. */
export const GuestRow = memo(function GuestRowContent({
  guest,
  subtitle,
  colour,
  statusLabel,
  statusTone,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const statusChip = !!statusLabel && (
    <Chip label={statusLabel} tone={statusTone} />
  );
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(guest)}
      onLongPress={onLongPress && (() => onLongPress(guest))}
      style={[styles.row, isSelected && styles.selectedRow]}>
      {isSelectable ? (
        <View style={[styles.selector, isSelected && styles.checkedSelector]}>
          {isSelected && <Icon icon={Check} colour="onBrand" />}
        </View>
      ) : (
        <Avatar name={guest.name} colour={colour} />
      )}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatPartyName(guest)}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            colour="textSecondary"
            numberOfLines={getMaxLineCount(subtitle, 2)}>
            {subtitle}
          </Text>
        )}
        {isCompact && statusChip && (
          <View style={styles.stackedStatus}>{statusChip}</View>
        )}
      </View>
      {!isCompact && statusChip}
    </Touchable>
  );
});

const useStyles = createThemedStyles(
  ({colours, radii, shadows, sizes, spacing}) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginBottom: spacing.sm,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colours.border,
      borderRadius: radii.row,
      backgroundColor: colours.surface,
      boxShadow: shadows.card,
    },
    selectedRow: {
      borderColor: colours.brandText,
      backgroundColor: colours.brandTint,
    },
    labels: {flex: 1},
    stackedStatus: {alignItems: 'flex-start', marginTop: spacing.xs},
    selector: {
      width: sizes.avatar,
      height: sizes.avatar,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colours.inputBorder,
      borderRadius: radii.full,
    },
    checkedSelector: {
      borderColor: colours.brand,
      backgroundColor: colours.brand,
    },
  }),
);
