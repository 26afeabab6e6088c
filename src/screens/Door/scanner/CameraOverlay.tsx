import {View} from 'react-native';
import {createThemedStyles, Stack, Text} from '../../../components';
import {Viewfinder} from './Viewfinder';

/** The margin above the brackets collapses before they shrink, so on a tall phone a card does not move them. */
const MAX_TOP_MARGIN = 40;

export function CameraOverlay({hasHint}: {hasHint: boolean}) {
  const styles = useStyles();
  return (
    <Stack gap="none" align="center" isFlexible style={styles.overlay}>
      <View style={styles.topMargin} />
      <Viewfinder />
      {hasHint && (
        <View style={styles.hint}>
          <Text variant="label" colour="onDark" align="center">
            Point at a guest’s ticket
          </Text>
        </View>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  overlay: {paddingVertical: spacing.md, paddingHorizontal: spacing.gutter},
  topMargin: {flexGrow: 1, maxHeight: MAX_TOP_MARGIN},
  hint: {
    marginTop: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colours.scrim,
  },
}));
