import {collections} from '@foyer/domain/model';
import type {Firestore} from 'firebase-admin/firestore';
import {redeliverUntilSuccess} from '../../dev/redeliverUntilSuccess';
import type {FunctionsInstance} from './functionsServer';
import {waitUntil} from './waitUntil';

const REDELIVERY_INTERVAL_MS = 200;

/** Runs `sendNotifications` for each outbox document, at least once, as Eventarc does. */
export function createOutboxTrigger(
  firestore: Firestore,
  {sendNotifications}: FunctionsInstance,
) {
  const outbox = firestore.collection(collections.outbox());
  const deliveries = new Map<string, Promise<void>>();
  const pendingIds = new Set<string>();
  const abortController = new AbortController();
  let unsubscribe = () => {};

  const runTrigger = (outboxId: string) =>
    sendNotifications.run({params: {outboxId}} as never);

  function deliverEntry(outboxId: string) {
    if (deliveries.has(outboxId)) {
      return;
    }
    pendingIds.add(outboxId);
    deliveries.set(
      outboxId,
      redeliverUntilSuccess(() => runTrigger(outboxId), {
        intervalMs: REDELIVERY_INTERVAL_MS,
        signal: abortController.signal,
      }).finally(() => pendingIds.delete(outboxId)),
    );
  }

  return {
    resume() {
      unsubscribe();
      unsubscribe = outbox.onSnapshot(snapshot =>
        snapshot.docChanges().forEach(({doc}) => deliverEntry(doc.id)),
      );
    },
    /** Notifications stay queued until `resume` or `flush`. */
    pause: () => unsubscribe(),
    /** Resolves when everything committed so far has been delivered. */
    async flush() {
      (await outbox.get()).docs.forEach(({id}) => deliverEntry(id));
      await waitUntil(() => pendingIds.size === 0, 80_000);
    },
    runTrigger,
    /** Runs the trigger again for every outbox document that it has seen. */
    redeliverAll: () => Promise.all([...deliveries.keys()].map(runTrigger)),
    async stop() {
      unsubscribe();
      abortController.abort();
      await Promise.all(deliveries.values());
    },
  };
}
