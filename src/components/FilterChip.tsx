import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens an `OptionSheet`. */
  hasMenu?: boolean;
  icon?: LucideIcon;
  /** `radio` for one choice out of several chips. */
  role?: 'button' | 'radio';
};

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  hasMenu,
  icon,
  role = 'button',
}: Props) {
  const {sizes} = useTheme();
  const styles = useStyles();
  const colour = isSelected ? 'brandText' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} colour={colour} size={sizes.iconSmall} />}
        <Text
          variant="label"
          colour={colour}
          numberOfLines={hasMenu ? 1 : undefined}
          style={styles.label}>
          {label}
        </Text>
        {hasMenu && (
          <Icon icon={ChevronDown} colour={colour} size={sizes.iconSmall} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.searchBar,
    backgroundColor: colours.surface,
  },
  selectedChip: {
    borderColor: colours.brandText,
    backgroundColor: colours.brandTint,
  },
  label: {flexShrink: 1},
}));
