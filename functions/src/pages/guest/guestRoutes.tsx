/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {buildFileName} from '@foyer/domain/files';
import {isGuest} from '@foyer/domain/guestView';
import {buildGuestPageUrl} from '@foyer/domain/links';
import {idSchema} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {Router, type Response} from 'express';
import {z} from 'zod';
import {createFileUrl} from '../../files/eventFiles';
import {renderTicketPng} from '../../guestView/ticketImage';
import type {OperationContext} from '../../operations/context';
import {MessagePage} from '../components/MessagePage';
import {createFailedFormState, readFormValues} from '../forms/formState';
import {getBasePath} from '../pageUrls';
import {sendCalendarFile} from '../sendCalendarFile';
import {sendPage} from '../sendPage';
import {GuestPage, type GuestPageFeedback} from './GuestPage';
import {
  readGuestPage,
  resolveAccessToken,
  type GuestAccess,
} from './readGuestPage';
import {submitGuestForm} from './submitGuestForm';

const sentBeforeSchema = z
  .string()
  .transform(Number)
  .pipe(z.int())
  .nullable()
  .catch(null);

export function createGuestRoutes(context: OperationContext): Router {
  const {firestore, config} = context;

  async function sendGuestPage(
    response: Response,
    access: GuestAccess,
    feedback: GuestPageFeedback,
    sentBefore: number | null = null,
  ) {
    const data = await readGuestPage(firestore, access, sentBefore);
    const statusCode = (feedback.replyForm ?? feedback.messageForm)?.statusCode;
    sendPage(
      response,
      config,
      <GuestPage data={data} now={context.getCurrentTime()} {...feedback} />,
      statusCode,
    );
  }

  return Router()
    .get('/g/:accessToken', async ({params, query}, response) => {
      const access = await resolveAccessToken(firestore, params.accessToken);
      await sendGuestPage(
        response,
        access,
        {isReplySaved: 'saved' in query},
        sentBeforeSchema.parse(query.before),
      );
    })
    .post('/g/:accessToken', async ({params, body}, response) => {
      const access = await resolveAccessToken(firestore, params.accessToken);
      const values = readFormValues(body);
      const isMessage =
        values.intent === 'sendMessage' || values.intent === 'markRead';
      try {
        await submitGuestForm(context, access, values);
      } catch (error) {
        const form = createFailedFormState(values, error);
        await sendGuestPage(
          response,
          access,
          isMessage ? {messageForm: form} : {replyForm: form},
        );
        return;
      }
      if (values.intent === 'leaveWaitlist') {
        sendPage(
          response,
          config,
          <MessagePage
            title="You’ve left the waitlist"
            message={`We won’t email you about ${access.event.title} again.`}
          />,
        );
        return;
      }
      // A redirect, so that reloading the page does not submit the form again.
      const pagePath = buildGuestPageUrl(
        getBasePath(config.publicBaseUrl),
        params.accessToken,
      );
      response.redirect(
        303,
        isMessage ? `${pagePath}#compose` : `${pagePath}?saved`,
      );
    })
    .get('/g/:accessToken/calendar.ics', async ({params}, response) => {
      const {event} = await resolveAccessToken(firestore, params.accessToken);
      sendCalendarFile(response, config, event);
    })
    .get('/g/:accessToken/ticket.png', async ({params}, response) => {
      const {event, registrant} = await resolveAccessToken(
        firestore,
        params.accessToken,
      );
      if (!isGuest(registrant) || registrant.ticketCode === null) {
        throw new RefusalError('link_not_found');
      }
      response
        .attachment(buildFileName(`Ticket ${event.title}`, 'png'))
        .send(await renderTicketPng(event.id, registrant.ticketCode));
    })
    .get('/g/:accessToken/files/:fileId', async ({params}, response) => {
      const {event, registrant} = await resolveAccessToken(
        firestore,
        params.accessToken,
      );
      if (!isGuest(registrant) || !idSchema.safeParse(params.fileId).success) {
        throw new RefusalError('file_not_found');
      }
      // Each click gets a new short-lived link, so the page's own links never expire.
      const {url} = await createFileUrl(
        {eventId: event.id, fileId: params.fileId},
        context,
      );
      response.redirect(url);
    });
}
