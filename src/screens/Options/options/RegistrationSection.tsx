import {formatCount, MAX_PARTY_SIZE, type Event} from '@foyer/domain/model';
import {getActiveQuestions} from '@foyer/domain/questions';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import {
  Card,
  Divider,
  ListRow,
  Notice,
  Section,
  Stepper,
  SwitchRow,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {useEventOption} from './useEventOption';

export function RegistrationSection({
  event,
  isDisabled,
}: {
  event: Event;
  isDisabled: boolean;
}) {
  const navigation = useAppNavigation();
  const [maxPartySize, saveMaxPartySize] = useEventOption(
    event,
    'maxPartySize',
  );
  const [waitlistEnabled, saveWaitlistEnabled] = useEventOption(
    event,
    'waitlistEnabled',
  );
  const questionCount = getActiveQuestions(event.questions).length;
  const eventParams = {eventId: event.id};

  return (
    <Section title="Registration">
      <Card>
        <Stepper
          label="Largest party"
          description={
            maxPartySize === 1
              ? 'No plus-ones'
              : `A guest and up to ${maxPartySize - 1} more`
          }
          value={maxPartySize}
          min={1}
          max={MAX_PARTY_SIZE}
          isDisabled={isDisabled}
          onChange={saveMaxPartySize}
        />
        <Divider />
        <SwitchRow
          label="Waitlist"
          description="When the event is full, guests can queue. Freed places go to them in order."
          value={waitlistEnabled}
          isDisabled={isDisabled}
          onChange={saveWaitlistEnabled}
        />
        {waitlistEnabled && event.capacity === null && !isDisabled && (
          <Notice
            message="This event has no capacity, so it only fills up at your plan’s guest limit."
            action={{
              label: 'Set a capacity',
              onPress: () => navigation.navigate('EventEditor', eventParams),
            }}
          />
        )}
        <Divider />
        <ListRow
          variant="plain"
          icon={MessageCircleQuestionMark}
          title="Questions"
          subtitle={
            questionCount === 0
              ? 'Ask about meals, allergies and more'
              : formatCount(questionCount, 'question')
          }
          onPress={() => navigation.navigate('Questions', eventParams)}
        />
      </Card>
    </Section>
  );
}
