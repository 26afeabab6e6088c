import {
  categoryDetailsSchema,
  suggestCategoryColour,
} from '@foyer/domain/categories';
import type {Category} from '@foyer/domain/model';
import {getErrorMessage, isRefusal} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {createRequestId} from '../../../api/requests';
import {Button, FormTextField, Notice, Sheet} from '../../../components';
import {useConfirmDiscard} from '../../../hooks/useDiscardWarning';
import {useOperationCaller} from '../../../hooks/useOperation';
import {ColourPicker} from './ColourPicker';

type Props = {
  eventId: string;
  categories: readonly Category[];
  /** The category to edit; absent for a new one. */
  category?: Category;
  onClose: () => void;
  onCreated?: (categoryId: string) => void;
  onDelete?: () => void;
};

export function CategorySheet({
  eventId,
  categories,
  category,
  onClose,
  onCreated,
  onDelete,
}: Props) {
  const callOperation = useOperationCaller();
  const confirmDiscard = useConfirmDiscard();
  const [requestId] = useState(createRequestId);
  const {
    control,
    handleSubmit,
    setError,
    formState: {errors, isDirty, isSubmitting},
  } = useForm({
    resolver: zodResolver(categoryDetailsSchema),
    defaultValues: {
      name: category?.name ?? '',
      colour: category?.colour ?? suggestCategoryColour(categories),
      inChargeName: category?.inChargeName ?? '',
      inChargePhone: category?.inChargePhone ?? '',
    },
  });

  const saveCategory = handleSubmit(async details => {
    try {
      if (category) {
        await callOperation('updateCategory', {
          eventId,
          categoryId: category.id,
          details,
        });
      } else {
        const {categoryId} = await callOperation('createCategory', {
          eventId,
          requestId,
          details,
        });
        onCreated?.(categoryId);
      }
      onClose();
    } catch (error) {
      setError(isRefusal(error, 'category_name_taken') ? 'name' : 'root', {
        message: getErrorMessage(error),
      });
    }
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={category ? 'Edit category' : 'New category'}
      onClose={requestClose}
      footer={
        <>
          {!!errors.root?.message && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <Button
            label={category ? 'Save' : 'Create category'}
            isLoading={isSubmitting}
            onPress={saveCategory}
          />
        </>
      }>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Family, Speakers, VIP…"
      />
      <Controller
        control={control}
        name="colour"
        render={({field}) => (
          <ColourPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="inChargeName"
        label="Person in charge (optional)"
        kind="name"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="inChargePhone"
        label="Their phone (optional)"
        kind="phone"
        autoComplete="off"
      />
      {onDelete && (
        <Button
          label="Delete category"
          variant="dangerText"
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
