import {Text as NativeText, type TextProps} from 'react-native';
import {createThemedStyles, type ColourName, type TextVariant} from '../theme';

const MAX_FONT_SCALE = 2;
/** Headings grow less than body text, as the system's own do. */
const MAX_SCALED_FONT_SIZE = 36;

function getMaxFontScale(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / fontSize));
}

type Props = TextProps & {
  variant?: TextVariant;
  colour?: ColourName;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, so that a changing count does not shift. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: Props) {
  const variantStyle = useVariantStyles()[variant];
  const colourStyle = useColourStyles()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      {...textProps}
      style={[
        variantStyle,
        colourStyle,
        align && {textAlign: align},
        isTabular && {fontVariant: ['tabular-nums']},
        style,
      ]}
    />
  );
}

const useVariantStyles = createThemedStyles(({typography}) => typography);

const useColourStyles = createThemedStyles(({colours}) =>
  Object.fromEntries(
    Object.entries(colours).map(([name, color]) => [name, {color}]),
  ),
);
