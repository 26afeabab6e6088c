import type {Category, SeatingMode} from '@foyer/domain/model';
import type {GuestFilters} from '@foyer/domain/search';
import {memo, useState} from 'react';
import {ScrollView} from 'react-native';
import {
  createThemedStyles,
  FilterChip,
  OptionSheet,
  type Option,
} from '../../../components';
import {REPLY_OPTIONS} from '../guestLabels';

const SEAT_OPTIONS = [
  {value: true, label: 'Seated'},
  {value: false, label: 'No seat'},
];
const CHECK_IN_OPTIONS = [
  {value: true, label: 'Checked in'},
  {value: false, label: 'Not arrived'},
];

type FilterMenuProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

function FilterMenu<Value>({
  title,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <FilterChip
        label={selectedOption?.label ?? title}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Option<Value> | null>
        isVisible={isOpen}
        title={title}
        options={[
          {value: null, label: 'Everyone'},
          ...options.map(option => ({...option, value: option})),
        ]}
        selectedValue={selectedOption ?? null}
        onClose={() => setIsOpen(false)}
        onSelect={option => onChange(option?.value)}
      />
    </>
  );
}

type Props = {
  filters: GuestFilters;
  categories: readonly Category[];
  seatingMode: SeatingMode;
  onChange: (filters: GuestFilters) => void;
};

export const FilterBar = memo(function FilterBarContent({
  filters,
  categories,
  seatingMode,
  onChange,
}: Props) {
  const styles = useStyles();
  const categoryOptions: Option<string | null>[] = [
    ...categories.map(({id, name, colour}) => ({
      value: id,
      label: name,
      colour,
    })),
    {value: null, label: 'No category'},
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      <FilterMenu
        title="Category"
        options={categoryOptions}
        value={filters.categoryId}
        onChange={categoryId => onChange({...filters, categoryId})}
      />
      {seatingMode === 'assigned' && (
        <FilterMenu
          title="Seat"
          options={SEAT_OPTIONS}
          value={filters.isSeated}
          onChange={isSeated => onChange({...filters, isSeated})}
        />
      )}
      <FilterMenu
        title="Check-in"
        options={CHECK_IN_OPTIONS}
        value={filters.isCheckedIn}
        onChange={isCheckedIn => onChange({...filters, isCheckedIn})}
      />
      <FilterMenu
        title="Reply"
        options={REPLY_OPTIONS}
        value={filters.replyStatus}
        onChange={replyStatus => onChange({...filters, replyStatus})}
      />
    </ScrollView>
  );
});

const useStyles = createThemedStyles(({spacing}) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  chips: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
}));
