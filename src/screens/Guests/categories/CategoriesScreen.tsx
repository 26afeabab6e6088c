import {formatCount, type Category} from '@foyer/domain/model';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ResourceView,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {useOperationCaller} from '../../../hooks/useOperation';
import type {ScreenProps} from '../../../navigation/routes';
import {ChangeNotice} from '../ChangeNotice';
import {formatGuestCounts} from '../guestLabels';
import {useGuestData} from '../useGuestData';
import {usePhoneDialer} from '../usePhoneDialer';
import {CategorySheet} from './CategorySheet';

export function CategoriesScreen({route}: ScreenProps<'Categories'>) {
  const {eventId} = route.params;
  const resource = useGuestData(eventId);
  const isReadOnly = useIsEventReadOnly(eventId);
  const callOperation = useOperationCaller();
  const dialPhone = usePhoneDialer();
  const confirm = useConfirm();
  const toast = useToast();
  const [sheet, setSheet] = useState<{category?: Category} | null>(null);
  const {categories = [], guests = []} =
    getResourceData(resource)?.roster ?? {};
  const listMembers = (categoryId: string | null) =>
    guests.filter(guest => guest.categoryId === categoryId);
  const uncategorisedCount = listMembers(null).length;
  const createAction = isReadOnly
    ? undefined
    : {label: 'New category', icon: Plus, onPress: () => setSheet({})};
  const editedCategory = sheet?.category;

  async function deleteCategory({id, name}: Category) {
    const memberCount = listMembers(id).length;
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message:
        memberCount > 0
          ? `Its ${formatCount(memberCount, 'guest')} will stay on the list without a category.`
          : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      setSheet(null);
      await callOperation('deleteCategory', {eventId, categoryId: id}).then(
        () => toast.showSuccess('Category deleted'),
        toast.showError,
      );
    }
  }

  function renderCategory(category: Category) {
    const {id, name, colour, inChargeName, inChargePhone} = category;
    const contact = inChargeName ?? inChargePhone;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={
          formatGuestCounts(listMembers(id)) +
          (contact ? `\nIn charge: ${contact}` : '')
        }
        leading={<Avatar name={name} colour={colour} />}
        actions={
          inChargePhone && (
            <IconButton
              icon={Phone}
              label={`Call ${contact}`}
              onPress={() => dialPhone(inChargePhone)}
            />
          )
        }
        onPress={isReadOnly ? undefined : () => setSheet({category})}
      />
    );
  }

  return (
    <Screen
      title="Categories"
      footer={
        createAction && categories.length > 0 && <Button {...createAction} />
      }>
      <ChangeNotice eventId={eventId} />
      <ResourceView resource={resource}>
        {() =>
          categories.length === 0 ? (
            <EmptyState
              illustration="categories"
              title="No categories yet"
              message="Group guests, such as Family or Speakers, to spot them by colour and see who has arrived."
              action={createAction}
            />
          ) : (
            <>
              {categories.map(renderCategory)}
              {uncategorisedCount > 0 && (
                <Text variant="small" colour="textSecondary" align="center">
                  {formatCount(uncategorisedCount, 'guest has', 'guests have')}{' '}
                  no category
                </Text>
              )}
            </>
          )
        }
      </ResourceView>
      {sheet && !isReadOnly && (
        <CategorySheet
          eventId={eventId}
          categories={categories}
          category={editedCategory}
          onClose={() => setSheet(null)}
          onDelete={editedCategory && (() => deleteCategory(editedCategory))}
        />
      )}
    </Screen>
  );
}
