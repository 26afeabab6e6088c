import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {createThemedStyles, Row, Stack, useTheme} from '../../../components';

const NOTCH_SIZE = 24;

/** The parent clips half of each notch. */
export function Perforation() {
  const {colours} = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Stack isFlexible>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            x2="100%"
            y1={1}
            y2={1}
            stroke={colours.canvasLine}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </Stack>
      <View style={styles.notch} />
    </Row>
  );
}

const useStyles = createThemedStyles(({colours, isDark, radii}) => ({
  perforation: {marginHorizontal: -NOTCH_SIZE / 2},
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: isDark ? colours.background : colours.surfaceMuted,
  },
}));
