import type {Event, Guest, ReplyStatus} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {useState} from 'react';
import {Field, SegmentedControl, useConfirm} from '../../../components';
import {useOperationCaller} from '../../../hooks/useOperation';
import {REPLY_OPTIONS} from '../guestLabels';

/** Records a reply that the guest gave to the host directly. */
export function ReplyControl({
  event,
  guest,
  isSeated,
}: {
  event: Event;
  guest: Guest;
  isSeated: boolean;
}) {
  const callOperation = useOperationCaller();
  const confirm = useConfirm();
  const [pendingStatus, setPendingStatus] = useState<ReplyStatus | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function changeReply(replyStatus: ReplyStatus) {
    if (replyStatus === guest.replyStatus || pendingStatus !== null) {
      return;
    }
    const confirmation = {
      title: `Mark ${guest.name} as not coming?`,
      message: `They stay on the list, but lose their ${isSeated ? 'seat and ' : ''}ticket.`,
      confirmLabel: 'Mark as not coming',
      isDestructive: true,
    };
    const isDestructive =
      replyStatus === 'notComing' && (isSeated || guest.ticketCode !== null);
    if (isDestructive && !(await confirm(confirmation))) {
      return;
    }
    setErrorMessage(null);
    setPendingStatus(replyStatus);
    try {
      await callOperation('setReply', {
        eventId: event.id,
        guestId: guest.id,
        replyStatus,
      });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setPendingStatus(null);
    }
  }

  return (
    <Field label="Reply" error={errorMessage}>
      <SegmentedControl
        options={REPLY_OPTIONS}
        value={pendingStatus ?? guest.replyStatus}
        onChange={changeReply}
      />
    </Field>
  );
}
