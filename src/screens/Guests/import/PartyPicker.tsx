import type {Guest} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {EmptyState, ResourceView, SearchBar, Sheet} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useRoster} from '../../../hooks/useRoster';
import {GuestRow} from '../GuestRow';
import {useGuestSearch} from '../list/useGuestSearch';

type Props = {
  eventId: string;
  personName: string;
  onClose: () => void;
  onSelect: (guest: Guest) => void;
};

export function PartyPicker({eventId, personName, onClose, onSelect}: Props) {
  const resource = useRoster(eventId);
  const {query, setQuery, matches} = useGuestSearch(
    getResourceData(resource) ?? undefined,
  );
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title="Whose party?"
      subtitle={`${personName} will share their ticket`}
      onClose={onClose}>
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder="Name, email or phone"
        label="Search guests"
      />
      <ResourceView resource={resource}>
        {() => (
          <FlashList
            data={matches}
            keyExtractor={guest => guest.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{disabled: true}}
            renderItem={({item}) => (
              <GuestRow
                guest={item}
                subtitle={item.email ?? item.phone}
                onPress={onSelect}
              />
            )}
            ListEmptyComponent={
              <EmptyState illustration="search" title="No guests match" />
            }
          />
        )}
      </ResourceView>
    </Sheet>
  );
}
