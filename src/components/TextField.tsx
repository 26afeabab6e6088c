import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../theme';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {IconButton} from './IconButton';

/** The keyboard and autofill hints of each kind of value. */
const INPUT_PRESETS = {
  text: {},
  name: {autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false},
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  number: {inputMode: 'numeric'},
  password: {
    autoCapitalize: 'none',
    autoComplete: 'current-password',
    autoCorrect: false,
  },
} as const satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    kind?: keyof typeof INPUT_PRESETS;
    /** An `IconButton` at the end of the box. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  kind = 'text',
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colours, scheme} = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.readOnly,
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colours.textSecondary}
          // With its own scrolling, a multiline input stays under the keyboard on iOS.
          scrollEnabled={!inputProps.multiline}
          secureTextEntry={kind === 'password' && !isRevealed}
          {...INPUT_PRESETS[kind]}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
        />
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 104, textAlignVertical: 'top'},
});
