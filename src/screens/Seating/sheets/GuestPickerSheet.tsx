import {formatPartyName, type Guest} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {
  Avatar,
  EmptyState,
  ListRow,
  SearchBar,
  Sheet,
} from '../../../components';
import {useGuestMatches} from '../useGuestMatches';

type Props = {
  title: string;
  guests: Guest[];
  getGuestColour: (guest: Guest) => string | null;
  /** Called after `onClose`. */
  onSelect: (guest: Guest) => void;
  onClose: () => void;
};

export function GuestPickerSheet({
  title,
  guests,
  getGuestColour,
  onSelect,
  onClose,
}: Props) {
  const [query, setQuery] = useState('');
  const matches = useGuestMatches(guests, query);
  const renderGuest = ({item: guest}: {item: Guest}) => (
    <ListRow
      variant="plain"
      title={formatPartyName(guest)}
      subtitle={guest.email}
      leading={<Avatar name={guest.name} colour={getGuestColour(guest)} />}
      onPress={() => {
        onClose();
        onSelect(guest);
      }}
    />
  );
  return (
    <Sheet isVisible isScrollable={false} title={title} onClose={onClose}>
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder="Find a guest"
      />
      <FlashList
        data={matches}
        renderItem={renderGuest}
        keyExtractor={guest => guest.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState illustration="search" title="No guests found" />
        }
      />
    </Sheet>
  );
}
