import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {createThemedStyles, Stack, useTheme} from '../../../components';

export type CardColour = 'accepted' | 'refused' | 'surfaceRaised';

type Props = {
  colour: CardColour;
  /** Spoken by a screen reader when it appears or changes. */
  announcement: string;
  children: ReactNode;
};

export function CardSurface({colour, announcement, children}: Props) {
  const {colours} = useTheme();
  const styles = useStyles();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );
  return (
    <Stack
      testID={`scan-card-${colour}`}
      gap="sm"
      style={[styles.card, {backgroundColor: colours[colour]}]}>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  card: {padding: spacing.gutter, borderRadius: radii.sheet},
}));
