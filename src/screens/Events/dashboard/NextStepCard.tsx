import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {Button, Card, Icon, Row, Stack, Text} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import type {NextStep} from './getNextStep';

export function NextStepCard({
  eventId,
  step,
}: {
  eventId: string;
  step: NextStep;
}) {
  const navigation = useAppNavigation();
  return (
    <Stack gap="none">
      <Card
        tone="brand"
        onPress={() => navigation.navigate(step.route, {eventId})}>
        <Row>
          <Stack gap="none" isFlexible>
            <Text variant="overline" colour="brandText">
              Next step
            </Text>
            <Text variant="bodyStrong">{step.title}</Text>
            <Text variant="small" colour="textSecondary">
              {step.description}
            </Text>
          </Stack>
          <Icon icon={ArrowRight} colour="brandText" />
        </Row>
      </Card>
      {step.offersOpenSeating && (
        <Button
          label="No seating plan? Use open seating"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('EventOptions', {eventId})}
        />
      )}
    </Stack>
  );
}
