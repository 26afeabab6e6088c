import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {createThemedStyles} from '../theme';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = FieldProps & {
  value: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
};

/** A field that displays `value` and opens a picker. */
export function SelectField({
  value,
  onPress,
  icon = ChevronDown,
  isDisabled,
  ...fieldProps
}: Props) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          styles.box,
          !!fieldProps.error && fieldStyles.invalid,
        ]}>
        <Text style={styles.value}>{value}</Text>
        <Icon icon={icon} colour="textSecondary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  box: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: {flex: 1},
}));
