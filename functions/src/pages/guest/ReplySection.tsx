/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isReplyPending} from '@foyer/domain/guestView';
import type {Event, Guest} from '@foyer/domain/model';
import {
  formatPartyAnswers,
  getActiveQuestions,
  getPersonNames,
} from '@foyer/domain/questions';
import type {ComponentChildren} from 'preact';
import {Form} from '../forms/Fields';
import type {FormState} from '../forms/formState';
import {PartyFields} from '../forms/PartyFields';

type Props = {event: Event; guest: Guest; form: FormState; pagePath: string};

type ConfirmedActionProps = {
  pagePath: string;
  intent: string;
  summary: string;
  label: string;
  children: ComponentChildren;
};

/** A destructive action behind a disclosure that states its consequence. */
function ConfirmedAction({
  pagePath,
  intent,
  summary,
  label,
  children,
}: ConfirmedActionProps) {
  return (
    <details>
      <summary class="link">{summary}</summary>
      <Form action={pagePath} intent={intent}>
        <p class="secondary">{children}</p>
        <button class="button destructive">{label}</button>
      </Form>
    </details>
  );
}

function ReplyForm({
  event,
  guest,
  form,
  pagePath,
  label,
}: Props & {label: string}) {
  return (
    <Form action={pagePath} intent="confirm">
      <PartyFields
        form={form}
        questions={event.questions}
        maxPartySize={guest.partySize}
      />
      <button class="button">{label}</button>
    </Form>
  );
}

function DeclineAction({guest, pagePath}: Props) {
  const isInvitation = isReplyPending(guest);
  return (
    <ConfirmedAction
      pagePath={pagePath}
      intent="decline"
      summary="I can’t come"
      label={
        isInvitation ? 'Decline the invitation' : 'Cancel my registration'
      }>
      We’ll tell the host and give up your{' '}
      {guest.partySize > 1 ? 'party’s places' : 'place'}.
      {guest.ticketCode && ' Your ticket will stop working.'} You can come back
      while there’s room.
    </ConfirmedAction>
  );
}

/** For a guest who is invited or not coming. */
export function ReplyPrompt(props: Props) {
  const isInvitation = isReplyPending(props.guest);
  return (
    <section class="card stack">
      <h2>{isInvitation ? 'Can you come?' : 'Changed your plans?'}</h2>
      <ReplyForm
        {...props}
        label={isInvitation ? 'Yes, count me in' : 'I can come after all'}
      />
      {isInvitation && <DeclineAction {...props} />}
    </section>
  );
}

export function RegistrationSummary(props: Props) {
  const {event, guest, form} = props;
  const questions = getActiveQuestions(event.questions);
  const entries = [
    {
      caption: guest.partySize > 1 ? 'Your party' : 'Name',
      value: getPersonNames(guest).join(', '),
    },
    ...questions.map(question => ({
      caption: question.label,
      value: formatPartyAnswers(question, guest) || 'Not answered',
    })),
  ];
  return (
    <section class="card stack">
      <h2>Your registration</h2>
      <dl class="answers">
        {entries.map(({caption, value}) => (
          <div>
            <dt>
              <small>{caption}</small>
            </dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      {guest.checkedInAt === null && (
        <div>
          {(questions.length > 0 ||
            guest.partySize > 1 ||
            Object.keys(form.errors).length > 0) && (
            <details open={form.statusCode !== 200}>
              <summary class="link">Change my details</summary>
              <ReplyForm {...props} label="Save changes" />
            </details>
          )}
          <DeclineAction {...props} />
        </div>
      )}
    </section>
  );
}

export function LeaveWaitlistAction({pagePath}: {pagePath: string}) {
  return (
    <ConfirmedAction
      pagePath={pagePath}
      intent="leaveWaitlist"
      summary="Leave the waitlist"
      label="Yes, take me off the list">
      You’ll lose your turn, and this page will stop working.
    </ConfirmedAction>
  );
}
