import {
  Row,
  Skeleton,
  SkeletonCard,
  Stack,
  useTheme,
} from '../../../components';

const COVER_HEIGHT = 150;
const TILE_HEIGHT = 76;
const TILE_ROW_COUNT = 3;

export function DashboardSkeleton() {
  const {radii} = useTheme();
  const tile = (
    <Stack isFlexible>
      <SkeletonCard height={TILE_HEIGHT} />
    </Stack>
  );
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      <Skeleton height={COVER_HEIGHT} radius={radii.sheet} />
      {Array.from({length: TILE_ROW_COUNT}, (_, index) => (
        <Row key={index}>
          {tile}
          {tile}
        </Row>
      ))}
    </Stack>
  );
}
