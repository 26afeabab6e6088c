import {formatCount} from '@foyer/domain/model';
import {useConfirm, useToast} from '../../components';
import {useOperation} from '../../hooks/useOperation';

/** `sendTickets` asks first, unless `unsentCount` is 0 and it only ends the hold. */
export function useSendTickets(eventId: string, unsentCount: number) {
  const confirm = useConfirm();
  const toast = useToast();
  const {run, isPending} = useOperation('sendTickets');

  async function sendTickets() {
    const confirmation = {
      title: `Send ${formatCount(unsentCount, 'ticket')}?`,
      message:
        'Each guest is emailed their table and seat. Anyone you seat later gets their ticket right away.',
      confirmLabel: 'Send tickets',
    };
    if (unsentCount > 0 && !(await confirm(confirmation))) {
      return;
    }
    try {
      const {sentCount, unreachableCount} = await run({eventId});
      const summary = `${formatCount(sentCount, 'ticket')} sent.`;
      if (unreachableCount > 0) {
        toast.showInfo(
          `${summary} Share ${unreachableCount} more from the guest list, as they have no email.`,
        );
      } else if (sentCount > 0) {
        toast.showSuccess(summary);
      }
    } catch (error) {
      toast.showError(error);
    }
  }

  return {sendTickets, isSending: isPending};
}
