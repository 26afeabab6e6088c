import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';
import {createThemedStyles, type ColourName} from '../theme';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLOURS = {
  outline: 'text',
  plain: 'textSecondary',
  primary: 'onBrand',
  onBrand: 'onBrand',
  onDark: 'onDark',
} as const satisfies Record<string, ColourName>;

type Props = {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOURS;
  badgeCount?: number;
  isDisabled?: boolean;
};

export const IconButton = memo(function IconButtonContent({
  icon,
  label,
  onPress,
  variant = 'outline',
  badgeCount = 0,
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon icon={icon} colour={ICON_COLOURS[variant]} />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.border,
  },
  plain: {},
  primary: {backgroundColor: colours.brand},
  onBrand: {backgroundColor: colours.onBrandSurface},
  onDark: {backgroundColor: colours.onDarkSurface},
  badge: {position: 'absolute', top: -spacing.xs, right: -spacing.xs},
}));
