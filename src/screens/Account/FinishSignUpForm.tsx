import {newProfileSchema} from '@foyer/domain/accounts';
import {getErrorMessage} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {Button, FormTextField, Notice, Stack, Text} from '../../components';
import {RolePicker} from './RolePicker';
import {useCompleteSignUp} from './useCompleteSignUp';

/** Resumes a sign-up that stopped after the Auth user was created and before its profile was. */
export function FinishSignUpForm({email}: {email: string}) {
  const completeSignUp = useCompleteSignUp();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: {role: 'host' as const, name: ''},
  });
  const {field: roleField} = useController({control, name: 'role'});

  const submitForm = handleSubmit(values =>
    completeSignUp(values).catch(error =>
      setError('root', {message: getErrorMessage(error)}),
    ),
  );

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          Finish setting up
        </Text>
        <Text colour="textSecondary">
          Your account for {email} is nearly ready.
        </Text>
      </Stack>
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {!!formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
      <Button
        label="Continue"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
