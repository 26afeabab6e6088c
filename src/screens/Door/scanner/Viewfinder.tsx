import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../components';

const SIZE = 250;
const MIN_SIZE = 110;
const BRACKETS_PATH =
  'M3 54V29A26 26 0 0 1 29 3H54M196 3H221A26 26 0 0 1 247 29V54M247 196V221A26 26 0 0 1 221 247H196M54 247H29A26 26 0 0 1 3 221V196';

/** The brackets shrink to the height that the card leaves. */
export function Viewfinder() {
  const {colours} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}>
        <Path
          d={BRACKETS_PATH}
          fill="none"
          stroke={colours.brand}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    flexBasis: SIZE,
    flexShrink: 1,
    minHeight: MIN_SIZE,
    alignSelf: 'center',
  },
});
