import {
  isGuest,
  isReplyPending,
  type Registrant,
} from '@foyer/domain/guestView';
import {useConfirm, useToast} from '../../components';
import {useOperation} from '../../hooks/useOperation';
import {useAppNavigation} from '../../navigation/routes';

const LEAVE_WAITLIST = {
  label: 'Leave the waitlist',
  dialog: {
    title: 'Leave the waitlist?',
    message: 'If you join again, you start at the back.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay on it',
  },
};
const DECLINE_INVITATION = {
  label: 'I can’t make it',
  dialog: {
    title: 'Decline the invitation?',
    message:
      'We’ll tell the host. You can change your mind while there’s room.',
    confirmLabel: 'Decline',
    cancelLabel: 'Not now',
  },
};
const CANCEL_REGISTRATION = {
  label: 'Cancel registration',
  dialog: {
    title: 'Cancel your registration?',
    message: 'Your place goes back to the host, and any ticket stops working.',
    confirmLabel: 'Yes, cancel',
    cancelLabel: 'Keep my place',
  },
};

function getCancellationText(registrant: Registrant) {
  if (!isGuest(registrant)) {
    return LEAVE_WAITLIST;
  }
  return isReplyPending(registrant) ? DECLINE_INVITATION : CANCEL_REGISTRATION;
}

/** The props of a button that, once confirmed, declines, cancels or leaves the waitlist. */
export function useCancelRegistration(registrant: Registrant) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const setReply = useOperation('setReply');
  const leaveWaitlist = useOperation('leaveWaitlist');
  const {label, dialog} = getCancellationText(registrant);
  const input = {eventId: registrant.eventId, guestId: registrant.id};

  async function cancelRegistration() {
    if (!(await confirm({...dialog, isDestructive: true}))) {
      return;
    }
    if (isGuest(registrant)) {
      await setReply.run({...input, replyStatus: 'notComing'});
      toast.showSuccess('The host knows you can’t make it');
    } else {
      await leaveWaitlist.run(input);
      toast.showSuccess('You’ve left the waitlist');
      navigation.popToTop();
    }
  }

  return {
    label,
    isLoading: setReply.isPending || leaveWaitlist.isPending,
    onPress: () => cancelRegistration().catch(toast.showError),
  };
}
