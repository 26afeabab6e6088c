import {MAX_PARTY_SIZE} from '@foyer/domain/model';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {
  Button,
  FormTextField,
  Notice,
  Screen,
  SelectField,
  Stack,
  UpgradeNotice,
} from '../../../components';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {PartyFields} from '../../Options/components/PartyFields';
import {CategoryPicker} from '../categories/CategoryPicker';
import {ChangeNotice} from '../ChangeNotice';
import type {GuestData} from '../useGuestData';
import {useGuestForm, type EditedGuest} from './useGuestForm';

type Props = GuestData & {title: string; guest: EditedGuest | null};

export function GuestForm({title, event, roster, guest}: Props) {
  const {control, saveGuest, isSubmitting, serverError} = useGuestForm(
    event,
    guest,
  );
  const {field: categoryField} = useController({control, name: 'categoryId'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isReadOnly = useIsEventReadOnly(event.id);
  const category = roster.categories.find(({id}) => id === categoryField.value);

  const footer = (
    <>
      {!!serverError?.message &&
        (serverError.type === 'planLimit' ? (
          <UpgradeNotice message={serverError.message} />
        ) : (
          <Notice tone="danger" message={serverError.message} />
        ))}
      <Button
        label={guest ? 'Save changes' : 'Add to list'}
        isLoading={isSubmitting}
        isDisabled={isReadOnly}
        onPress={saveGuest}
      />
    </>
  );

  // Autofill would offer the host's own details, so it is off.
  return (
    <Screen title={title} subtitle={event.title} footer={footer}>
      <ChangeNotice eventId={event.id} />
      <Stack gap="lg">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          autoComplete="off"
          autoFocus={guest === null}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email (optional)"
          hint={guest ? undefined : 'Adding a guest doesn’t email them.'}
          kind="email"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone (optional)"
          kind="phone"
          autoComplete="off"
        />
        <SelectField
          label="Category"
          value={category?.name ?? 'No category'}
          onPress={() => setIsPickerOpen(true)}
        />
        <PartyFields
          control={control}
          questions={event.questions}
          maxPartySize={MAX_PARTY_SIZE}
          isHost
        />
        <FormTextField
          control={control}
          name="note"
          label="Private note (optional)"
          hint="Only you can see this."
          multiline
        />
      </Stack>
      <CategoryPicker
        eventId={event.id}
        categories={roster.categories}
        isVisible={isPickerOpen}
        selectedId={category?.id ?? null}
        onClose={() => setIsPickerOpen(false)}
        onSelect={categoryField.onChange}
      />
    </Screen>
  );
}
