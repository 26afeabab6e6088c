import type {DimensionValue} from 'react-native';
import {View} from 'react-native';
import {useTheme} from '../theme';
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
          <Skeleton height={rowHeight} />
        </View>
      ))}
    </Stack>
  );
}
