import {View} from 'react-native';
import {createThemedStyles, getCategoryTone, useTheme} from '../theme';
import {Text} from './Text';

/** The first code points of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

type Props = {
  name: string;
  /** A category colour; neutral when absent. */
  colour?: string | null;
  size?: number;
};

export function Avatar({name, colour, size}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const diameter = size ?? theme.sizes.avatar;
  const {text, tint} = colour
    ? getCategoryTone(theme, colour)
    : theme.tones.neutral;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: diameter, height: diameter, backgroundColor: tint},
      ]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{
          color: text,
          fontSize: diameter * 0.36,
          lineHeight: diameter / 2,
        }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({radii}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
