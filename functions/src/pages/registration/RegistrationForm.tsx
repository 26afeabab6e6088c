/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  formatRemainingCapacity,
  REGISTRATION_NOTICES,
  type PublishedRegistrationView,
} from '@foyer/domain/guestView';
import {
  formatCount,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from '@foyer/domain/model';
import {Notice} from '../components/Notice';
import {Form, FormFailure, RequestIdField, TextField} from '../forms/Fields';
import type {FormState} from '../forms/formState';
import {PartyFields} from '../forms/PartyFields';
import {getShownPersonCount, needsCompanionStep} from './companionStep';

type Props = {view: PublishedRegistrationView; form: FormState; action: string};

function AlreadyRegistered({form, action}: Props) {
  return (
    <Form action={action} intent="resendLink">
      <input type="hidden" name="linkEmail" value={form.values.email} />
      <Notice tone="danger" title="Already registered.">
        {form.values.email} is on the list. Its confirmation email links to your
        guest page.
      </Notice>
      <button class="button outlined">Email me my link again</button>
    </Form>
  );
}

function RegistrationNotice(props: Props) {
  const {view, form} = props;
  if (form.failure?.reason === 'already_registered') {
    return <AlreadyRegistered {...props} />;
  }
  if (needsCompanionStep(view.event, form.values)) {
    return (
      <Notice tone="info" title="One more step">
        Tell us about the people coming with you below, then send the form
        again.
      </Notice>
    );
  }
  if (
    view.state === 'waitlist' &&
    (form.failure === null || form.failure.reason === 'event_full')
  ) {
    const {title, message} = REGISTRATION_NOTICES.waitlist;
    return (
      <Notice tone="info" title={title}>
        {message}
      </Notice>
    );
  }
  if (form.failure?.reason === 'event_full' && view.remainingCapacity) {
    return (
      <Notice tone="danger" title={form.failure.message}>
        There’s only room for{' '}
        {formatCount(view.remainingCapacity, 'more person', 'more people')}.
        Choose a smaller party
        {view.event.waitlistEnabled && ', or join the waitlist'}.
      </Notice>
    );
  }
  if (Object.keys(form.errors).length > 0) {
    return <Notice tone="danger" title="Check the marked fields." />;
  }
  return <FormFailure form={form} />;
}

export function RegistrationForm(props: Props) {
  const {view, form, action} = props;
  const {event} = view;
  const isWaitlistOnly = view.state === 'waitlist';
  const isWaitlistOffered =
    isWaitlistOnly ||
    (event.waitlistEnabled && form.failure?.reason === 'event_full');
  const shownPersonCount = getShownPersonCount(event, form.values);
  const remainingCapacityLabel = formatRemainingCapacity(view);

  return (
    <>
      <div class="row heading-row">
        <h2>{isWaitlistOnly ? 'Waitlist' : 'Registration'}</h2>
        {remainingCapacityLabel && (
          <span class="chip brand-tone">{remainingCapacityLabel}</span>
        )}
      </div>
      <RegistrationNotice {...props} />
      <Form action={action} intent="register">
        <RequestIdField form={form} />
        <TextField
          form={form}
          name="name"
          label="Name"
          maxLength={MAX_NAME_LENGTH}
          autocomplete="name"
        />
        <TextField
          form={form}
          name="email"
          label="Email"
          maxLength={MAX_EMAIL_LENGTH}
          type="email"
          autocomplete="email"
        />
        <TextField
          form={form}
          name="phone"
          label="Phone"
          maxLength={MAX_PHONE_LENGTH}
          type="tel"
          autocomplete="tel"
          isOptional
        />
        <PartyFields
          form={form}
          questions={event.questions}
          maxPartySize={event.maxPartySize}
          shownPersonCount={shownPersonCount}
        />
        <input type="hidden" name="shownPersonCount" value={shownPersonCount} />
        {shownPersonCount === 1 && event.maxPartySize > 1 && (
          <small>Bringing others? We’ll ask about them next.</small>
        )}
        {!isWaitlistOnly && (
          <button class="button" type="submit">
            Register
          </button>
        )}
        {isWaitlistOffered && (
          <button
            class={isWaitlistOnly ? 'button' : 'button outlined'}
            type="submit"
            name="joinWaitlist"
            value="true">
            Join the waitlist
          </button>
        )}
      </Form>
    </>
  );
}
