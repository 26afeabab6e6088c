import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  createThemedStyles,
  Icon,
  Row,
  Stack,
  Touchable,
  useIsCompact,
  useIsLargeText,
  useTheme,
} from '../../../components';

type Props = {
  onOpenSheet: (type: 'search' | 'walkIn' | 'recent') => void;
  /** The scan card, if there is one. */
  children: ReactNode;
};

export function ScannerDock({onOpenSheet, children}: Props) {
  const {spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  return (
    <Stack style={[styles.dock, {paddingBottom: insets.bottom + spacing.md}]}>
      {!!children && (
        <ScrollView alwaysBounceVertical={false} style={styles.card}>
          {children}
        </ScrollView>
      )}
      <Row gap="sm" align="stretch">
        <Button
          label={isLargeText ? 'Find' : 'Find by name'}
          accessibilityLabel="Find by name"
          icon={isCompact ? undefined : Search}
          variant="neutral"
          onPress={() => onOpenSheet('search')}
          style={styles.searchButton}
        />
        <Button
          label="Walk-in"
          icon={isCompact ? undefined : UserPlus}
          variant="neutral"
          onPress={() => onOpenSheet('walkIn')}
          style={styles.walkInButton}
        />
        <Touchable
          aria-label="Recent scans"
          onPress={() => onOpenSheet('recent')}
          style={styles.recentScansButton}>
          <Icon icon={History} />
        </Touchable>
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
  searchButton: {flexGrow: 1, flexShrink: 1},
  walkInButton: {flexGrow: 1},
  recentScansButton: {
    width: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colours.surfaceMuted,
  },
}));
