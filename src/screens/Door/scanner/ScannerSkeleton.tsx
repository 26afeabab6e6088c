import {Row, Skeleton, Stack, Text, useTheme} from '../../../components';

const VIEWFINDER_SIZE = 250;
const LABEL = 'Getting the guest list…';

export function ScannerSkeleton() {
  const {radii, sizes} = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label={LABEL} isFlexible>
      <Stack gap="gutter" align="center" justify="center" isFlexible>
        <Skeleton
          width={VIEWFINDER_SIZE}
          height={VIEWFINDER_SIZE}
          radius={radii.sheet}
        />
        <Text colour="textSecondary" align="center">
          {LABEL}
        </Text>
      </Stack>
      <Row gap="sm">
        {[0, 1].map(index => (
          <Stack key={index} isFlexible>
            <Skeleton height={sizes.button} radius={radii.button} />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
