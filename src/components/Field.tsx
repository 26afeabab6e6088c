import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {createThemedStyles, useTheme} from '../theme';
import {Icon} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';

export type FieldProps = {label: string; hint?: string; error?: string | null};

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}) {
  const {sizes} = useTheme();
  const styles = useFieldStyles();
  return (
    <Stack gap="xs">
      <Text variant="label" colour="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs">
          <Icon icon={CircleAlert} colour="dangerText" size={sizes.iconSmall} />
          <Text
            role="alert"
            aria-live="polite"
            variant="small"
            colour="dangerText"
            style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text variant="small" colour="textSecondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export const useFieldStyles = createThemedStyles(
  ({colours, radii, sizes, spacing, typography}) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.input,
      borderWidth: 1,
      borderColor: colours.inputBorder,
      borderRadius: radii.input,
      backgroundColor: colours.surface,
    },
    focused: {
      borderColor: colours.brandText,
      boxShadow: `0 0 0 1px ${colours.brandText}`,
    },
    invalid: {
      borderColor: colours.dangerText,
      boxShadow: `0 0 0 1px ${colours.dangerText}`,
    },
    readOnly: {
      backgroundColor: colours.surfaceMuted,
      borderColor: colours.border,
    },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.md,
      // A line height shifts the text of a single-line input on iOS.
      fontSize: typography.body.fontSize,
      color: colours.text,
      // The enclosing box shows focus.
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    message: {flexShrink: 1},
  }),
);
