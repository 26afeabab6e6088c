import {canReceiveNotifications} from '@foyer/domain/admission';
import type {Guest} from '@foyer/domain/model';
import {buildSearchIndex, searchGuests} from '@foyer/domain/search';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {Avatar, EmptyState, ListRow, SearchBar, Sheet} from '../../components';
import type {Roster} from '../../hooks/useRoster';
import {getGuestColour} from './getGuestColour';

type Props = {
  roster: Roster;
  onSelect: (guest: Guest) => void;
  onClose: () => void;
};

export function RecipientSheet({roster, onSelect, onClose}: Props) {
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => buildSearchIndex(roster.guests),
    [roster.guests],
  );
  return (
    <Sheet isVisible isScrollable={false} title="New message" onClose={onClose}>
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder="Name, email or phone"
      />
      <FlashList
        data={searchGuests(searchIndex, query)}
        keyExtractor={guest => guest.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No guests found"
            message="Check the spelling, or search by email or phone."
          />
        }
        renderItem={({item: guest}) => (
          <ListRow
            variant="plain"
            leading={
              <Avatar
                name={guest.name}
                colour={getGuestColour(roster, guest)}
              />
            }
            title={guest.name}
            subtitle={
              canReceiveNotifications(guest) ? guest.email : 'No email address'
            }
            onPress={() => onSelect(guest)}
          />
        )}
      />
    </Sheet>
  );
}
