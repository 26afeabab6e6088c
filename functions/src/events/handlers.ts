import type {eventOperations} from '@foyer/domain/operations';
import {setBannerKey} from '../files/banners';
import type {OperationHandlers} from '../operations/context';
import {createEvent} from './createEvent';
import {deleteEvent} from './deleteEvent';
import {duplicateEvent} from './duplicateEvent';
import {publishEvent} from './publishEvent';
import {updateEvent} from './updateEvent';

export const eventHandlers: OperationHandlers<typeof eventOperations> = {
  createEvent,
  updateEvent,
  publishEvent,
  duplicateEvent,
  deleteEvent,
  async removeBanner({eventId}, context) {
    await setBannerKey(context, eventId, null);
    return null;
  },
};
