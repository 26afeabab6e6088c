import {eventTimeSchema, eventTitleSchema} from '@foyer/domain/events';
import {MAX_TITLE_LENGTH, type Event} from '@foyer/domain/model';
import {getZonedFields} from '@foyer/domain/time';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {z} from 'zod';
import {createRequestId} from '../../../api/requests';
import {
  Button,
  FormTextField,
  Sheet,
  Text,
  useToast,
} from '../../../components';
import {useOperationCaller} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import {DateTimeField} from '../DateTimeField';
import {getDefaultStartAt} from '../eventDefaults';
import {FailureNotice} from '../FailureNotice';

const copySchema = z.object({
  title: eventTitleSchema,
  startAt: eventTimeSchema,
});

export function DuplicateEventSheet({
  event,
  onClose,
}: {
  event: Event;
  onClose: () => void;
}) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const callOperation = useOperationCaller();
  const [requestId] = useState(createRequestId);
  const [error, setError] = useState<unknown>(null);
  const {timeZone} = event;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(copySchema),
    defaultValues: {
      title: event.title,
      startAt: getDefaultStartAt(
        Math.max(Date.now(), event.startAt),
        timeZone,
        getZonedFields(event.startAt, timeZone),
      ),
    },
  });

  const submitForm = handleSubmit(values => {
    setError(null);
    return callOperation('duplicateEvent', {
      ...values,
      eventId: event.id,
      requestId,
    }).then(({eventId}) => {
      toast.showSuccess('Copy saved as a draft');
      onClose();
      navigation.push('EventDashboard', {eventId});
    }, setError);
  });

  return (
    <Sheet isVisible title="Duplicate event" onClose={onClose}>
      <Text colour="textSecondary">
        The copy keeps the details, banner, categories
        {event.seatingMode === 'assigned' && ', floor plan'} and questions.
        Guests aren’t copied.
      </Text>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="startAt"
        render={({field, fieldState}) => (
          <DateTimeField
            label="Start"
            value={field.value}
            timeZone={timeZone}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {error !== null && <FailureNotice error={error} />}
      <Button
        label="Create copy"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
