import type {Guest} from '@foyer/domain/model';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {EmptyState, SearchBar} from '../../../components';
import {formatGuestSubtitle, getGuestStatus} from '../guestLabels';
import {GuestRow} from '../GuestRow';
import type {GuestData} from '../useGuestData';
import {FilterBar} from './FilterBar';
import type {GuestSearch} from './useGuestSearch';
import {useListedGuests} from './useListedGuests';

// Search results replace the rows, so the list must not follow the row that was on top.
const SCROLL_ANCHORING = {disabled: true};

function getGuestId(guest: Guest): string {
  return guest.id;
}

type Props = GuestData & {
  search: GuestSearch;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  header: ReactElement | null;
  onPress: (guest: Guest) => void;
  onLongPress?: (guest: Guest) => void;
};

export function GuestList({
  event,
  roster,
  search,
  selectedIds,
  header,
  onPress,
  onLongPress,
}: Props) {
  const {query, filters, matches, clearSearch} = search;
  const {listedGuests, handleListLayout} = useListedGuests(matches, query);
  const listRef = useRef<FlashListRef<Guest>>(null);
  const {seatingMode} = event;
  const {categories, seatsByGuestId} = roster;

  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [query, filters]);

  const renderGuest = useCallback(
    ({item: guest}: {item: Guest}) => {
      const category = categories.find(({id}) => id === guest.categoryId);
      const seat =
        seatingMode === 'assigned' ? seatsByGuestId.get(guest.id) : undefined;
      const status = getGuestStatus(guest, seat !== undefined, seatingMode);
      return (
        <GuestRow
          guest={guest}
          subtitle={formatGuestSubtitle(guest, category, seat)}
          colour={category?.colour}
          statusLabel={status.label}
          statusTone={status.tone}
          isSelected={selectedIds?.has(guest.id)}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      );
    },
    [
      categories,
      seatingMode,
      seatsByGuestId,
      selectedIds,
      onPress,
      onLongPress,
    ],
  );

  const emptyState = useMemo(
    () => (
      <EmptyState
        illustration="search"
        title="No guests match"
        message="Check the spelling, or remove a filter."
        action={{label: 'Show everyone', onPress: clearSearch}}
      />
    ),
    [clearSearch],
  );

  return (
    <>
      <SearchBar
        value={query}
        onChangeText={search.setQuery}
        placeholder="Name, email or phone"
        label="Search guests"
      />
      <FilterBar
        filters={filters}
        categories={roster.categories}
        seatingMode={event.seatingMode}
        onChange={search.setFilters}
      />
      <FlashList
        ref={listRef}
        data={listedGuests}
        keyExtractor={getGuestId}
        onLayout={handleListLayout}
        renderItem={renderGuest}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}
