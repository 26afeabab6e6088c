import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';
import {useTheme, type ColourName} from '../theme';

type Props = {icon: LucideIcon; colour?: ColourName; size?: number};

/** A decorative icon: screen readers skip it. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  colour = 'text',
  size,
}: Props) {
  const {colours, sizes} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colours[colour]} size={size ?? sizes.icon} />
    </View>
  );
});
