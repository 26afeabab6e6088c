import {isReplyPending} from '@foyer/domain/guestView';
import {getActiveQuestions} from '@foyer/domain/questions';
import {StyleSheet} from 'react-native';
import {Button, Row, useToast} from '../../../components';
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
    <Row gap="sm" align="stretch" canWrap>
      <Button
        {...declineButtonProps}
        variant="secondary"
        style={styles.button}
      />
      <Button
        {...confirmButtonProps}
        label="I’m coming"
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});
