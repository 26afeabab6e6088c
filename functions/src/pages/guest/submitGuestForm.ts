import {createPartyDetailsSchema} from '@foyer/domain/admission';
import {messageBodySchema} from '@foyer/domain/messages';
import {RefusalError} from '@foyer/domain/refusals';
import {z} from 'zod';
import {admissionHandlers} from '../../admission/handlers';
import {markThreadRead, sendMessage} from '../../messages/threads';
import type {OperationContext} from '../../operations/context';
import {readRequestId, type FormValues} from '../forms/formState';
import {readPartyDetails} from '../forms/partyValues';
import type {GuestAccess} from './readGuestPage';

const messageFormSchema = z.object({body: messageBodySchema});

/** Runs the operation that `values.intent` names. The access token has already authorized it. */
export async function submitGuestForm(
  context: OperationContext,
  {event, registrant}: GuestAccess,
  values: FormValues,
): Promise<void> {
  const target = {eventId: event.id, guestId: registrant.id};
  switch (values.intent) {
    case 'confirm': {
      const schema = createPartyDetailsSchema(
        {questions: event.questions, maxPartySize: registrant.partySize},
        {storedAnswers: registrant.answers},
      );
      const details = schema.parse(
        readPartyDetails(
          {partySize: `${registrant.partySize}`, ...values},
          event.questions,
        ),
      );
      await admissionHandlers.setReply(
        {...target, ...details, replyStatus: 'coming'},
        context,
      );
      return;
    }
    case 'decline':
      await admissionHandlers.setReply(
        {...target, replyStatus: 'notComing'},
        context,
      );
      return;
    case 'leaveWaitlist':
      await admissionHandlers.leaveWaitlist(target, context);
      return;
    // Loading the page cannot mark the thread read, since mail scanners load it too.
    case 'markRead':
      await markThreadRead({...target, role: 'guest'}, context);
      return;
    case 'sendMessage': {
      const {body} = messageFormSchema.parse({body: values.body ?? ''});
      await sendMessage(
        {...target, role: 'guest', requestId: readRequestId(values), body},
        context,
      );
      await markThreadRead({...target, role: 'guest'}, context);
      return;
    }
    default:
      throw new RefusalError('invalid_input');
  }
}
