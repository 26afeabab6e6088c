import {randomUUID} from 'node:crypto';
import type {Guest} from '@foyer/domain/model';
import {commitCheckIns, refreshFirstCheckIn} from '../../src/api/checkIns';
import type {Backend} from '../../src/api/backend';

const TRANSACTION_SIZE = 20;

type Arrival = {guest: Guest; scannedAt: number; deviceName: string};

/** Checks guests in with the transactions that the host's phone uses. */
export async function checkInGuests(
  hostClient: Backend,
  eventId: string,
  arrivals: Arrival[],
): Promise<void> {
  const entries = arrivals.map(({guest, scannedAt, deviceName}) => ({
    eventId,
    guestId: guest.id,
    guestName: guest.name,
    ticketCode: guest.ticketCode,
    walkIn: null,
    scans: {
      [randomUUID()]: {
        scannedAt,
        deviceName,
        arrivedCount: guest.partySize,
        isUndone: false,
      },
    },
  }));
  for (let start = 0; start < entries.length; start += TRANSACTION_SIZE) {
    await commitCheckIns(
      hostClient,
      entries.slice(start, start + TRANSACTION_SIZE),
    );
  }
  await refreshFirstCheckIn(hostClient, eventId);
}
