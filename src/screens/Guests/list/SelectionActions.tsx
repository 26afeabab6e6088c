import type {Guest} from '@foyer/domain/model';
import {useState} from 'react';
import {ButtonRow} from '../../../components';
import {CategoryPicker} from '../categories/CategoryPicker';
import {useBulkActions} from '../useBulkActions';
import type {GuestData} from '../useGuestData';

export function SelectionActions({
  event,
  roster,
  guests,
  onDone,
}: GuestData & {guests: readonly Guest[]; onDone: () => void}) {
  const {deleteGuests, setCategory, pendingAction} = useBulkActions(
    event,
    onDone,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDisabled = guests.length === 0 || pendingAction !== null;
  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: 'Delete',
            variant: 'dangerText',
            isDisabled,
            isLoading: pendingAction === 'delete',
            onPress: () => deleteGuests(guests),
          },
          {
            label: 'Set category',
            isDisabled,
            isLoading: pendingAction === 'setCategory',
            onPress: () => setIsPickerOpen(true),
          },
        ]}
      />
      <CategoryPicker
        eventId={event.id}
        categories={roster.categories}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={categoryId => setCategory(guests, categoryId)}
      />
    </>
  );
}
