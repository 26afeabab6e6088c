import {signInSchema} from '@foyer/domain/accounts';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {requestPasswordReset} from '../../api/auth';
import {getAuthErrorMessage} from '../../api/authErrors';
import {Button, FormTextField, Notice, Sheet, Text} from '../../components';
import {useBackend} from '../../services';

const resetSchema = signInSchema.pick({email: true});

export function PasswordResetSheet({
  initialEmail,
  onClose,
}: {
  initialEmail: string;
  onClose: () => void;
}) {
  const backend = useBackend();
  const {control, handleSubmit, setError, getValues, formState} = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: {email: initialEmail},
  });
  const {isSubmitSuccessful, isSubmitting} = formState;

  const submitForm = handleSubmit(({email}) =>
    requestPasswordReset(backend, email).catch(error =>
      setError('email', {message: getAuthErrorMessage(error)}),
    ),
  );

  return (
    <Sheet isVisible title="Reset your password" onClose={onClose}>
      {isSubmitSuccessful ? (
        <>
          <Notice
            tone="success"
            title="Check your inbox"
            message={`If ${getValues('email').trim()} has an account, a link to choose a new password is on its way.`}
          />
          <Button label="Back to sign-in" onPress={onClose} />
        </>
      ) : (
        <>
          <Text colour="textSecondary">
            We’ll email you a link to choose a new one.
          </Text>
          <FormTextField
            control={control}
            name="email"
            label="Email"
            kind="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            label="Send reset link"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </Sheet>
  );
}
