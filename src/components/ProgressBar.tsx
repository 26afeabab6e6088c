import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';

type Props = {
  /** From 0 to 1; values outside the range are clamped. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
  /** A colour value; defaults to the brand fill. */
  colour?: string | null;
};

export function ProgressBar({progress, label, colour}: Props) {
  const {colours} = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: colour ?? colours.brand},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  track: {
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colours.surfaceMuted,
  },
  fill: {height: '100%', borderRadius: radii.full},
}));
