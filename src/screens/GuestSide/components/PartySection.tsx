import {
  formatPartyAnswers,
  getActiveQuestions,
  getPersonNames,
} from '@foyer/domain/questions';
import {Button, Card, Section, Stack, Text} from '../../../components';
import type {Registration} from '../../../store/ticketsSlice';

/** The companions and answers. Renders nothing for a lone guest of an event without questions. */
export function PartySection({
  event,
  registrant,
  onEdit,
}: Registration & {onEdit: (() => void) | null}) {
  const rows = getActiveQuestions(event.questions).map(question => ({
    key: question.id,
    caption: question.label,
    text: formatPartyAnswers(question, registrant) || 'No answer',
  }));
  if (registrant.partySize > 1) {
    rows.unshift({
      key: 'party',
      caption: `Party of ${registrant.partySize}`,
      text: getPersonNames(registrant).join(', '),
    });
  }
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section
      title="Your details"
      action={
        onEdit && (
          <Button
            label="Edit"
            accessibilityLabel="Edit your details"
            variant="text"
            size="small"
            onPress={onEdit}
          />
        )
      }>
      <Card>
        {rows.map(({key, caption, text}) => (
          <Stack key={key} gap="none">
            <Text variant="small" colour="textSecondary">
              {caption}
            </Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
