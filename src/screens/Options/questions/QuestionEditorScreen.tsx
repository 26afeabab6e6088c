import {ResourceView, Screen} from '../../../components';
import {useEvent} from '../../../hooks/useEvent';
import type {ScreenProps} from '../../../navigation/routes';
import {QuestionForm} from './QuestionForm';

export function QuestionEditorScreen({route}: ScreenProps<'QuestionEditor'>) {
  const {eventId, questionId} = route.params;
  const resource = useEvent(eventId);
  if (resource.status === 'ready') {
    return <QuestionForm event={resource.data} questionId={questionId} />;
  }
  return (
    <Screen title="Question">
      <ResourceView resource={resource}>{() => null}</ResourceView>
    </Screen>
  );
}
