import {StyleSheet} from 'react-native';
import {Row, Skeleton, SkeletonList, Stack, useTheme} from '../../components';

const TABLE_DIAMETER = 120;
const HEAD_TABLE_SIZE = {width: 200, height: 48};

export function SeatingSkeleton() {
  const {radii} = useTheme();
  const table = (
    <Skeleton
      width={TABLE_DIAMETER}
      height={TABLE_DIAMETER}
      radius={radii.full}
    />
  );
  return (
    <>
      <Stack gap="xl" align="center" justify="center" style={styles.plan}>
        <Skeleton {...HEAD_TABLE_SIZE} radius={radii.tile} />
        {[0, 1].map(rowIndex => (
          <Row key={rowIndex} gap="xxl">
            {table}
            {table}
          </Row>
        ))}
      </Stack>
      <SkeletonList rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({plan: {flexGrow: 1}});
