import type {Category} from '@foyer/domain/model';
import {ScrollView} from 'react-native';
import {createThemedStyles, FilterChip, SearchBar} from '../../../components';
import type {DrawerFilter} from './DrawerList';

type Props = {
  categories: Category[];
  filter: DrawerFilter;
  onChange: (filter: DrawerFilter) => void;
};

export function DrawerFilters({categories, filter, onChange}: Props) {
  const styles = useStyles();
  return (
    <>
      <SearchBar
        value={filter.query}
        onChangeText={query => onChange({...filter, query})}
        placeholder="Find a guest"
        label="Find a guest"
      />
      {categories.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Category"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.chips}>
          {[{id: null, name: 'All'}, ...categories].map(({id, name}) => (
            <FilterChip
              key={id}
              role="radio"
              label={name}
              isSelected={filter.categoryId === id}
              onPress={() => onChange({...filter, categoryId: id})}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
}));
