import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import {
  EmptyState,
  IconButton,
  OfflineNotice,
  ResourceView,
  Screen,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ScreenProps} from '../../../navigation/routes';
import {useGuestData, type GuestData} from '../../Guests/useGuestData';
import {useCanChangeEvent} from '../useCanChangeEvent';
import {AnswerCard} from './AnswerCard';

export function AnswersScreen({route, navigation}: ScreenProps<'Answers'>) {
  const {eventId} = route.params;
  const resource = useGuestData(eventId);
  const isOnline = useIsOnline();
  const canChange = useCanChangeEvent(eventId);
  const hasQuestions = !!getResourceData(resource)?.event.questions.length;

  function renderContent({event, roster}: GuestData) {
    if (!hasQuestions) {
      return (
        <EmptyState
          illustration="messages"
          title="No answers yet"
          message="Add a question to the form, and the totals appear here."
          action={
            canChange
              ? {
                  label: 'Add question',
                  icon: Plus,
                  onPress: () =>
                    navigation.navigate('QuestionEditor', {eventId}),
                }
              : undefined
          }
        />
      );
    }
    return (
      <>
        {!isOnline && <OfflineNotice />}
        {event.questions.map(question => (
          <AnswerCard
            key={question.id}
            question={question}
            guests={roster.guests}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      title="Answers"
      subtitle={hasQuestions ? 'Without guests who declined' : undefined}
      actions={
        hasQuestions && (
          <IconButton
            icon={FileSpreadsheet}
            label="Export"
            onPress={() => navigation.navigate('Export', {eventId})}
          />
        )
      }>
      <ResourceView resource={resource}>{renderContent}</ResourceView>
    </Screen>
  );
}
