import {formatSeatLocation, type Guest} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {Text} from '../../../components';
import {listRuleSummaries} from '../rules/ruleLabels';
import type {Designer} from '../useDesigner';
import {useGuestMatches} from '../useGuestMatches';
import type {SeatingData} from '../useSeatingData';
import {DrawerRow} from './DrawerRow';
import {MAX_DRAWER_FONT_SCALE} from './fontScale';

export type DrawerFilter = {query: string; categoryId: string | null};

function formatSubtitle(
  guest: Guest,
  {categories, seatsByGuestId, rules}: SeatingData,
): string {
  const seat = seatsByGuestId.get(guest.id);
  const categoryName = categories.find(({id}) => id === guest.categoryId)?.name;
  const details = seat
    ? [formatSeatLocation(seat)]
    : listRuleSummaries(rules, guest.id);
  return [categoryName ?? [], details].flat().join(' · ');
}

function getEmptyMessage(
  {query, categoryId}: DrawerFilter,
  {seatableGuests}: SeatingData,
): string {
  if (seatableGuests.length === 0) {
    return 'They appear here as they register.';
  }
  if (query !== '') {
    return 'No guests found. Check the spelling or the category.';
  }
  return categoryId
    ? 'Everyone in this category has a seat.'
    : 'Search to find a guest on the plan.';
}

type Props = {
  designer: Designer;
  filter: DrawerFilter;
  onSelect: (guestId: string) => void;
};

/** Lists the unseated guests. A query also finds the seated ones. */
export function DrawerList({
  designer: {seating, controller, isEditable},
  filter,
  onSelect,
}: Props) {
  const {query, categoryId} = filter;
  const candidates =
    query.trim() === '' ? seating.unseatedGuests : seating.seatableGuests;
  const matches = useGuestMatches(candidates, query);
  const guests = useMemo(
    () =>
      matches.filter(
        guest => categoryId === null || guest.categoryId === categoryId,
      ),
    [matches, categoryId],
  );
  return (
    <FlashList
      data={guests}
      keyExtractor={guest => guest.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      ListEmptyComponent={
        <Text
          variant="small"
          colour="textSecondary"
          maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}>
          {getEmptyMessage(filter, seating)}
        </Text>
      }
      renderItem={({item: guest}) => (
        <DrawerRow
          guest={guest}
          subtitle={formatSubtitle(guest, seating)}
          colour={seating.getGuestColour(guest)}
          isSeated={seating.seatsByGuestId.has(guest.id)}
          isDraggable={isEditable}
          controller={controller}
          onPress={onSelect}
        />
      )}
    />
  );
}
