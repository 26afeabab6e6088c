import type {Event} from '@foyer/domain/model';
import {getActiveQuestions, MAX_QUESTION_COUNT} from '@foyer/domain/questions';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  ResourceView,
  Screen,
  SegmentedControl,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useEvent} from '../../../hooks/useEvent';
import type {ScreenProps} from '../../../navigation/routes';
import {ChangeNotice} from '../../Guests/ChangeNotice';
import {useCanChangeEvent} from '../useCanChangeEvent';
import {FormPreview} from './FormPreview';
import {QuestionList} from './QuestionList';

const VIEWS = [
  {value: 'edit', label: 'Questions'},
  {value: 'preview', label: 'Preview'},
] as const;

export function QuestionsScreen({route, navigation}: ScreenProps<'Questions'>) {
  const {eventId} = route.params;
  const resource = useEvent(eventId);
  const canChange = useCanChangeEvent(eventId);
  const [view, setView] = useState<'edit' | 'preview'>('edit');
  const questions = getResourceData(resource)?.questions ?? [];
  const activeCount = getActiveQuestions(questions).length;
  const hasQuestions = questions.length > 0;
  const addAction = {
    label: 'Add question',
    icon: Plus,
    onPress: () => navigation.navigate('QuestionEditor', {eventId}),
  };

  function renderContent(event: Event) {
    if (!hasQuestions) {
      return (
        <EmptyState
          illustration="messages"
          title="No questions yet"
          message="Ask about meals, allergies or anything else when guests register or reply."
          action={canChange ? addAction : undefined}
        />
      );
    }
    return (
      <>
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
        {view === 'edit' ? (
          <QuestionList event={event} canChange={canChange} />
        ) : (
          <FormPreview event={event} />
        )}
      </>
    );
  }

  return (
    <Screen
      title="Questions"
      subtitle={
        hasQuestions ? `${activeCount} of ${MAX_QUESTION_COUNT}` : undefined
      }
      actions={
        hasQuestions && (
          <IconButton
            icon={ClipboardList}
            label="See answers"
            onPress={() => navigation.navigate('Answers', {eventId})}
          />
        )
      }
      footer={
        hasQuestions &&
        canChange &&
        view === 'edit' &&
        activeCount < MAX_QUESTION_COUNT && <Button {...addAction} />
      }>
      <ChangeNotice eventId={eventId} />
      <ResourceView resource={resource}>{renderContent}</ResourceView>
    </Screen>
  );
}
