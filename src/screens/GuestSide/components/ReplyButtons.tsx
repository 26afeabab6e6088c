import {isReplyPending} from '@foyer/domain/guestView';
import {getActiveQuestions} from '@foyer/domain/questions';
import {Button, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import type {Registration} from '../../../store/ticketsSlice';
import {useCancelRegistration} from '../useCancelRegistration';

/** For an invited guest, or one who declined and may return. */
export function ReplyButtons({event, registrant}: Registration) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const setReply = useOperation('setReply');
  const declineButtonProps = useCancelRegistration(registrant);
  const params = {eventId: event.id, guestId: registrant.id};
  const isPending = isReplyPending(registrant);

  function confirmAttendance() {
    if (
      registrant.partySize > 1 ||
      getActiveQuestions(event.questions).length > 0
    ) {
      navigation.navigate('GuestReply', params);
    } else {
      setReply
        .run({...params, replyStatus: 'coming'})
        .then(
          () => toast.showSuccess('The host knows you’re coming'),
          toast.showError,
        );
    }
  }

  return (
    <>
      <Button
        label={isPending ? 'I’m coming' : 'I can come after all'}
        isLoading={setReply.isPending}
        onPress={confirmAttendance}
      />
      {isPending && (
        <Button {...declineButtonProps} variant="text" size="small" />
      )}
    </>
  );
}
