import {formatCount} from '@foyer/domain/model';
import {
  Card,
  Chip,
  ProgressBar,
  Row,
  Section,
  Skeleton,
  Text,
} from '../../components';
import {usePlanUsage} from '../../hooks/usePlanUsage';

const PLAN_CARD_HEIGHT = 114;

export function PlanSection() {
  const usage = usePlanUsage();
  return (
    <Section title="Plan">
      {usage === null ? (
        <Skeleton height={PLAN_CARD_HEIGHT} />
      ) : (
        <Card>
          <Row justify="space-between" canWrap>
            <Text variant="bodyStrong" isTabular>
              {usage.activeEventCount} of{' '}
              {formatCount(usage.eventLimit, 'active event')}
            </Text>
            <Chip label="Basic · free" tone="brand" />
          </Row>
          <ProgressBar
            label="Active events"
            progress={usage.activeEventCount / usage.eventLimit}
          />
          <Text variant="small" colour="textSecondary">
            Up to {formatCount(usage.guestLimitPerEvent, 'guest')} per event.
            Ended events don’t count.
          </Text>
        </Card>
      )}
    </Section>
  );
}
