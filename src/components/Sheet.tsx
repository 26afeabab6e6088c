import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {
  createThemedStyles,
  durationsMs,
  ThemeProvider,
  useTheme,
} from '../theme';
import {Backdrop} from './Backdrop';
import {IconButton} from './IconButton';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {Overlay} from './OverlayHost';
import {Row, Stack} from './Stack';
import {Text} from './Text';

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_DISMISS_DISTANCE = 80;

type PanelProps = {
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** `false` gives the sheet its full height, for a child that is a list. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** A bottom sheet. `children` are mounted only while `isVisible`. Sheets can be stacked. */
export function Sheet({
  isVisible,
  ...panelProps
}: PanelProps & {isVisible: boolean}) {
  const {scheme} = useTheme();
  return isVisible ? (
    <Overlay>
      <ThemeProvider scheme={scheme}>
        <SheetPanel {...panelProps} />
      </ThemeProvider>
    </Overlay>
  ) : null;
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: PanelProps) {
  const {spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      dragOffset.set(withTiming(0));
      if (event.translationY > DRAG_DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });
  const heightStyle = isScrollable ? styles.fitted : styles.fullHeight;

  return (
    <KeyboardAvoidingArea
      style={[styles.container, {paddingTop: insets.top + spacing.sm}]}>
      <Backdrop onDismiss={onClose} />
      <Animated.View
        entering={SlideInDown.duration(durationsMs.medium)}
        exiting={SlideOutDown.duration(durationsMs.short)}
        style={[styles.frame, heightStyle]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            heightStyle,
            {paddingBottom: insets.bottom},
            dragStyle,
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grabber} />
              <Row>
                <Stack gap="none" isFlexible>
                  <Text role="heading" variant="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text
                      variant="small"
                      colour="textSecondary"
                      maxFontSizeMultiplier={1.4}>
                      {subtitle}
                    </Text>
                  )}
                </Stack>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          )}
          {!!footer && (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          )}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  container: {flex: 1, justifyContent: 'flex-end'},
  frame: {width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center'},
  fitted: {flexShrink: 1},
  fullHeight: {flex: 1},
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.surface,
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  grabber: {
    alignSelf: 'center',
    width: sizes.avatar,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colours.canvasLine,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
