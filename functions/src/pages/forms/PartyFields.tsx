/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {MAX_NAME_LENGTH, type Question} from '@foyer/domain/model';
import {MAX_ANSWER_LENGTH} from '@foyer/domain/questions';
import {SelectField, TextField} from './Fields';
import type {FormState} from './formState';
import {getAnswerFieldName, getCompanionFieldName} from './partyValues';

type AnswerFieldProps = {
  form: FormState;
  question: Question;
  personIndex: number;
};

function AnswerField({form, question, personIndex}: AnswerFieldProps) {
  const name = getAnswerFieldName(question.id, personIndex);
  const field = {
    form,
    name,
    label: question.label,
    isOptional: !question.isRequired,
  };
  if (question.type === 'text') {
    return <TextField {...field} maxLength={MAX_ANSWER_LENGTH} />;
  }
  // A removed choice stays available to whoever chose it.
  const choices = question.choices.filter(
    ({id, isArchived}) => !isArchived || id === form.values[name],
  );
  return (
    <SelectField
      {...field}
      options={[{id: '', label: 'Choose…'}, ...choices]}
    />
  );
}

type PartyFieldsProps = {
  form: FormState;
  questions: readonly Question[];
  maxPartySize: number;
  /** Defaults to `maxPartySize`. */
  shownPersonCount?: number;
};

/** Renders the fields of `shownPersonCount` people; the style sheet hides those beyond the chosen size. */
export function PartyFields({
  form,
  questions,
  maxPartySize,
  shownPersonCount = maxPartySize,
}: PartyFieldsProps) {
  const activeQuestions = questions.filter(({isArchived}) => !isArchived);
  const personQuestions = activeQuestions.filter(
    ({scope}) => scope === 'person',
  );
  const companionIndexes = Array.from(
    {length: maxPartySize - 1},
    (_, index) => index,
  );
  const sizeOptions = [
    {id: '1', label: 'Just me'},
    ...companionIndexes.map(index => ({
      id: `${index + 2}`,
      label: `${index + 2} people, including me`,
    })),
  ];

  return (
    <>
      {activeQuestions.map(question => (
        <AnswerField form={form} question={question} personIndex={0} />
      ))}
      {(maxPartySize > 1 || 'partySize' in form.errors) && (
        <SelectField
          form={form}
          name="partySize"
          label="Party size"
          options={sizeOptions}
        />
      )}
      {companionIndexes.slice(0, shownPersonCount - 1).map(index => (
        <fieldset class="companion stack">
          <legend>Guest {index + 2}</legend>
          <TextField
            form={form}
            name={getCompanionFieldName(index)}
            label="Their name"
            maxLength={MAX_NAME_LENGTH}
            autocomplete="off"
            isOptional
          />
          {personQuestions.map(question => (
            <AnswerField
              form={form}
              question={question}
              personIndex={index + 1}
            />
          ))}
        </fieldset>
      ))}
    </>
  );
}
