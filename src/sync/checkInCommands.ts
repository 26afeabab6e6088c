import {
  buildUndoScans,
  decideCheckIn,
  decideScan,
  getActiveScans,
  type QueueEntry,
  type ScanDecision,
  type Scans,
  type WalkIn,
} from '@foyer/domain/checkIn';
import {isEventEnded} from '@foyer/domain/events';
import {MAX_NAME_LENGTH, type Guest, type Scan} from '@foyer/domain/model';
import {lookUpTicket} from '../api/checkIns';
import {createRequestId} from '../api/requests';
import {getCorrectedTime} from '../store/clockSlice';
import {selectHostEvent} from '../store/eventsSlice';
import {selectRoster, selectTicketIndex} from '../store/rosterSelectors';
import {rosterPatched} from '../store/rostersSlice';
import {enqueueEntry} from './checkInQueue';
import type {AccountSyncContext} from './context';

export type QueuedScans = {
  guestId: string;
  scanIds: string[];
  /** False if the phone's storage refused the entry. */
  isSaved: boolean;
};

export type WalkInOptions = {
  /** Lets the server raise the event's capacity by as much as the party needs. */
  raiseCapacity?: boolean;
  /** Repeats a refused walk-in under its ID and arrival time. */
  retry?: {guestId: string; scannedAt: number};
};

export type ScanResult =
  | ({type: 'accepted'} & QueuedScans)
  | {type: 'alreadyCheckedIn'; guestId: string; isPartyIncomplete: boolean}
  | {type: 'eventEnded'}
  | Exclude<ScanDecision, {guest: Guest}>;

/** The door's actions on one event. Each resolves once it is persisted; only `lookUpCode` uses the network. */
export function createCheckInCommands(
  context: AccountSyncContext,
  eventId: string,
) {
  const {store, backend, device} = context;

  function createScan(
    fields: Pick<Scan, 'arrivedCount'> & Partial<Scan>,
  ): Scans {
    const scannedAt = getCorrectedTime(store.getState());
    const deviceName = device.getDeviceName().slice(0, MAX_NAME_LENGTH);
    return {
      [createRequestId()]: {scannedAt, deviceName, isUndone: false, ...fields},
    };
  }

  async function queueScans(
    guest: Pick<Guest, 'id' | 'name'>,
    scans: Scans,
    fields?: Partial<QueueEntry>,
  ): Promise<QueuedScans> {
    const entry = {
      eventId,
      guestId: guest.id,
      guestName: guest.name,
      ticketCode: null,
      walkIn: null,
      scans,
      ...fields,
    };
    return {
      guestId: guest.id,
      scanIds: Object.keys(scans),
      isSaved: await enqueueEntry(context, entry),
    };
  }

  async function applyDecision(
    decision: ScanDecision,
    isTicketScan: boolean,
  ): Promise<ScanResult> {
    const event = selectHostEvent(store.getState(), eventId);
    if (event && isEventEnded(event, getCorrectedTime(store.getState()))) {
      return {type: 'eventEnded'};
    }
    if (!('guest' in decision)) {
      return decision;
    }
    const {guest} = decision;
    if (decision.type === 'alreadyCheckedIn') {
      return {
        type: 'alreadyCheckedIn',
        guestId: guest.id,
        isPartyIncomplete: guest.arrivedCount < guest.partySize,
      };
    }
    const ticketCode = isTicketScan ? guest.ticketCode : null;
    return {
      type: 'accepted',
      ...(await queueScans(guest, createScan({arrivedCount: guest.partySize}), {
        ticketCode,
      })),
    };
  }

  /** The roster's copy includes pending scans, which matters for a repeat scan or a double tap. */
  function getCurrentGuest(guest: Guest): Guest {
    return (
      selectRoster(store.getState(), eventId)?.guestsById.get(guest.id) ?? guest
    );
  }

  return {
    scanTicket(content: string) {
      const decision = decideScan(
        selectTicketIndex(store.getState(), eventId),
        eventId,
        content,
      );
      return applyDecision(
        'guest' in decision
          ? decideCheckIn(getCurrentGuest(decision.guest))
          : decision,
        true,
      );
    },

    checkInGuest: (guest: Guest) =>
      applyDecision(decideCheckIn(getCurrentGuest(guest)), false),

    /** Adds the server's record of `ticketCode` to the roster. Resolves false if the server did not answer in time. */
    async lookUpCode(ticketCode: string): Promise<boolean> {
      const documents = await lookUpTicket(backend, eventId, ticketCode).catch(
        () => null,
      );
      if (documents) {
        store.dispatch(rosterPatched({eventId, documents}));
      }
      return documents !== null;
    },

    async addWalkIn(
      walkIn: WalkIn,
      {raiseCapacity, retry}: WalkInOptions = {},
    ): Promise<ScanResult> {
      const guest = {
        id: retry?.guestId ?? createRequestId(),
        name: walkIn.name,
      };
      const scans = createScan({
        arrivedCount: walkIn.partySize,
        ...(retry && {scannedAt: retry.scannedAt}),
      });
      return {
        type: 'accepted',
        ...(await queueScans(guest, scans, {walkIn, raiseCapacity})),
      };
    },

    /** Scans are immutable, so a higher count adds one and a lower count replaces them, keeping the earliest time. */
    setArrivedCount(
      displayedGuest: Guest,
      arrivedCount: number,
    ): Promise<QueuedScans> {
      const guest = getCurrentGuest(displayedGuest);
      const activeScans = getActiveScans(guest.scans);
      const [earliestScan] = activeScans;
      if (!earliestScan || arrivedCount > guest.arrivedCount) {
        return queueScans(
          guest,
          createScan({arrivedCount: arrivedCount - guest.arrivedCount}),
        );
      }
      const {scannedAt, deviceName} = earliestScan;
      const undoScans = buildUndoScans(
        guest.scans,
        activeScans.map(scan => scan.id),
      );
      return queueScans(guest, {
        ...undoScans,
        ...createScan({arrivedCount, scannedAt, deviceName}),
      });
    },

    /** Undoes only scans that `displayedGuest` holds, never one that another phone made since. */
    undoScans: (
      displayedGuest: Guest,
      scanIds = Object.keys(displayedGuest.scans),
    ) =>
      queueScans(displayedGuest, buildUndoScans(displayedGuest.scans, scanIds)),
  };
}

export type CheckInCommands = ReturnType<typeof createCheckInCommands>;
