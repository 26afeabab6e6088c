import type {PartyDetails} from '@foyer/domain/admission';
import {MAX_NAME_LENGTH, type Question} from '@foyer/domain/model';
import {getAnswerCount, getPersonNames} from '@foyer/domain/questions';
import {useEffect, useEffectEvent} from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldValues,
} from 'react-hook-form';
import {Stack, Stepper, TextField, useToast} from '../../../components';
import {AnswerField} from './AnswerField';

type PartyValues = Partial<PartyDetails> & {name?: string};

type Props<Values extends FieldValues, Output> = {
  /** A form with the fields `partySize`, `companionNames` and `answers`. */
  control: Control<Values, unknown, Output>;
  questions: readonly Question[];
  /** 1 hides the stepper. */
  maxPartySize: number;
  /** The host fills the form in for a guest, and may skip required questions. */
  isHost?: boolean;
  /** Names the first person in a form without a `name` field. */
  guestName?: string;
};

function replaceAt(
  values: readonly string[],
  index: number,
  value: string,
): string[] {
  const length = Math.max(values.length, index + 1);
  return Array.from({length}, (_, valueIndex) =>
    valueIndex === index ? value : (values[valueIndex] ?? ''),
  );
}

/** The party size, the companions' names and the event's questions. */
export function PartyFields<Values extends PartyValues, Output>({
  control: formControl,
  questions,
  maxPartySize,
  isHost = false,
  guestName,
}: Props<Values, Output>) {
  // `Control` is invariant in its values, although only the fields of `PartyValues` are used.
  const control = formControl as unknown as Control<PartyValues>;
  const toast = useToast();
  const size = useController({control, name: 'partySize'});
  const companions = useController({control, name: 'companionNames'});
  const answers = useController({control, name: 'answers'});
  const name = useWatch({control, name: 'name'}) ?? guestName;

  const partySize = size.field.value ?? 1;
  const companionNames = companions.field.value ?? [];
  const answerValues = answers.field.value ?? {};
  const {errors, submitCount} = answers.formState;
  const activeQuestions = questions.filter(question => !question.isArchived);
  const personNames = getPersonNames({
    name: isHost ? (name ?? '') : 'You',
    partySize,
    companionNames,
  });

  // A choice cannot take focus, so a failed submission would leave its error off screen.
  const announceError = useEffectEvent(() => {
    const question = activeQuestions.find(({id}) => errors.answers?.[id]);
    if (question) {
      toast.showError(`Answer “${question.label}” to continue.`);
    }
  });
  useEffect(() => announceError(), [submitCount]);

  function renderAnswerField(question: Question, personIndex: number) {
    const values = answerValues[question.id] ?? [];
    const personSuffix =
      getAnswerCount(question, partySize) > 1
        ? ` · ${personNames[personIndex]}`
        : '';
    return (
      <AnswerField
        key={`${question.id}-${personIndex}`}
        question={question}
        label={`${question.label}${personSuffix}${question.isRequired ? '' : ' (optional)'}`}
        value={values[personIndex] ?? ''}
        error={errors.answers?.[question.id]?.[personIndex]?.message}
        isRequired={question.isRequired && !isHost}
        onChange={value =>
          answers.field.onChange({
            ...answerValues,
            [question.id]: replaceAt(values, personIndex, value),
          })
        }
      />
    );
  }

  if (maxPartySize === 1 && partySize === 1 && activeQuestions.length === 0) {
    return null;
  }
  return (
    <Stack gap="lg">
      {Math.max(maxPartySize, partySize) > 1 && (
        <Stepper
          label="Party size"
          description={isHost ? 'Including this guest' : 'Including you'}
          value={partySize}
          min={1}
          max={maxPartySize}
          onChange={size.field.onChange}
        />
      )}
      {personNames.slice(1).map((_personName, index) => (
        <TextField
          key={index}
          kind="name"
          autoComplete="off"
          label={`Name of guest ${index + 2} (optional)`}
          value={companionNames[index] ?? ''}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={value =>
            companions.field.onChange(replaceAt(companionNames, index, value))
          }
        />
      ))}
      {activeQuestions.flatMap(question =>
        personNames
          .slice(0, getAnswerCount(question, partySize))
          .map((_personName, personIndex) =>
            renderAnswerField(question, personIndex),
          ),
      )}
    </Stack>
  );
}
