import {isEventEnded, isTitleConfirmed} from '@foyer/domain/events';
import {paths, type Event} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {isRefusal, RefusalError} from '@foyer/domain/refusals';
import {deleteDocuments, readDocument} from '../documents';
import {commitEventChange} from '../eventChanges';
import {deleteEventObjects} from '../files/storedObjects';
import {finishJobs, startJob} from '../jobs';
import type {Services} from '../services';
import {findChildDocuments, findExternalDocuments} from './findEventDocuments';
import {cancellationNoticeJob, listNoticeRecipientIds} from './notices';

async function markEventDeleted(
  services: Services,
  eventId: string,
  shouldNotify: boolean,
): Promise<void> {
  try {
    await commitEventChange(
      services,
      eventId,
      async draft => {
        if (shouldNotify && !isEventEnded(draft.event, draft.now)) {
          await startJob(draft, cancellationNoticeJob, {
            guestIds: await listNoticeRecipientIds(draft),
            input: null,
          });
        }
        draft.updateEvent({deletedAt: draft.now});
      },
      {allowEnded: true},
    );
  } catch (error) {
    // An earlier attempt has already marked it.
    if (!isRefusal(error, 'event_not_found')) {
      throw error;
    }
  }
}

/** Safe to repeat: the event document goes last, so an interrupted deletion can be found and resumed. */
export async function removeEvent(
  services: Services,
  event: Event,
  {shouldNotify}: {shouldNotify: boolean},
): Promise<void> {
  const {firestore} = services;
  const eventReference = firestore.doc(paths.event(event.id));

  await markEventDeleted(services, event.id, shouldNotify);
  // The notices need the guests' addresses, also when an earlier attempt started them.
  await finishJobs(services, event.id, cancellationNoticeJob);
  await deleteEventObjects(services, event.id);
  await deleteDocuments(firestore, await findChildDocuments(eventReference));
  await deleteDocuments(
    firestore,
    await findExternalDocuments(firestore, event),
  );
  await eventReference.delete();
}

export async function deleteEvent(
  input: ParsedInput<'deleteEvent'>,
  services: Services,
): Promise<null> {
  const event = await readDocument(
    services.firestore,
    paths.event(input.eventId),
  );
  if (event !== null) {
    if (!isTitleConfirmed(event.title, input.confirmationTitle)) {
      throw new RefusalError('title_mismatch');
    }
    await removeEvent(services, event, {shouldNotify: input.notifyGuests});
  }
  return null;
}
