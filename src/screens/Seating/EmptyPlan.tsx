import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {createThemedStyles, EmptyState} from '../../components';
import {TOOLBAR_HEIGHT} from './Toolbar';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 800;

/** Covers a plan that has nothing on it. `onAddTables` is absent when the plan is read-only. */
export function EmptyPlan({onAddTables}: {onAddTables?: () => void}) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <EmptyState
        illustration={hasIllustration ? 'seating' : null}
        title="No tables yet"
        message={
          onAddTables &&
          'Add them all at once, or drag a shape up from the bar below.'
        }
        action={
          onAddTables && {label: 'Add tables', icon: Plus, onPress: onAddTables}
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colours, spacing}) => ({
  container: {
    paddingBottom: TOOLBAR_HEIGHT,
    // Keeps the button visible when the content is taller than the plan.
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    backgroundColor: colours.canvas,
  },
}));
