import type {Event} from '@foyer/domain/model';
import {
  getActiveQuestions,
  questionSchema,
  type QuestionInput,
} from '@foyer/domain/questions';
import {getErrorMessage} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {createRequestId} from '../../../api/requests';
import {
  Button,
  Card,
  Divider,
  Field,
  FormTextField,
  Notice,
  Screen,
  SegmentedControl,
  Stack,
  SwitchRow,
} from '../../../components';
import {useDiscardWarning} from '../../../hooks/useDiscardWarning';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {useOperationCaller} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import {ChangeNotice} from '../../Guests/ChangeNotice';
import {ChoiceFields, createChoice} from './ChoiceFields';

const TYPES = [
  {value: 'choice', label: 'Single choice'},
  {value: 'text', label: 'Text'},
] as const;

const resolveQuestion = zodResolver(questionSchema);

/** The form keeps its choices while the type is text, so switching back loses no input. */
function buildDefaultValues(
  question: QuestionInput | undefined,
): QuestionInput {
  const {
    id = createRequestId(),
    label = '',
    type = 'choice',
    choices = [],
    isRequired = false,
    scope = 'party',
  } = question ?? {};
  return {
    id,
    label,
    type,
    isRequired,
    scope,
    choices: choices.length > 0 ? choices : [createChoice(), createChoice()],
  };
}

export function QuestionForm({
  event,
  questionId,
}: {
  event: Event;
  questionId?: string;
}) {
  const navigation = useAppNavigation();
  const callOperation = useOperationCaller();
  const isReadOnly = useIsEventReadOnly(event.id);
  const questions = getActiveQuestions(event.questions);
  const [defaultValues] = useState(() =>
    buildDefaultValues(questions.find(({id}) => id === questionId)),
  );
  const {control, handleSubmit, setError, formState} = useForm<QuestionInput>({
    defaultValues,
    resolver: (values, context, options) =>
      resolveQuestion(
        values.type === 'text' ? {...values, choices: []} : values,
        context,
        options,
      ),
  });
  const type = useWatch({control, name: 'type'});
  const allowLeaving = useDiscardWarning(formState.isDirty);

  const saveQuestion = handleSubmit(async question => {
    const isStored = questions.some(({id}) => id === question.id);
    try {
      await callOperation('updateEventOptions', {
        eventId: event.id,
        questions: isStored
          ? questions.map(other =>
              other.id === question.id ? question : other,
            )
          : [...questions, question],
      });
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });

  const saveError = formState.errors.root?.message;
  const footer = !isReadOnly && (
    <>
      {!!saveError && <Notice tone="danger" message={saveError} />}
      <Button
        label="Save question"
        isLoading={formState.isSubmitting}
        onPress={saveQuestion}
      />
    </>
  );
  return (
    <Screen
      title={questionId ? 'Edit question' : 'New question'}
      footer={footer}>
      <ChangeNotice eventId={event.id} />
      <Stack gap="lg">
        <FormTextField
          control={control}
          name="label"
          label="Question"
          placeholder="Which main course?"
          hint={questionId && 'Answers already given are kept.'}
        />
        <Controller
          control={control}
          name="type"
          render={({field}) => (
            <Field label="Answer type">
              <SegmentedControl
                options={TYPES}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        {type === 'choice' && <ChoiceFields control={control} />}
        <Card>
          <Controller
            control={control}
            name="scope"
            render={({field}) => (
              <SwitchRow
                label="Ask each person"
                description="A party of three gives three answers."
                value={field.value === 'person'}
                onChange={isPerPerson =>
                  field.onChange(isPerPerson ? 'person' : 'party')
                }
              />
            )}
          />
          <Divider />
          <Controller
            control={control}
            name="isRequired"
            render={({field}) => (
              <SwitchRow
                label="Required"
                description="Guests can’t skip it."
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      </Stack>
    </Screen>
  );
}
