/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {createRegistrationSchema} from '@foyer/domain/admission';
import {
  REGISTRATION_NOTICES,
  type PublicEvent,
  type PublishedRegistrationView,
  type RegistrationView,
} from '@foyer/domain/guestView';
import {emailSchema} from '@foyer/domain/model';
import compression from 'compression';
import {Router, type RequestHandler, type Response} from 'express';
import type {ComponentChild} from 'preact';
import {z} from 'zod';
import {admissionHandlers} from '../../admission/handlers';
import {readRegistrationView} from '../../guestView/readRegistrationView';
import type {OperationContext} from '../../operations/context';
import {MessagePage} from '../components/MessagePage';
import {
  createFailedFormState,
  createFormState,
  readFormValues,
  readRequestId,
  type FormValues,
} from '../forms/formState';
import {readPartyDetails} from '../forms/partyValues';
import {sendCalendarFile} from '../sendCalendarFile';
import {sendHtml, sendPage} from '../sendPage';
import {needsCompanionStep} from './companionStep';
import {
  ConfirmationCard,
  LinkSentCard,
  RegistrationCard,
} from './RegistrationCards';
import {renderRegistrationPage} from './renderRegistrationPage';

type ViewHandler = (
  view: PublishedRegistrationView,
  response: Response,
  values: FormValues,
) => void | Promise<void>;

const resendFormSchema = z.object({linkEmail: emailSchema});

async function submitRegistration(
  context: OperationContext,
  event: PublicEvent,
  values: FormValues,
) {
  const {name = '', email = '', phone = ''} = values;
  const party = createRegistrationSchema(event).parse({
    name,
    email,
    phone,
    ...readPartyDetails(values, event.questions),
  });
  const {status} = await admissionHandlers.registerGuest(
    {
      ...party,
      slug: event.slug,
      requestId: readRequestId(values),
      joinWaitlist: values.joinWaitlist === 'true',
    },
    context,
  );
  return <ConfirmationCard event={event} status={status} email={party.email} />;
}

async function submitLinkResend(
  context: OperationContext,
  event: PublicEvent,
  {linkEmail = ''}: FormValues,
) {
  const email = resendFormSchema.parse({linkEmail}).linkEmail;
  await admissionHandlers.resendGuestLink({slug: event.slug, email}, context);
  return <LinkSentCard event={event} email={email} />;
}

/** Simultaneous requests for one link share a read, which keeps a rush from multiplying Firestore reads. */
function createViewReader(context: OperationContext) {
  const pendingReads = new Map<string, Promise<RegistrationView>>();
  return (slug: string) => {
    const read =
      pendingReads.get(slug) ??
      readRegistrationView(context, slug).finally(() =>
        pendingReads.delete(slug),
      );
    pendingReads.set(slug, read);
    return read;
  };
}

export function createRegistrationRoutes(context: OperationContext): Router {
  const readView = createViewReader(context);

  function sendCard(
    response: Response,
    event: PublicEvent,
    card: ComponentChild,
    statusCode?: number,
  ) {
    sendHtml(
      response,
      renderRegistrationPage(context.config, event, card),
      statusCode,
    );
  }

  function requirePublishedEvent(
    handleView: ViewHandler,
  ): RequestHandler<{slug: string}> {
    return async (request, response) => {
      const view = await readView(request.params.slug);
      if (view.event === null) {
        sendPage(
          response,
          context.config,
          <MessagePage {...REGISTRATION_NOTICES[view.state]} />,
          404,
        );
      } else {
        await handleView(view, response, readFormValues(request.body));
      }
    };
  }

  const handleSubmit: ViewHandler = async (view, response, values) => {
    if (needsCompanionStep(view.event, values)) {
      sendCard(
        response,
        view.event,
        <RegistrationCard
          view={view}
          registrationForm={createFormState(values)}
        />,
      );
      return;
    }
    const isResend = values.intent === 'resendLink';
    try {
      const card = await (isResend ? submitLinkResend : submitRegistration)(
        context,
        view.event,
        values,
      );
      sendCard(response, view.event, card);
    } catch (error) {
      const form = createFailedFormState(values, error);
      // The refusal may follow from a change since `view` was read, such as the last place being taken.
      const latestView =
        form.statusCode === 409 ? await readView(view.event.slug) : view;
      const forms = isResend ? {resendForm: form} : {registrationForm: form};
      sendCard(
        response,
        view.event,
        <RegistrationCard
          view={latestView.event ? latestView : view}
          {...forms}
        />,
        form.statusCode,
      );
    }
  };

  return Router()
    .get(
      '/r/:slug',
      compression(),
      requirePublishedEvent((view, response) =>
        sendCard(response, view.event, <RegistrationCard view={view} />),
      ),
    )
    .post('/r/:slug', requirePublishedEvent(handleSubmit))
    .get(
      '/r/:slug/calendar.ics',
      requirePublishedEvent(({event}, response) =>
        sendCalendarFile(response, context.config, event),
      ),
    );
}
