import {formatCount} from '@foyer/domain/model';
import {useConfirm, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';

export function useTicketActions(eventId: string) {
  const confirm = useConfirm();
  const toast = useToast();
  const hold = useOperation('holdTickets');
  const send = useOperation('sendTickets');

  function holdTickets(): void {
    hold
      .run({eventId})
      .then(
        () =>
          toast.showSuccess(
            'Tickets are on hold. Guests won’t see their seats until you send them.',
          ),
        toast.showError,
      );
  }

  async function sendTickets(ticketCount: number): Promise<void> {
    const isConfirmed = await confirm({
      title: `Send ${formatCount(ticketCount, 'ticket')}?`,
      message:
        'Each guest gets their ticket with their table and seat. Guests you seat later get theirs straight away.',
      confirmLabel: 'Send',
    });
    if (isConfirmed) {
      await send.run({eventId}).then(({sentCount, unreachableCount}) => {
        const unreachable =
          unreachableCount > 0
            ? ` ${formatCount(unreachableCount, 'guest has', 'guests have')} no email address.`
            : '';
        toast.showSuccess(
          `Sent ${formatCount(sentCount, 'ticket')}.${unreachable}`,
        );
      }, toast.showError);
    }
  }

  function endHold(): void {
    send
      .run({eventId})
      .then(
        () => toast.showSuccess('Seating a guest sends their ticket again.'),
        toast.showError,
      );
  }

  return {
    holdTickets,
    sendTickets,
    endHold,
    isPending: hold.isPending || send.isPending,
  };
}
