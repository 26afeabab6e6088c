import {MAX_CHOICE_COUNT, type QuestionInput} from '@foyer/domain/questions';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray, useFormState, type Control} from 'react-hook-form';
import {createRequestId} from '../../../api/requests';
import {
  Button,
  createThemedStyles,
  FormTextField,
  IconButton,
  Notice,
  Row,
  Stack,
} from '../../../components';

const MIN_CHOICE_COUNT = 2;

export function createChoice(): QuestionInput['choices'][number] {
  return {id: createRequestId(), label: ''};
}

export function ChoiceFields({control}: {control: Control<QuestionInput>}) {
  const styles = useStyles();
  const {fields, append, remove} = useFieldArray({control, name: 'choices'});
  const {errors} = useFormState({control, name: 'choices'});
  const listError = errors.choices?.root?.message ?? errors.choices?.message;
  return (
    <Stack>
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs" align="flex-start">
          <Stack isFlexible>
            <FormTextField
              control={control}
              name={`choices.${index}.label`}
              label={`Choice ${index + 1}`}
            />
          </Stack>
          {fields.length > MIN_CHOICE_COUNT && (
            <Stack style={styles.removeButton}>
              <IconButton
                icon={X}
                variant="plain"
                label={`Remove choice ${index + 1}`}
                onPress={() => remove(index)}
              />
            </Stack>
          )}
        </Row>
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

// The margin skips the field's label, which aligns the button with the input.
const useStyles = createThemedStyles(({spacing}) => ({
  removeButton: {marginTop: spacing.xl},
}));
