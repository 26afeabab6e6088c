import {
  createRegistrationSchema,
  type RegistrationResult,
} from '@foyer/domain/admission';
import {
  formatRemainingCapacity,
  REGISTRATION_NOTICES,
  type PublishedRegistrationView,
} from '@foyer/domain/guestView';
import {isRefusal} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {createRequestId} from '../../../api/requests';
import {
  Button,
  Chip,
  Divider,
  FormTextField,
  Notice,
} from '../../../components';
import {useDiscardWarning} from '../../../hooks/useDiscardWarning';
import {useOperation} from '../../../hooks/useOperation';
import {useSession} from '../../../hooks/useSession';
import {PartyFields} from '../../Options/components/PartyFields';
import {EventDetails} from '../components/EventDetails';
import {RefusalNotice} from './RefusalNotice';
import {RegistrationLayout} from './RegistrationLayout';

export type CompletedRegistration = RegistrationResult & {email: string};

type Props = {
  view: PublishedRegistrationView;
  onSubmit: () => void;
  onRegistered: (registration: CompletedRegistration) => void;
};
type Failure = {error: unknown; email: string; partySize: number};

export function RegistrationForm({view, onSubmit, onRegistered}: Props) {
  const {event} = view;
  const {account, profile} = useSession();
  const registerGuest = useOperation('registerGuest');
  const [requestId] = useState(createRequestId);
  const [failure, setFailure] = useState<Failure | null>(null);
  const schema = useMemo(() => createRegistrationSchema(event), [event]);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: profile?.name ?? '',
      email: account?.email ?? '',
      phone: profile?.phone ?? '',
      partySize: 1,
      companionNames: [],
      answers: {},
    },
  });
  useDiscardWarning(formState.isDirty);
  const joinWaitlist =
    view.state === 'waitlist' ||
    (event.waitlistEnabled && isRefusal(failure?.error, 'event_full'));
  const remainingCapacity = formatRemainingCapacity(view);

  const submitForm = handleSubmit(async values => {
    const {email, partySize} = values;
    onSubmit();
    try {
      onRegistered({
        ...(await registerGuest.run({
          ...values,
          slug: event.slug,
          requestId,
          joinWaitlist,
        })),
        email,
      });
    } catch (error) {
      setFailure({error, email, partySize});
    }
  });

  const footer = (
    <>
      {failure && (
        <RefusalNotice
          {...failure}
          slug={event.slug}
          canJoinWaitlist={event.waitlistEnabled}
        />
      )}
      <Button
        label={joinWaitlist ? 'Join the waitlist' : 'Register'}
        isLoading={registerGuest.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <RegistrationLayout event={event} footer={footer}>
      <EventDetails
        event={event}
        chip={
          remainingCapacity && <Chip tone="brand" label={remainingCapacity} />
        }
      />
      {event.description !== '' && <Divider />}
      {view.state === 'waitlist' && (
        <Notice {...REGISTRATION_NOTICES.waitlist} />
      )}
      <FormTextField control={control} name="name" label="Name" kind="name" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        editable={account === null}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        kind="phone"
      />
      <PartyFields
        control={control}
        questions={event.questions}
        maxPartySize={event.maxPartySize}
      />
    </RegistrationLayout>
  );
}
