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
        message={
          onAddTables && 'Drag a table onto the floor, or add many at once.'
        }
        action={
          onAddTables && {label: 'Add tables', icon: Plus, onPress: onAddTables}
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) => ({
  container: {
    bottom: TOOLBAR_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
}));
