import type {DimensionValue} from 'react-native';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {Stack} from './Stack';

type Props = {height: number; width?: DimensionValue; radius?: number};

/** A placeholder block. */
export function Skeleton({height, width, radius}: Props) {
  const {colours, radii} = useTheme();
  return (
    <View
      style={{
        height,
        width,
        borderRadius: radius ?? radii.row,
        backgroundColor: colours.surfaceMuted,
      }}
    />
  );
}

/** A card with placeholders for a title and a subtitle at its bottom. */
export function SkeletonCard({height}: {height: number}) {
  const {spacing} = useTheme();
  return (
    <Stack gap="sm" justify="flex-end" style={[useStyles().card, {height}]}>
      <Skeleton height={spacing.lg} width="55%" />
      <Skeleton height={spacing.md} width="35%" />
    </Stack>
  );
}

/** Placeholder rows that fade towards the bottom, announced as "Loading". */
export function SkeletonList({
  rowCount = 6,
  rowHeight = 68,
}: {
  rowCount?: number;
  rowHeight?: number;
}) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={{opacity: 1 - (index / rowCount) * 0.8}}>
          <SkeletonCard height={rowHeight} />
        </View>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.row,
    backgroundColor: colours.surface,
  },
}));
