import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useTheme} from '../theme';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {ScreenFooter} from './ScreenFooter';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

const HERO_COLLAPSE_OFFSET = 32;

type Props = ScreenHeaderProps & {
  /** Replaces the standard header and applies the top inset itself; `null` for none. */
  header?: ReactNode;
  /** Full-bleed artwork that scrolls with the content, under a header that turns opaque on scroll. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll`: a padded, scrolling column. `fixed`: the same without scrolling,
   * for a child that is a list. `bleed`: no padding and no width cap.
   */
  layout?: 'scroll' | 'fixed' | 'bleed';
  /** The status bar's text over `header` or `hero`. Defaults to light over a hero, otherwise to the theme. */
  statusBarStyle?: 'light-content' | 'dark-content';
  children?: ReactNode;
};

export function Screen({
  header,
  hero,
  footer,
  layout = 'scroll',
  statusBarStyle,
  children,
  ...headerProps
}: Props) {
  const {isDark, spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverHero = !!hero && !isScrolled;
  const themeBarStyle = isDark ? 'light-content' : 'dark-content';
  const heroBarStyle = isOverHero
    ? (statusBarStyle ?? 'light-content')
    : themeBarStyle;
  const barStyle = hero ? heroBarStyle : (statusBarStyle ?? themeBarStyle);
  const bottomInset = footer ? 0 : insets.bottom;

  // React Native's StatusBar uses an API that has no effect from iOS 27.
  useLayoutEffect(() => {
    navigation.setOptions({
      statusBarStyle: barStyle === 'light-content' ? 'light' : 'dark',
    });
  }, [navigation, barStyle]);

  return (
    <KeyboardAvoidingArea
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View style={[styles.header, !!hero && styles.floatingHeader]}>
        {header === undefined ? (
          <ScreenHeader
            {...headerProps}
            isTransparent={isOverHero}
            hasDivider={isScrolled && layout === 'scroll'}
          />
        ) : (
          header
        )}
      </View>
      {layout === 'scroll' && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={event =>
            setIsScrolled(
              event.nativeEvent.contentOffset.y > HERO_COLLAPSE_OFFSET,
            )
          }
          contentContainerStyle={styles.scrollContent}>
          {hero}
          <View
            style={[
              styles.column,
              styles.scrollContent,
              {
                paddingTop: hero ? spacing.lg : spacing.xs,
                paddingBottom: bottomInset + spacing.xl,
              },
            ]}>
            {children}
          </View>
        </ScrollView>
      )}
      {layout === 'fixed' && (
        <View
          style={[styles.column, styles.fixed, {paddingBottom: bottomInset}]}>
          {children}
        </View>
      )}
      {layout === 'bleed' && <View style={styles.bleed}>{children}</View>}
      {!!footer && (
        <ScreenFooter>
          <View style={[styles.column, styles.footerColumn]}>{footer}</View>
        </ScreenFooter>
      )}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({colours, sizes, spacing}) => ({
  screen: {flex: 1, backgroundColor: colours.background},
  header: {zIndex: 1},
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  scrollContent: {flexGrow: 1},
  fixed: {flex: 1, paddingTop: spacing.xs},
  bleed: {flex: 1},
  footerColumn: {gap: spacing.sm},
}));
