import type {DimensionValue} from 'react-native';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';
import {Stack} from './Stack';

const ROW_HEIGHT = 68;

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

/** A card with placeholders for a title and a subtitle, and for a picture if `height` has room. */
export function SkeletonCard({height}: {height: number}) {
  const {radii, spacing} = useTheme();
  return (
    <Stack gap="sm" justify="flex-end" style={[useStyles().card, {height}]}>
      {height > 2 * ROW_HEIGHT && (
        <Skeleton
          height={height - ROW_HEIGHT - spacing.sm}
          radius={radii.tile}
        />
      )}
      <Skeleton height={spacing.lg} width="55%" />
      <Skeleton height={spacing.md} width="35%" />
    </Stack>
  );
}

/** Placeholder rows that fade towards the bottom, announced as "Loading". */
export function SkeletonList({
  rowCount = 6,
  rowHeight = ROW_HEIGHT,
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
