import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, useTheme, type ColourName} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

/** A small button shares its row with other content. */
const MAX_SMALL_FONT_SCALE = 1.5;

const LABEL_COLOURS = {
  primary: 'onBrand',
  secondary: 'brandText',
  tinted: 'brandText',
  neutral: 'text',
  text: 'brandText',
  danger: 'onDark',
  dangerText: 'dangerText',
} as const satisfies Record<string, ColourName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOURS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const {colours, sizes} = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const colour = LABEL_COLOURS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}>
      {isLoading && <ActivityIndicator aria-hidden color={colours[colour]} />}
      {!isLoading && !isLargeText && icon && (
        <Icon
          icon={icon}
          colour={colour}
          size={isSmall ? sizes.iconSmall : sizes.icon}
        />
      )}
      <Text
        variant={isSmall ? 'label' : 'bodyStrong'}
        colour={colour}
        align="center"
        maxFontSizeMultiplier={isSmall ? MAX_SMALL_FONT_SCALE : 2}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.full,
    paddingHorizontal: spacing.lg,
  },
  primary: {backgroundColor: colours.brand},
  secondary: {borderWidth: 1, borderColor: colours.brandText},
  tinted: {backgroundColor: colours.brandTint},
  neutral: {backgroundColor: colours.surfaceMuted},
  text: {paddingHorizontal: spacing.xs},
  danger: {backgroundColor: colours.refused},
  dangerText: {paddingHorizontal: spacing.xs},
  label: {flexShrink: 1},
}));
