import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useTheme} from '../theme';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {useIsCompact} from './useIsCompact';

type Props = {
  greeting: string;
  title: string;
  /** `IconButton`s of the `onBrand` variant. */
  actions: ReactNode;
};

/** The orange header of a home screen. Pass it to `Screen` with `statusBarStyle="dark-content"`. */
export function HomeHeader({greeting, title, actions}: Props) {
  const {spacing} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <Row
      gap="sm"
      style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
      <Stack gap="none" isFlexible>
        {!isCompact && (
          <Text
            variant="small"
            colour="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {greeting}
          </Text>
        )}
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'display'}
          colour="onBrand"
          maxFontSizeMultiplier={isCompact ? 1.4 : 1.2}>
          {title}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  header: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colours.brand,
  },
}));
