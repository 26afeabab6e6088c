import {createPartyDetailsSchema} from '@foyer/domain/admission';
import {isGuest} from '@foyer/domain/guestView';
import {getErrorMessage} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Button, Notice, Screen, Stack, Text, useToast} from '../../components';
import {useDiscardWarning} from '../../hooks/useDiscardWarning';
import {useOperation} from '../../hooks/useOperation';
import {useAppNavigation, type ScreenProps} from '../../navigation/routes';
import type {Registration} from '../../store/ticketsSlice';
import {PartyFields} from '../Options/components/PartyFields';
import {RegistrationGate} from './components/RegistrationGate';

function ReplyForm({event, registrant}: Registration) {
  const {partySize, companionNames, answers} = registrant;
  const navigation = useAppNavigation();
  const toast = useToast();
  const setReply = useOperation('setReply');
  const [error, setError] = useState<unknown>(null);
  // Read once, so that the labels do not change while the reply is saved.
  const [isConfirmed] = useState(
    isGuest(registrant) && registrant.replyStatus === 'coming',
  );
  // Only the host can enlarge a party.
  const partyRules = {questions: event.questions, maxPartySize: partySize};
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      createPartyDetailsSchema(partyRules, {storedAnswers: answers}),
    ),
    defaultValues: {partySize, companionNames, answers},
  });
  const allowLeaving = useDiscardWarning(formState.isDirty);

  const submitForm = handleSubmit(async values => {
    try {
      await setReply.run({
        eventId: event.id,
        guestId: registrant.id,
        replyStatus: 'coming',
        ...values,
      });
      toast.showSuccess(
        isConfirmed ? 'Details saved' : 'The host knows you’re coming',
      );
      allowLeaving();
      navigation.goBack();
    } catch (replyError) {
      setError(replyError);
    }
  });

  const footer = (
    <>
      {error !== null && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      <Button
        label={isConfirmed ? 'Save' : 'Send reply'}
        isLoading={setReply.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title={isConfirmed ? 'Your details' : 'Your reply'}
      subtitle={event.title}
      footer={footer}>
      {!isConfirmed && (
        <Stack gap="xs">
          <Text role="heading" variant="title">
            Glad you can come
          </Text>
          <Text colour="textSecondary">
            The host needs a few details first.
          </Text>
        </Stack>
      )}
      <PartyFields
        control={control}
        {...partyRules}
        guestName={registrant.name}
      />
      <Text variant="small" colour="textSecondary">
        To bring more people, message the host.
      </Text>
    </Screen>
  );
}

export function GuestReplyScreen({route}: ScreenProps<'GuestReply'>) {
  return (
    <RegistrationGate {...route.params}>
      {registration => <ReplyForm {...registration} />}
    </RegistrationGate>
  );
}
