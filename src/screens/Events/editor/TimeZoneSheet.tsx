import {formatTimeZone} from '@foyer/domain/time';
import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {EmptyState, Icon, ListRow, SearchBar, Sheet} from '../../../components';
import {searchTimeZones} from './searchTimeZones';

type Props = {
  timeZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
};

export function TimeZoneSheet({timeZone, onSelect, onClose}: Props) {
  const [query, setQuery] = useState('');
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title="Time zone"
      subtitle={`Set to ${formatTimeZone(timeZone)}`}
      onClose={onClose}>
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder="City or country"
      />
      <FlashList
        data={searchTimeZones(query)}
        keyExtractor={({name}) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No match"
            message="Try the country or a large city nearby."
          />
        }
        renderItem={({item: {name, description}}) => (
          <ListRow
            variant="plain"
            title={formatTimeZone(name)}
            subtitle={description}
            trailing={
              name === timeZone && <Icon icon={Check} colour="brandText" />
            }
            onPress={() => onSelect(name)}
          />
        )}
      />
    </Sheet>
  );
}
