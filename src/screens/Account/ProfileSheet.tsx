import {profileSchema} from '@foyer/domain/accounts';
import type {User} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {updateProfile} from '../../api/users';
import {
  Button,
  FormTextField,
  Notice,
  OfflineNotice,
  Sheet,
  useToast,
} from '../../components';
import {useConfirmDiscard} from '../../hooks/useDiscardWarning';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useBackend} from '../../services';

export function ProfileSheet({
  profile,
  onClose,
}: {
  profile: User;
  onClose: () => void;
}) {
  const backend = useBackend();
  const toast = useToast();
  const isOnline = useIsOnline();
  const confirmDiscard = useConfirmDiscard();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {name: profile.name, phone: profile.phone ?? ''},
  });
  const {errors, isDirty, isSubmitting} = formState;

  const submitForm = handleSubmit(async fields => {
    try {
      await updateProfile(backend, profile.id, fields);
      toast.showSuccess('Profile saved');
      onClose();
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title="Your profile"
      subtitle={profile.email}
      onClose={closeSheet}>
      <FormTextField control={control} name="name" label="Name" kind="name" />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        kind="phone"
      />
      {!!errors.root?.message && (
        <Notice tone="danger" message={errors.root.message} />
      )}
      {!isOnline && (
        <OfflineNotice message="You’re offline. Connect to save your profile." />
      )}
      <Button
        label="Save profile"
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </Sheet>
  );
}
