import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  createThemedStyles,
  Row,
  Stack,
  useTheme,
} from '../../../components';

type Props = {
  onOpenSheet: (type: 'search' | 'walkIn') => void;
  /** The scan card, if there is one. */
  children: ReactNode;
};

export function ScannerDock({onOpenSheet, children}: Props) {
  const {spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Stack style={[styles.dock, {paddingBottom: insets.bottom + spacing.md}]}>
      {!!children && (
        <ScrollView alwaysBounceVertical={false} style={styles.card}>
          {children}
        </ScrollView>
      )}
      <Row align="stretch">
        <Button
          label="Find by name"
          icon={Search}
          variant="neutral"
          onPress={() => onOpenSheet('search')}
          style={styles.button}
        />
        <Button
          label="Walk-in"
          icon={UserPlus}
          variant="neutral"
          onPress={() => onOpenSheet('walkIn')}
          style={styles.button}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  dock: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.md,
    borderTopLeftRadius: radii.sheet + spacing.sm,
    borderTopRightRadius: radii.sheet + spacing.sm,
    backgroundColor: colours.background,
  },
  card: {flexGrow: 0},
  button: {flexGrow: 1, flexShrink: 1},
}));
