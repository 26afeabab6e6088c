import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../../components';

/** The surface below the plan. */
export function BottomPanel({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, style]}>
      <View style={[styles.panel, {paddingBottom: bottom}]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colours, radii, shadows, sizes, spacing}) => ({
    backdrop: {maxHeight: '65%', backgroundColor: colours.canvas},
    panel: {
      flexGrow: 1,
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.gutter,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colours.surface,
      boxShadow: shadows.floating,
    },
  }),
);
