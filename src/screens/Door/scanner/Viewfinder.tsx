import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../components';

const SIZE = 250;
const MIN_VISIBLE_SIZE = 72;
const BRACKETS_PATH =
  'M3 54V29A26 26 0 0 1 29 3H54M196 3H221A26 26 0 0 1 247 29V54M247 196V221A26 26 0 0 1 221 247H196M54 247H29A26 26 0 0 1 3 221V196';

/** The brackets shrink to the available height, and are hidden below `MIN_VISIBLE_SIZE`. */
export function Viewfinder() {
  const {colours} = useTheme();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <View
      aria-hidden
      onLayout={({nativeEvent: {layout}}) =>
        setIsVisible(layout.height >= MIN_VISIBLE_SIZE)
      }
      style={styles.frame}>
      {isVisible && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: SIZE, flexBasis: SIZE, flexShrink: 1, alignSelf: 'center'},
});
