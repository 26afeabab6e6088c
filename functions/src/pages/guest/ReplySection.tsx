/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isReplyPending, summarizeParty} from '@foyer/domain/guestView';
import type {Event, Guest} from '@foyer/domain/model';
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
      <summary class="link danger-link">{summary}</summary>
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
      summary={isInvitation ? 'I can’t make it' : 'Cancel registration'}
      label={isInvitation ? 'Decline the invitation' : 'Yes, cancel'}>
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
        label={isInvitation ? 'I’m coming' : 'I can come after all'}
      />
      {isInvitation && <DeclineAction {...props} />}
    </section>
  );
}

export function RegistrationSummary(props: Props) {
  const {event, guest, form} = props;
  const rows = summarizeParty(event.questions, guest);
  const isEditable = guest.checkedInAt === null;
  const hasDetails = rows.length > 0 || Object.keys(form.errors).length > 0;
  return (
    <>
      {hasDetails && (
        <section class="card stack">
          <h2>Your details</h2>
          <dl class="answers">
            {rows.map(({caption, lines}) => (
              <div>
                <dt>
                  <small>{caption}</small>
                </dt>
                {lines.map(line => (
                  <dd>{line}</dd>
                ))}
              </div>
            ))}
          </dl>
          {isEditable && (
            <details class="divided" open={form.statusCode !== 200}>
              <summary class="link">Change my details</summary>
              <ReplyForm {...props} label="Save changes" />
            </details>
          )}
        </section>
      )}
      {isEditable && <DeclineAction {...props} />}
    </>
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
