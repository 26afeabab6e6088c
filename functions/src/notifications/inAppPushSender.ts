import {paths} from '@foyer/domain/model';
import type {Firestore} from 'firebase-admin/firestore';
import type {PushSender} from '../services';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/**
 * Push without a vendor. The running app displays its user's queued
 * notifications and sets `deliveredAt`; this sender waits for that write.
 */
export function createInAppPushSender(
  firestore: Firestore,
  timeoutMs = ACKNOWLEDGEMENT_TIMEOUT_MS,
): PushSender {
  return {
    send(_userId, _title, _body, {notificationId}) {
      if (notificationId === undefined) {
        throw new Error('data.notificationId is required');
      }
      return new Promise(resolve => {
        const timer = setTimeout(() => resolveResult('failed'), timeoutMs);
        const unsubscribe = firestore
          .doc(paths.notification(notificationId))
          .onSnapshot(
            snapshot => {
              if (typeof snapshot.get('deliveredAt') === 'number') {
                resolveResult('sent');
              }
            },
            () => resolveResult('failed'),
          );

        function resolveResult(result: 'sent' | 'failed') {
          clearTimeout(timer);
          unsubscribe();
          resolve(result);
        }
      });
    },
  };
}
