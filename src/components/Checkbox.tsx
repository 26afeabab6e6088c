import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {Icon} from './Icon';
import {LabelBlock, type LabelBlockProps} from './LabelBlock';
import {Touchable} from './Touchable';

type Props = LabelBlockProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  /** `radio` draws a round control, for one choice out of several. */
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
};

export function Checkbox({
  label,
  description,
  value,
  onChange,
  role = 'checkbox',
  isDisabled,
}: Props) {
  const {sizes} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(role === 'radio' || !value)}
      style={[styles.row, isDisabled && styles.disabledRow]}>
      <View
        style={[
          styles.control,
          styles[role],
          value && styles.checked,
          isDisabled && styles.disabledControl,
        ]}>
        {value && <Icon icon={Check} colour="onBrand" size={sizes.iconSmall} />}
      </View>
      <LabelBlock label={label} description={description} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({colours, opacities, radii, sizes, spacing}) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
    },
    // A read-only choice must stay readable, so only its control is dimmed.
    disabledRow: {opacity: 1},
    disabledControl: {opacity: opacities.disabled},
    control: {
      width: sizes.iconLarge,
      height: sizes.iconLarge,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colours.inputBorder,
    },
    checkbox: {borderRadius: radii.chip},
    radio: {borderRadius: radii.full},
    checked: {backgroundColor: colours.brand, borderColor: colours.brand},
  }),
);
