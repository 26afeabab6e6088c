import {disableNetwork, enableNetwork} from 'firebase/firestore';
import type {Backend} from './backend';

/** Enabling the network resets Firestore's backoff, so listeners recover at once. */
export function setConnectionEnabled(
  {firestore}: Backend,
  isEnabled: boolean,
): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
