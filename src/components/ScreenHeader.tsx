import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useTheme} from '../theme';
import {IconButton} from './IconButton';
import {Row, Stack} from './Stack';
import {Text} from './Text';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** Replaces the back button's default of going back one screen. */
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
  isTransparent,
  hasDivider,
}: ScreenHeaderProps & {isTransparent: boolean; hasDivider: boolean}) {
  const {sizes} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {key} = useRoute();
  // canGoBack() describes the top of the stack, and is stale while a sign-out replaces the stack.
  const isRootScreen = useNavigationState(
    state => state.routes[0]?.key === key,
  );
  const hasBackButton = !isRootScreen || onBack !== undefined;
  return (
    <View
      style={[
        styles.header,
        !isTransparent && styles.opaque,
        hasDivider && styles.divided,
        {paddingTop: insets.top},
      ]}>
      {(hasBackButton || title !== undefined) && (
        <Row gap="sm" style={styles.bar}>
          <View style={{minWidth: sizes.touchTarget}}>
            {hasBackButton && (
              <IconButton
                icon={ChevronLeft}
                label="Back"
                onPress={onBack ?? navigation.goBack}
              />
            )}
          </View>
          <Stack gap="none" isFlexible>
            {!isTransparent && !!title && (
              <Text
                role="heading"
                variant="subheading"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            )}
            {!isTransparent && !!subtitle && (
              <Text
                variant="caption"
                colour="textSecondary"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </Stack>
          <Row
            gap="sm"
            justify="flex-end"
            style={{minWidth: sizes.touchTarget}}>
            {actions}
          </Row>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colours, sizes, spacing}) => ({
  header: {pointerEvents: 'box-none'},
  opaque: {backgroundColor: colours.background},
  divided: {boxShadow: `0 1px 0 ${colours.border}`},
  bar: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
}));
