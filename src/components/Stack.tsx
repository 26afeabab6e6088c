import {View, type ViewProps, type ViewStyle} from 'react-native';
import {useTheme, type Theme} from '../theme';

type Props = ViewProps & {
  gap?: keyof Theme['spacing'] | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent (`flex: 1`). */
  isFlexible?: boolean;
};

/** Lays `children` out in a column. */
export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: Props) {
  const {spacing} = useTheme();
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  const layout: ViewStyle = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

/** Lays `children` out in a row, centred vertically by default. */
export function Row({
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: Props & {canWrap?: boolean}) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
  };
  return <Stack {...stackProps} align={align} style={[layout, style]} />;
}
