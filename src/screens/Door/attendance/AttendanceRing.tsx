import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text, useIsCompact, useTheme} from '../../../components';

const SIZE = 122;
const COMPACT_SIZE = 88;

const STROKE_WIDTH = 13;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function AttendanceRing({percentage}: {percentage: number}) {
  const {colours, scheme} = useTheme();
  const isCompact = useIsCompact();
  const size = isCompact ? COMPACT_SIZE : SIZE;
  const circleProps = {
    cx: CENTRE,
    cy: CENTRE,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Attendance"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.ring, {width: size, height: size}]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...circleProps} stroke={colours.surfaceMuted} />
          {percentage > 0 && (
            <Circle
              {...circleProps}
              stroke={
                scheme === 'dark' ? colours.successText : colours.accepted
              }
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE * percentage) / 100,
                CIRCUMFERENCE,
              ]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={isCompact ? 'heading' : 'display'}
        isTabular
        maxFontSizeMultiplier={1.1}>{`${percentage}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  startAtTop: {transform: [{rotate: '-90deg'}]},
});
