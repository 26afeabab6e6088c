import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useCallback} from 'react';
import {TextInput, View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {useFieldStyles} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Read by screen readers; defaults to "Search". */
  label?: string;
  autoFocus?: boolean;
};

export function SearchBar({label = 'Search', ...inputProps}: Props) {
  const {colours, scheme} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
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
