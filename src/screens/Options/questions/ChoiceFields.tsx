import {MAX_CHOICE_COUNT, type QuestionInput} from '@foyer/domain/questions';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray, useFormState, type Control} from 'react-hook-form';
import {createRequestId} from '../../../api/requests';
import {
  Button,
  FormTextField,
  IconButton,
  Notice,
  Stack,
} from '../../../components';

const MIN_CHOICE_COUNT = 2;

export function createChoice(): QuestionInput['choices'][number] {
  return {id: createRequestId(), label: ''};
}

export function ChoiceFields({control}: {control: Control<QuestionInput>}) {
  const {fields, append, remove} = useFieldArray({control, name: 'choices'});
  const {errors} = useFormState({control, name: 'choices'});
  const listError = errors.choices?.root?.message ?? errors.choices?.message;
  return (
    <Stack>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`choices.${index}.label`}
          label={`Choice ${index + 1}`}
          trailing={
            fields.length > MIN_CHOICE_COUNT && (
              <IconButton
                icon={X}
                variant="plain"
                label={`Remove choice ${index + 1}`}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {!!listError && <Notice tone="danger" message={listError} />}
      {fields.length < MAX_CHOICE_COUNT && (
        <Button
          label="Add choice"
          icon={Plus}
          variant="tinted"
          size="small"
          onPress={() => append(createChoice())}
        />
      )}
    </Stack>
  );
}
