import {Skeleton, SkeletonList, useTheme} from '../../../components';

const COVER_HEIGHT = 200;

export function EventSkeleton() {
  return (
    <>
      <Skeleton height={COVER_HEIGHT} radius={useTheme().radii.sheet} />
      <SkeletonList rowCount={4} />
    </>
  );
}
