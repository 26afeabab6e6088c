import {formatCount, type Guest} from '@foyer/domain/model';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useCallback, useMemo} from 'react';
import {
  EmptyState,
  IconButton,
  ResourceView,
  Screen,
  useIsKeyboardVisible,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import type {ScreenProps} from '../../../navigation/routes';
import {ChangeNotice} from '../ChangeNotice';
import {formatGuestCounts} from '../guestLabels';
import {GuestSheet} from '../sheet/GuestSheet';
import {useGuestData, type GuestData} from '../useGuestData';
import {AddGuestButtons, FirstGuestPrompt} from './AddGuestActions';
import {GuestList} from './GuestList';
import {ListMenu} from './ListMenu';
import {ListShortcuts} from './ListShortcuts';
import {SelectionActions} from './SelectionActions';
import {NO_GUESTS, useGuestSearch} from './useGuestSearch';
import {useSelection} from './useSelection';

export function GuestsScreen({route, navigation}: ScreenProps<'Guests'>) {
  const {eventId, guestId} = route.params;
  const resource = useGuestData(eventId);
  const data = getResourceData(resource);
  const isReadOnly = useIsEventReadOnly(eventId);
  // The keyboard leaves little room for search results, so the shortcuts and buttons give way.
  const isKeyboardVisible = useIsKeyboardVisible();
  const search = useGuestSearch(data?.roster);
  const {selectedIds, toggleGuest, selectGuests, endSelection} = useSelection();
  const openGuest = useCallback(
    ({id}: Guest) => navigation.setParams({guestId: id}),
    [navigation],
  );

  const guests = data?.roster.guests ?? NO_GUESTS;
  const countsLabel = useMemo(() => formatGuestCounts(guests), [guests]);
  const selectedGuests =
    selectedIds && guests.filter(({id}) => selectedIds.has(id));
  const openedGuest =
    guestId === undefined ? undefined : data?.roster.guestsById.get(guestId);
  const isFiltered = search.matches.length < guests.length;
  const isSearching = isFiltered || search.query !== '' || isKeyboardVisible;
  const startSelection = useCallback(() => selectGuests([]), [selectGuests]);
  const shortcuts = useMemo(
    () => <ListShortcuts eventId={eventId} guests={guests} />,
    [eventId, guests],
  );

  function renderActions({event}: GuestData) {
    if (!selectedIds) {
      return (
        <ListMenu
          event={event}
          canSelect={!isReadOnly && guests.length > 0}
          onSelectGuests={startSelection}
        />
      );
    }
    const isAllSelected = search.matches.every(({id}) => selectedIds.has(id));
    return (
      <IconButton
        icon={CheckCheck}
        label={isAllSelected ? 'Clear selection' : 'Select all'}
        variant={isAllSelected ? 'primary' : 'outline'}
        onPress={() => selectGuests(isAllSelected ? [] : search.matches)}
      />
    );
  }

  function renderFooter(guestData: GuestData) {
    return selectedGuests ? (
      <SelectionActions
        {...guestData}
        guests={selectedGuests}
        onDone={endSelection}
      />
    ) : (
      !isKeyboardVisible && <AddGuestButtons eventId={eventId} />
    );
  }

  function renderContent(guestData: GuestData) {
    if (guests.length === 0) {
      return isReadOnly ? (
        <EmptyState illustration="guests" title="No guests" />
      ) : (
        <FirstGuestPrompt eventId={eventId} />
      );
    }
    return (
      <GuestList
        {...guestData}
        search={search}
        selectedIds={selectedIds}
        header={isReadOnly || isSearching ? null : shortcuts}
        onPress={selectedIds ? toggleGuest : openGuest}
        onLongPress={isReadOnly ? undefined : toggleGuest}
      />
    );
  }

  const subtitle = isFiltered
    ? `${search.matches.length.toLocaleString('en-GB')} of ${formatCount(guests.length, 'guest')}`
    : countsLabel;
  return (
    <Screen
      layout="fixed"
      title={
        selectedGuests
          ? `${formatCount(selectedGuests.length, 'guest')} selected`
          : 'Guests'
      }
      subtitle={guests.length > 0 ? subtitle : undefined}
      actions={data && renderActions(data)}
      footer={data && !isReadOnly && guests.length > 0 && renderFooter(data)}>
      {data && <ChangeNotice eventId={eventId} />}
      <ResourceView resource={resource}>{renderContent}</ResourceView>
      {data && openedGuest && (
        <GuestSheet
          {...data}
          guest={openedGuest}
          isReadOnly={isReadOnly}
          onClose={() => navigation.setParams({guestId: undefined})}
        />
      )}
    </Screen>
  );
}
