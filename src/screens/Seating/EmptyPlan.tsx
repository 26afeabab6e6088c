import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, EmptyState} from '../../components';
import {TOOLBAR_HEIGHT} from './Toolbar';

/** Covers a plan that has nothing on it. `onAddTables` is absent when the plan is read-only. */
export function EmptyPlan({onAddTables}: {onAddTables?: () => void}) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <EmptyState
        illustration="seating"
        title="No tables yet"
        message={onAddTables && 'Drag one up from below, or add many at once.'}
        action={
          onAddTables && {label: 'Add tables', icon: Plus, onPress: onAddTables}
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colours, spacing}) => ({
  container: {
    bottom: TOOLBAR_HEIGHT,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    backgroundColor: colours.canvas,
  },
}));
