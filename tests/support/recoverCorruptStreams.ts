// The Firestore emulator can interleave two messages on one gRPC stream when a commit coincides
// with a new listener. The SDK reads that as an oversized message and waits a minute to reconnect.
// Importing this module reconnects at once. Phones and browsers do not use gRPC.
import {getApps} from 'firebase/app';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';

async function reconnectClients() {
  for (const firestore of getApps().map(app => getFirestore(app))) {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }
}

const logError = console.error;

setLogLevel('error');
// The SDK's other errors are dropped: it logs each failed connection attempt of an offline phone.
console.error = (...values) => {
  const source = String(values[0]);
  if (!source.includes('@firebase/firestore')) {
    logError(...values);
  } else if (String(values[1]).includes('Using maximum backoff delay')) {
    // A client can be terminated before it has reconnected.
    reconnectClients().catch(() => {});
  }
};
