import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A `Pressable` with the button role and the app's pressed and disabled feedback. */
export function Touchable({style, ...pressableProps}: Props) {
  const {opacities} = useTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        pressed && {opacity: opacities.pressed},
        pressableProps.disabled &&
          !pressableProps['aria-busy'] && {opacity: opacities.disabled},
        style,
      ]}
    />
  );
}
