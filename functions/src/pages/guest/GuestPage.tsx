/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {getGuestStatus, isReplyPending} from '@foyer/domain/guestView';
import {buildGuestPageUrl} from '@foyer/domain/links';
import {Document} from '../components/Document';
import {EventDescription, EventDetails} from '../components/EventDetails';
import {Notice} from '../components/Notice';
import {FormFailure} from '../forms/Fields';
import {createFormState, type FormState} from '../forms/formState';
import {toPartyValues} from '../forms/partyValues';
import {useBasePath} from '../pageUrls';
import {FilesSection} from './FilesSection';
import {FloorPlanSection} from './FloorPlanSection';
import {MessagesSection} from './MessagesSection';
import type {GuestPageData} from './readGuestPage';
import {
  LeaveWaitlistAction,
  RegistrationSummary,
  ReplyPrompt,
} from './ReplySection';
import {Shortcuts} from './Shortcuts';
import {TicketCard} from './TicketCard';

export type GuestPageFeedback = {
  isReplySaved?: boolean;
  replyForm?: FormState;
  messageForm?: FormState;
};

export function GuestPage({
  data,
  now,
  isReplySaved,
  replyForm,
  messageForm,
}: {data: GuestPageData; now: number} & GuestPageFeedback) {
  const {event, registrant, guest, floorPlan, files, messages} = data;
  const pagePath = buildGuestPageUrl(useBasePath(), registrant.accessToken);
  const status = getGuestStatus(event, registrant, now);
  const isEnded = status.state === 'ended';
  const isReplyPrompted =
    status.state === 'notComing' ||
    (isReplyPending(registrant) && !isEnded && status.state !== 'checkedIn');
  const form = replyForm ?? createFormState();
  const replyProps = {
    event,
    pagePath,
    form: {...form, values: {...toPartyValues(registrant), ...form.values}},
  };

  return (
    <Document
      title={`${event.title} · Foyer`}
      coverName={event.occasionType}
      stylesheet="guestPage"
      appUrl={buildGuestPageUrl('foyer:/', registrant.accessToken)}>
      <main class="columns guest-columns">
        <div class="stack">
          {isReplySaved && (
            <Notice tone="success" title="Your reply is saved." />
          )}
          <FormFailure form={form} />
          <TicketCard data={data} status={status} />
          {guest && !isEnded && (guest.ticketCode || !isReplyPrompted) && (
            <Shortcuts data={data} pagePath={pagePath} />
          )}
        </div>
        <div class="column">
          {guest && isReplyPrompted && (
            <ReplyPrompt {...replyProps} guest={guest} />
          )}
          <EventDetails event={event} />
          <EventDescription event={event} />
          {guest?.seat && floorPlan && !isEnded && (
            <FloorPlanSection plan={floorPlan} seat={guest.seat} />
          )}
          {files.length > 0 && (
            <FilesSection files={files} pagePath={pagePath} />
          )}
          {guest && (!isEnded || messages.length > 0 || messageForm) && (
            <MessagesSection
              data={data}
              form={messageForm ?? createFormState()}
              pagePath={pagePath}
              now={now}
              isReadOnly={isEnded}
            />
          )}
          {guest && !isEnded && !isReplyPrompted && (
            <RegistrationSummary {...replyProps} guest={guest} />
          )}
          {status.state === 'waitlisted' && (
            <LeaveWaitlistAction pagePath={pagePath} />
          )}
        </div>
      </main>
    </Document>
  );
}
