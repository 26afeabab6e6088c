import type {PartyDetails} from '@foyer/domain/admission';
import type {Event} from '@foyer/domain/model';
import {useForm} from 'react-hook-form';
import {Card, Stack, Text, TextField} from '../../../components';
import {PartyFields} from '../components/PartyFields';

const CONTACT_FIELD_LABELS = ['Name', 'Email', 'Phone (optional)'];

export function FormPreview({event}: {event: Event}) {
  const {control} = useForm<PartyDetails>({
    defaultValues: {partySize: 1, companionNames: [], answers: {}},
  });
  return (
    <>
      <Text variant="small" colour="textSecondary">
        This is what guests fill in. Nothing you enter here is saved.
      </Text>
      <Card>
        <Stack gap="lg">
          {CONTACT_FIELD_LABELS.map(label => (
            <TextField key={label} label={label} editable={false} />
          ))}
          <PartyFields
            control={control}
            questions={event.questions}
            maxPartySize={event.maxPartySize}
          />
        </Stack>
      </Card>
    </>
  );
}
