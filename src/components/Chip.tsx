import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';
import {
  createThemedStyles,
  getCategoryTone,
  useTheme,
  type Tone,
} from '../theme';
import {Text} from './Text';

type Props = {
  label: string;
  tone?: Tone;
  /** A category colour; replaces `tone`. */
  colour?: string | null;
  icon?: LucideIcon;
  hasDot?: boolean;
};

/** A status label. Not pressable: see `FilterChip`. */
export const Chip = memo(function ChipContent({
  label,
  tone = 'neutral',
  colour,
  icon: Glyph,
  hasDot,
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const {text, tint} = colour
    ? getCategoryTone(theme, colour)
    : theme.tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: tint}]}>
      {hasDot && <View style={[styles.dot, {backgroundColor: text}]} />}
      {Glyph && <Glyph color={text} size={theme.typography.label.fontSize} />}
      <Text
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, {color: text}]}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({radii, spacing}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.chip,
  },
  dot: {width: 6, height: 6, borderRadius: radii.full},
  label: {flexShrink: 1},
}));
