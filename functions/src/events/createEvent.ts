import {MAX_PARTY_SIZE} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {deriveId} from '../identifiers';
import {requireCaller, type OperationContext} from '../operations/context';
import {insertEvent} from './insertEvent';

export async function createEvent(
  input: ParsedInput<'createEvent'>,
  context: OperationContext,
) {
  const hostId = requireCaller(context).userId;
  const event = await insertEvent(context, {
    ...input.details,
    id: deriveId(hostId, input),
    hostId,
    seatingMode: 'assigned',
    ticketsHeld: false,
    maxPartySize: MAX_PARTY_SIZE,
    waitlistEnabled: false,
    questions: [],
    publishedAt: input.publish ? context.getCurrentTime() : null,
  });
  return {eventId: event.id, slug: event.slug};
}
