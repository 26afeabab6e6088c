import {signInSchema, signUpSchema} from '@foyer/domain/accounts';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {createAuthUser, signIn} from '../../api/auth';
import {getAuthErrorMessage} from '../../api/authErrors';
import {
  Button,
  FormTextField,
  Notice,
  SegmentedControl,
} from '../../components';
import {useBackend} from '../../services';
import {PasswordResetSheet} from './PasswordResetSheet';
import {RolePicker} from './RolePicker';
import {useCompleteSignUp} from './useCompleteSignUp';

const MODE_OPTIONS = [
  {value: 'signIn', label: 'Sign in'},
  {value: 'signUp', label: 'Create account'},
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

/** Both modes share one form, so that switching keeps what was typed. */
const signInFormSchema = signInSchema.extend({
  name: z.string(),
  role: signUpSchema.shape.role,
});

export function CredentialsForm({onSubmit}: {onSubmit: (mode: Mode) => void}) {
  const backend = useBackend();
  const completeSignUp = useCompleteSignUp();
  const [mode, setMode] = useState<Mode>('signUp');
  const [isResetVisible, setIsResetVisible] = useState(false);
  const isSignUp = mode === 'signUp';
  const {
    control,
    handleSubmit,
    setError,
    setFocus,
    setValue,
    getValues,
    reset,
    formState,
  } = useForm<z.input<typeof signUpSchema>>({
    resolver: zodResolver(isSignUp ? signUpSchema : signInFormSchema),
    defaultValues: {role: 'host', name: '', email: '', password: ''},
  });
  const {field: roleField} = useController({control, name: 'role'});

  // While signed out, only a registration or guest link opens a screen above this one.
  const isLinkOpen = useNavigationState(state => state.index > 0);
  useEffect(() => {
    if (isLinkOpen) {
      setValue('role', 'guest');
    }
  }, [isLinkOpen, setValue]);

  const submitForm = handleSubmit(async values => {
    onSubmit(mode);
    try {
      if (isSignUp) {
        await createAuthUser(backend, values);
        await completeSignUp(values);
      } else {
        await signIn(backend, values);
      }
    } catch (error) {
      setError('root', {message: getAuthErrorMessage(error)});
    }
  });

  function changeMode(nextMode: Mode) {
    reset(getValues());
    setMode(nextMode);
  }

  return (
    <>
      <SegmentedControl
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      {isSignUp && (
        <>
          <RolePicker value={roleField.value} onChange={roleField.onChange} />
          <FormTextField
            control={control}
            name="name"
            label="Name"
            kind="name"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('email')}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        kind="password"
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        placeholder={isSignUp ? '8+ characters' : undefined}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {!!formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      {!isSignUp && (
        <Button
          label="Forgot your password?"
          variant="text"
          size="small"
          onPress={() => setIsResetVisible(true)}
        />
      )}
      {isResetVisible && (
        <PasswordResetSheet
          initialEmail={getValues('email')}
          onClose={() => setIsResetVisible(false)}
        />
      )}
    </>
  );
}
