import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useCallback} from 'react';
import {TextInput, View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {useFieldStyles} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {useIsLargeText} from './useIsLargeText';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  /** Replaced by "Search" at text sizes that would clip it. */
  placeholder: string;
  /** Read by screen readers; defaults to "Search". */
  label?: string;
  autoFocus?: boolean;
};

export function SearchBar({
  label = 'Search',
  placeholder,
  ...inputProps
}: Props) {
  const {colours, scheme} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {onChangeText} = inputProps;
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
  return (
    <View style={[fieldStyles.box, styles.bar]}>
      <Icon icon={Search} colour="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholder={isLargeText ? 'Search' : placeholder}
        placeholderTextColor={colours.textSecondary}
        style={fieldStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          variant="plain"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  bar: {
    paddingLeft: spacing.lg,
    borderColor: colours.border,
    borderRadius: radii.searchBar,
    boxShadow: shadows.card,
  },
}));
