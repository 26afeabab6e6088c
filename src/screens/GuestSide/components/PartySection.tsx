import {summarizeParty} from '@foyer/domain/guestView';
import {Button, Card, Section, Stack, Text} from '../../../components';
import type {Registration} from '../../../store/ticketsSlice';

/** The companions and answers. Renders nothing for a lone guest of an event without questions. */
export function PartySection({
  event,
  registrant,
  onEdit,
}: Registration & {onEdit: (() => void) | null}) {
  const rows = summarizeParty(event.questions, registrant);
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
        {rows.map(({caption, lines}, index) => (
          <Stack key={index} gap="none">
            <Text variant="small" colour="textSecondary">
              {caption}
            </Text>
            <Text>{lines.join('\n')}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
