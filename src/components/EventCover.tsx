import {isLongTitle} from '@foyer/domain/guestView';
import {buildBannerUrl} from '@foyer/domain/links';
import type {Event} from '@foyer/domain/model';
import type {ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackend} from '../services';
import {createThemedStyles, useTheme} from '../theme';
import {CoverArt, CoverScrim} from './CoverArt';
import {useIsLargeText} from './useIsLargeText';

const HERO_HEIGHT = 210;

type Props = {
  event: Pick<Event, 'occasionType' | 'bannerKey'> & {title?: string};
  /** A picked image to show instead of the stored banner. */
  previewUri?: string;
  minHeight?: number;
  /** Extends under the status bar and header, for `Screen`'s `hero`. */
  isHero?: boolean;
  /** Laid out at the bottom, over a scrim. Use the `onDark` text colour. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The banner over the occasion's generated cover, which shows while the banner loads or if it fails. */
export function EventCover({
  event,
  previewUri,
  minHeight = 176,
  isHero,
  children,
  style,
}: Props) {
  const {sizes, spacing} = useTheme();
  const {width} = useWindowDimensions();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {publicBaseUrl} = useBackend();
  const bannerUri = previewUri ?? buildBannerUrl(publicBaseUrl, event);
  const isLargeText = useIsLargeText();
  // Tall text reaches the light top of a generated cover.
  const needsDarkTop =
    bannerUri !== null || isLargeText || isLongTitle(event.title ?? '');
  const heroStyle = [
    styles.hero,
    {
      minHeight: insets.top + HERO_HEIGHT,
      paddingTop: insets.top + sizes.header + spacing.sm,
      // Aligns the title with the content column on a tablet.
      paddingHorizontal:
        spacing.gutter + Math.max(0, width - sizes.maxContentWidth) / 2,
    },
  ];
  return (
    <View style={[styles.cover, isHero ? heroStyle : {minHeight}, style]}>
      <CoverArt name={event.occasionType} />
      {bannerUri !== null && (
        <Image
          accessible
          role="img"
          aria-label="Event banner"
          source={{uri: bannerUri}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!!children && <CoverScrim topOpacity={needsDarkTop ? 0.3 : 0.08} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  cover: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  hero: {
    padding: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
}));
