import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {StyleProp, ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type SelectProps = {
  label: string;
  value: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
};

/** The box of a `SelectField` alone, for several boxes under one `Field`. `label` is not displayed. */
export function SelectBox({
  label,
  value,
  onPress,
  icon = ChevronDown,
  isDisabled,
  isInvalid,
  style,
}: SelectProps & {isInvalid: boolean; style?: StyleProp<ViewStyle>}) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        fieldStyles.box,
        styles.box,
        isInvalid && fieldStyles.invalid,
        style,
      ]}>
      <Text style={styles.value}>{value}</Text>
      <Icon icon={icon} colour="textSecondary" />
    </Touchable>
  );
}

/** A field that displays `value` and opens a picker. */
export function SelectField({
  hint,
  error,
  ...selectProps
}: SelectProps & FieldProps) {
  return (
    <Field label={selectProps.label} hint={hint} error={error}>
      <SelectBox {...selectProps} isInvalid={!!error} />
    </Field>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  box: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // With `flexGrow`, Yoga would measure a content-sized box at its parent's full width.
  value: {flexShrink: 1},
}));
