import {MARK_PATH} from '@foyer/domain/brand';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {
  CoverArt,
  createThemedStyles,
  Row,
  Stack,
  Text,
  useTheme,
} from '../../components';

/** The height that the sign-up form needs; the hero takes the rest of the window. */
const FORM_HEIGHT = 520;
const MAX_HERO_HEIGHT = 340;

export function WelcomeHero() {
  const {colours, sizes, spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const minHeight = Math.min(
    useWindowDimensions().height - FORM_HEIGHT,
    MAX_HERO_HEIGHT,
  );
  return (
    <Stack
      gap="xs"
      justify="flex-end"
      style={[styles.hero, {minHeight, paddingTop: insets.top + spacing.xl}]}>
      <CoverArt name="brand" />
      <Row gap="sm">
        <Svg width={sizes.avatar} height={sizes.avatar} viewBox="0 0 24 24">
          <Path d={MARK_PATH} fill={colours.onBrand} />
        </Svg>
        <Text
          role="heading"
          variant="wordmark"
          colour="onBrand"
          allowFontScaling={false}>
          Foyer
        </Text>
      </Row>
      <Text variant="bodyStrong" colour="onBrand" maxFontSizeMultiplier={1.4}>
        {'Every guest invited,\nseated and welcomed.'}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  hero: {
    overflow: 'hidden',
    padding: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
}));
