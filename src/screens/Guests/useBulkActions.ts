import {MAX_BULK_GUEST_COUNT} from '@foyer/domain/admission';
import {formatCount, type Event, type Guest} from '@foyer/domain/model';
import {useState} from 'react';
import {useConfirm, useToast} from '../../components';
import {useOperationCaller} from '../../hooks/useOperation';

function describeGuests(guests: readonly Guest[]): string {
  return guests.length === 1
    ? guests[0]!.name
    : formatCount(guests.length, 'guest');
}

/** Each action reports its result in a toast, and calls `onDone` after a success. */
export function useBulkActions(
  {id: eventId, seatingMode}: Event,
  onDone: () => void,
) {
  const callOperation = useOperationCaller();
  const confirm = useConfirm();
  const toast = useToast();
  const [pendingAction, setPendingAction] = useState<
    'delete' | 'setCategory' | null
  >(null);

  async function runInChunks(
    guests: readonly Guest[],
    sendChunk: (guestIds: string[]) => Promise<null>,
    successMessage: string,
  ) {
    try {
      for (
        let offset = 0;
        offset < guests.length;
        offset += MAX_BULK_GUEST_COUNT
      ) {
        await sendChunk(
          guests.slice(offset, offset + MAX_BULK_GUEST_COUNT).map(({id}) => id),
        );
      }
      toast.showSuccess(successMessage);
      onDone();
    } catch (error) {
      toast.showError(error);
    } finally {
      setPendingAction(null);
    }
  }

  async function deleteGuests(guests: readonly Guest[]) {
    const isConfirmed = await confirm({
      title: `Delete ${describeGuests(guests)}?`,
      message: `This ${seatingMode === 'assigned' ? 'frees their seats, ' : ''}cancels their tickets and removes their messages. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      setPendingAction('delete');
      await runInChunks(
        guests,
        guestIds => callOperation('deleteGuests', {eventId, guestIds}),
        `Deleted ${describeGuests(guests)}`,
      );
    }
  }

  async function setCategory(
    guests: readonly Guest[],
    categoryId: string | null,
  ) {
    setPendingAction('setCategory');
    await runInChunks(
      guests,
      guestIds =>
        callOperation('setGuestCategory', {eventId, guestIds, categoryId}),
      `Updated ${describeGuests(guests)}`,
    );
  }

  return {deleteGuests, setCategory, pendingAction};
}
