import type {Event, Question} from '@foyer/domain/model';
import {getActiveQuestions, MAX_QUESTION_COUNT} from '@foyer/domain/questions';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  IconButton,
  ListRow,
  Section,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';

function describeQuestion({
  type,
  choices,
  scope,
  isRequired,
}: Question): string {
  return [
    type === 'choice' ? `${choices.length} choices` : 'Text',
    scope === 'person' ? 'Each person' : 'Per party',
    isRequired ? 'Required' : 'Optional',
  ].join(' · ');
}

export function QuestionList({
  event,
  canChange,
}: {
  event: Event;
  canChange: boolean;
}) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const {run, isPending} = useOperation('updateEventOptions');
  const questions = getActiveQuestions(event.questions);
  const archivedQuestions = event.questions.filter(
    ({isArchived}) => isArchived,
  );

  function saveQuestions(nextQuestions: Question[]) {
    run({eventId: event.id, questions: nextQuestions}).catch(toast.showError);
  }

  function moveQuestionUp(question: Question, index: number) {
    const others = questions.filter(({id}) => id !== question.id);
    saveQuestions([
      ...others.slice(0, index - 1),
      question,
      ...others.slice(index - 1),
    ]);
  }

  async function removeQuestion(question: Question) {
    const confirmation = {
      title: `Remove “${question.label}”?`,
      message:
        'Guests won’t be asked any more. Answers already given are kept.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await confirm(confirmation)) {
      saveQuestions(questions.filter(({id}) => id !== question.id));
    }
  }

  return (
    <>
      <ListRow
        icon={Lock}
        title="Name, email and phone"
        subtitle="Always part of the form"
      />
      {questions.map((question, index) => (
        <ListRow
          key={question.id}
          title={question.label}
          subtitle={describeQuestion(question)}
          onPress={
            canChange
              ? () =>
                  navigation.navigate('QuestionEditor', {
                    eventId: event.id,
                    questionId: question.id,
                  })
              : undefined
          }
          actions={
            canChange && (
              <>
                {index > 0 && (
                  <IconButton
                    icon={ArrowUp}
                    variant="plain"
                    label={`Move ${question.label} up`}
                    isDisabled={isPending}
                    onPress={() => moveQuestionUp(question, index)}
                  />
                )}
                <IconButton
                  icon={Trash}
                  variant="plain"
                  label={`Remove ${question.label}`}
                  isDisabled={isPending}
                  onPress={() => removeQuestion(question)}
                />
              </>
            )
          }
        />
      ))}
      {archivedQuestions.length > 0 && (
        <Section title="No longer asked">
          <Text variant="small" colour="textSecondary">
            Their answers stay in the totals and the export.
          </Text>
          {archivedQuestions.map(question => (
            <ListRow
              key={question.id}
              title={question.label}
              actions={
                canChange && (
                  <IconButton
                    icon={Undo2}
                    variant="plain"
                    label={`Ask ${question.label} again`}
                    isDisabled={
                      isPending || questions.length >= MAX_QUESTION_COUNT
                    }
                    onPress={() =>
                      saveQuestions([
                        ...questions,
                        ...getActiveQuestions([
                          {...question, isArchived: false},
                        ]),
                      ])
                    }
                  />
                )
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
