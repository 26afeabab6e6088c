import {isReplyPending} from '@foyer/domain/guestView';
import {getActiveQuestions} from '@foyer/domain/questions';
import {Button, ButtonRow, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import type {Registration} from '../../../store/ticketsSlice';
import {useCancelRegistration} from '../useCancelRegistration';

/** For a guest who has not replied, or one who declined and may return. */
export function ReplyButtons({event, registrant}: Registration) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const setReply = useOperation('setReply');
  const declineButtonProps = useCancelRegistration(registrant);
  const params = {eventId: event.id, guestId: registrant.id};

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

  const confirmButtonProps = {
    isLoading: setReply.isPending,
    onPress: confirmAttendance,
  };
  if (!isReplyPending(registrant)) {
    return <Button {...confirmButtonProps} label="I can come after all" />;
  }
  return (
    <ButtonRow
      buttons={[
        {...declineButtonProps, variant: 'secondary'},
        {...confirmButtonProps, label: 'I’m coming'},
      ]}
    />
  );
}
