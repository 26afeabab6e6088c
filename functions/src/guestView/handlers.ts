import {paths} from '@foyer/domain/model';
import type {guestViewOperations} from '@foyer/domain/operations';
import {readDocument} from '../documents';
import type {OperationHandlers} from '../operations/context';
import {readRegistrationView} from './readRegistrationView';
import {readWaitlistPosition} from './readWaitlistPosition';

export const guestViewHandlers: OperationHandlers<typeof guestViewOperations> =
  {
    getRegistrationView: ({slug}, context) =>
      readRegistrationView(context, slug),

    async getWaitlistPosition({eventId, guestId}, {firestore}) {
      const entry = await readDocument(
        firestore,
        paths.waitlistEntry(eventId, guestId),
      );
      return {
        position: entry && (await readWaitlistPosition(firestore, entry)),
      };
    },
  };
