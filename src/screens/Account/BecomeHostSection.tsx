import {BASIC_PLAN_LIMITS} from '@foyer/domain/model';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import {Button, Card, Section, Text, useToast} from '../../components';
import {useOperation} from '../../hooks/useOperation';

export function BecomeHostSection() {
  const toast = useToast();
  const {run, isPending} = useOperation('becomeHost');
  const {eventLimit, guestLimitPerEvent} = BASIC_PLAN_LIMITS;
  return (
    <Section title="Planning something?">
      <Card tone="brand">
        <Text variant="small">
          Host up to {eventLimit} events at a time, with {guestLimitPerEvent}{' '}
          guests each, for free. Your tickets stay with you.
        </Text>
        <Button
          label="Become a host"
          icon={CalendarHeart}
          isLoading={isPending}
          onPress={() =>
            run({}).then(
              () => toast.showSuccess('You can now create events'),
              toast.showError,
            )
          }
        />
      </Card>
    </Section>
  );
}
