import type {Category} from '@foyer/domain/model';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {OptionSheet, type Option} from '../../../components';
import {CategorySheet} from './CategorySheet';

const NEW_CATEGORY = Symbol('newCategory');

type Props = {
  eventId: string;
  categories: readonly Category[];
  isVisible: boolean;
  selectedId?: string | null;
  onClose: () => void;
  onSelect: (categoryId: string | null) => void;
};

export function CategoryPicker({
  eventId,
  categories,
  isVisible,
  selectedId,
  onClose,
  onSelect,
}: Props) {
  const [isCreating, setIsCreating] = useState(false);
  const options: Option<string | null | typeof NEW_CATEGORY>[] = [
    ...categories.map(({id, name, colour}) => ({
      value: id,
      label: name,
      colour,
    })),
    {value: null, label: 'No category'},
    {value: NEW_CATEGORY, label: 'New category', icon: Plus},
  ];
  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title="Category"
        options={options}
        selectedValue={selectedId}
        onClose={onClose}
        onSelect={value =>
          value === NEW_CATEGORY ? setIsCreating(true) : onSelect(value)
        }
      />
      {isCreating && (
        <CategorySheet
          eventId={eventId}
          categories={categories}
          onClose={() => setIsCreating(false)}
          onCreated={onSelect}
        />
      )}
    </>
  );
}
