import type {Category, Guest} from '@foyer/domain/model';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {EmptyState, SearchBar} from '../../../components';
import {formatGuestSubtitle, getGuestStatus} from '../guestLabels';
import {GuestRow} from '../GuestRow';
import type {GuestData} from '../useGuestData';
import {FilterBar} from './FilterBar';
import type {GuestSearch} from './useGuestSearch';

// Search results replace the rows, so the list must not follow the row that was on top.
const SCROLL_ANCHORING = {disabled: true};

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
  const {query, filters, matches} = search;
  const listRef = useRef<FlashListRef<Guest>>(null);
  const categoriesById = new Map<string | null, Category>(
    roster.categories.map(category => [category.id, category]),
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filters]);

  function renderGuest({item: guest}: {item: Guest}) {
    const category = categoriesById.get(guest.categoryId);
    const seat =
      event.seatingMode === 'assigned'
        ? roster.seatsByGuestId.get(guest.id)
        : undefined;
    const status = getGuestStatus(guest, seat !== undefined, event.seatingMode);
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
  }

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
        data={matches}
        keyExtractor={guest => guest.id}
        renderItem={renderGuest}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No guests match"
            message="Check the spelling, or remove a filter."
            action={{label: 'Show everyone', onPress: search.clearSearch}}
          />
        }
      />
    </>
  );
}
