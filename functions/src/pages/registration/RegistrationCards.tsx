/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {RegistrationResult} from '@foyer/domain/admission';
import {
  getNextStepMessage,
  REGISTRATION_NOTICES,
  type PublicEvent,
  type PublishedRegistrationView,
} from '@foyer/domain/guestView';
import {buildRegistrationUrl} from '@foyer/domain/links';
import {MAX_EMAIL_LENGTH} from '@foyer/domain/model';
import {
  CalendarCheck,
  CalendarPlus,
  Check,
  DoorClosed,
  Hourglass,
  MailCheck,
  Users,
} from 'lucide-preact';
import {Outcome} from '../components/Outcome';
import {Form, FormFailure, TextField} from '../forms/Fields';
import {createFormState, type FormState} from '../forms/formState';
import {useBasePath} from '../pageUrls';
import {RegistrationForm} from './RegistrationForm';

const UNAVAILABLE_ICONS = {
  full: Users,
  closed: DoorClosed,
  ended: CalendarCheck,
};

function ResendLinkForm({form, action}: {form: FormState; action: string}) {
  return (
    <details open={form.statusCode !== 200}>
      <summary class="link">Lost your link or ticket?</summary>
      <Form action={action} intent="resendLink">
        <FormFailure form={form} />
        <TextField
          form={form}
          name="linkEmail"
          label="Email you registered with"
          maxLength={MAX_EMAIL_LENGTH}
          type="email"
          autocomplete="email"
        />
        <button class="button outlined">Send my link</button>
      </Form>
    </details>
  );
}

type RegistrationCardProps = {
  view: PublishedRegistrationView;
  registrationForm?: FormState;
  resendForm?: FormState;
};

export function RegistrationCard({
  view,
  registrationForm = createFormState(),
  resendForm = createFormState(),
}: RegistrationCardProps) {
  const {state, event} = view;
  // The fragment scrolls the response to this card.
  const action = `${buildRegistrationUrl(useBasePath(), event.slug)}#register`;
  return (
    <>
      {state === 'open' || state === 'waitlist' ? (
        <RegistrationForm view={view} form={registrationForm} action={action} />
      ) : (
        <Outcome
          icon={UNAVAILABLE_ICONS[state]}
          title={REGISTRATION_NOTICES[state].title}>
          {registrationForm.failure?.reason === 'already_registered'
            ? registrationForm.failure.message
            : REGISTRATION_NOTICES[state].message}
        </Outcome>
      )}
      {state !== 'ended' && (
        <ResendLinkForm form={resendForm} action={action} />
      )}
    </>
  );
}

type ConfirmationProps = {
  event: PublicEvent;
  status: RegistrationResult['status'];
  email: string;
};

/** Never links the guest page: anyone can type any address, so that link travels only by email. */
export function ConfirmationCard({event, status, email}: ConfirmationProps) {
  const registrationPath = buildRegistrationUrl(useBasePath(), event.slug);
  const emailNote = (
    <>
      We’ve sent a confirmation to <b>{email}</b>.
    </>
  );
  if (status === 'waitlisted') {
    return (
      <Outcome icon={Hourglass} tone="info" title="You’re on the waitlist">
        {emailNote} We’ll write again as soon as there’s room.
      </Outcome>
    );
  }
  return (
    <>
      <Outcome icon={Check} tone="success" title="You’re registered">
        {emailNote} {getNextStepMessage(event)}
      </Outcome>
      <a class="button outlined" href={`${registrationPath}/calendar.ics`}>
        <CalendarPlus size={20} />
        Add to calendar
      </a>
      <a class="link" href={registrationPath}>
        Register someone else
      </a>
    </>
  );
}

export function LinkSentCard({
  event,
  email,
}: Omit<ConfirmationProps, 'status'>) {
  return (
    <>
      <Outcome icon={MailCheck} tone="success" title="Check your inbox">
        If <b>{email}</b> is on the list, your link is on its way. Look in your
        spam folder too.
      </Outcome>
      <a class="link" href={buildRegistrationUrl(useBasePath(), event.slug)}>
        Back to the event
      </a>
    </>
  );
}
