import type {Event, Question} from '@foyer/domain/model';
import {getActiveQuestions, MAX_QUESTION_COUNT} from '@foyer/domain/questions';
import Lock from 'lucide-react-native/icons/lock';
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
import {QuestionRow} from './QuestionRow';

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

  function moveQuestion(question: Question, targetIndex: number) {
    const nextQuestions = questions.filter(({id}) => id !== question.id);
    nextQuestions.splice(targetIndex, 0, question);
    saveQuestions(nextQuestions);
  }

  function restoreQuestion(question: Question) {
    saveQuestions(
      getActiveQuestions([...questions, {...question, isArchived: false}]),
    );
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

  const createHandlers = (question: Question, index: number) => ({
    edit: () =>
      navigation.navigate('QuestionEditor', {
        eventId: event.id,
        questionId: question.id,
      }),
    moveUp: index > 0 ? () => moveQuestion(question, index - 1) : undefined,
    moveDown:
      index < questions.length - 1
        ? () => moveQuestion(question, index + 1)
        : undefined,
    remove: () => removeQuestion(question),
  });

  return (
    <>
      <ListRow
        icon={Lock}
        title="Name, email and phone"
        subtitle="Always part of the form"
      />
      {questions.map((question, index) => (
        <QuestionRow
          key={question.id}
          question={question}
          handlers={canChange ? createHandlers(question, index) : null}
          isSaving={isPending}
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
                    onPress={() => restoreQuestion(question)}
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
