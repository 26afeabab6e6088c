import {Text as NativeText, type TextProps} from 'react-native';
import {useTheme, type ColourName, type TextVariant} from '../theme';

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
  const {typography, colours} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        {color: colours[colour], textAlign: align},
        isTabular && {fontVariant: ['tabular-nums']},
        style,
      ]}
    />
  );
}
