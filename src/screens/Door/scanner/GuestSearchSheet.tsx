import {formatSeatLocation, type Guest} from '@foyer/domain/model';
import {buildSearchIndex, searchGuests} from '@foyer/domain/search';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {EmptyState, SearchBar, Sheet} from '../../../components';
import {getGuestStatus} from '../../Guests/guestLabels';
import {GuestRow} from '../../Guests/GuestRow';
import {
  formatCompanions,
  getGuestCategory,
  getGuestSeat,
  joinDetails,
  type DoorData,
} from '../doorData';

type Props = {
  data: DoorData;
  onSelect: (guest: Guest) => void;
  onAddWalkIn: (name: string) => void;
  onClose: () => void;
};

function GuestSearchList({
  data,
  onSelect,
  onAddWalkIn,
}: Omit<Props, 'onClose'>) {
  const {event, roster} = data;
  const [query, setQuery] = useState('');
  const index = useMemo(() => buildSearchIndex(roster.guests), [roster.guests]);
  const guests = useMemo(() => searchGuests(index, query), [index, query]);

  function renderGuest({item: guest}: {item: Guest}) {
    const seat = getGuestSeat(data, guest);
    const isNotable =
      guest.checkedInAt !== null || guest.replyStatus === 'notComing';
    const status = isNotable
      ? getGuestStatus(guest, seat !== undefined, event.seatingMode)
      : null;
    return (
      <GuestRow
        guest={guest}
        subtitle={[
          joinDetails(
            seat && formatSeatLocation(seat),
            formatCompanions(guest),
          ),
          guest.email ?? guest.phone,
        ]
          .filter(Boolean)
          .join('\n')}
        colour={getGuestCategory(roster, guest)?.colour}
        statusLabel={status?.label}
        statusTone={status?.tone}
        onPress={onSelect}
      />
    );
  }

  return (
    <>
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder="Name, email or phone"
        autoFocus
      />
      <FlashList
        data={guests}
        renderItem={renderGuest}
        keyExtractor={guest => guest.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={
              roster.guests.length === 0 ? 'No guests yet' : 'Nobody matches'
            }
            message="If they aren’t on the list, add them here."
            action={{
              label: 'Add as a walk-in',
              onPress: () =>
                onAddWalkIn(/[\d@]/.test(query) ? '' : query.trim()),
            }}
          />
        }
      />
    </>
  );
}

/** Open while mounted. */
export function GuestSearchSheet({onClose, ...listProps}: Props) {
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title="Find a guest"
      subtitle="Tap a guest to check them in"
      onClose={onClose}>
      <GuestSearchList {...listProps} />
    </Sheet>
  );
}
