import {Card, Row, Stack, Text} from '../../../components';
import {StyleSheet} from 'react-native';

const TEXT_COLOURS = {
  success: 'successText',
  danger: 'dangerText',
  neutral: 'textSecondary',
} as const;

type Count = {count: number; label: string};

function CountTile({count, label, tone}: Count & {tone: 'success' | 'danger'}) {
  const displayedTone = count === 0 ? 'neutral' : tone;
  return (
    <Card tone={displayedTone} style={styles.tile}>
      <Stack
        gap="none"
        role="summary"
        accessible
        aria-label={`${count} ${label}`}>
        <Text variant="display" colour={TEXT_COLOURS[displayedTone]} isTabular>
          {count.toLocaleString('en-GB')}
        </Text>
        <Text variant="label" colour={TEXT_COLOURS[displayedTone]}>
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

export function CountTiles({
  accepted,
  skipped,
}: {
  accepted: Count;
  skipped: Count;
}) {
  return (
    <Row align="stretch">
      <CountTile {...accepted} tone="success" />
      <CountTile {...skipped} tone="danger" />
    </Row>
  );
}

const styles = StyleSheet.create({tile: {flex: 1}});
