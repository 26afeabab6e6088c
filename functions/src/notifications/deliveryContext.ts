import {paths, type Event, type OutboxEntry} from '@foyer/domain/model';
import {readDocument} from '../documents';
import type {Services} from '../services';

/** Longer than the trigger's timeout, so a lease never expires under a running sender. */
export const LEASE_DURATION_MS = 10 * 60_000;

export type DeliveryContext = Services & {
  outboxId: string;
  /** Null once the event's deletion has started. */
  event: Event | null;
};

export async function createDeliveryContext(
  services: Services,
  entry: OutboxEntry,
): Promise<DeliveryContext> {
  const event = await readDocument(
    services.firestore,
    paths.event(entry.eventId),
  );
  return {
    ...services,
    outboxId: entry.id,
    event: event?.deletedAt === null ? event : null,
  };
}
