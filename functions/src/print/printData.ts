import {
  collections,
  type Category,
  type Event,
  type Guest,
  type SeatingTable,
} from '@foyer/domain/model';
import {compareNames} from '@foyer/domain/search';
import type {FloorPlan} from '@foyer/domain/seating';
import type {Firestore} from 'firebase-admin/firestore';
import {readCollection, readEvent} from '../documents';

export type PrintData = FloorPlan & {
  event: Event;
  /** Sorted by name, without the guests who are not coming. */
  guestsById: Map<string, Guest>;
  categoriesById: Map<string | null, Category>;
};

export type Occupant = {guest: Guest; personIndex: number};

export async function readPrintData(
  firestore: Firestore,
  eventId: string,
): Promise<PrintData> {
  const [event, guests, tables, landmarks, categories] = await Promise.all([
    readEvent(firestore, eventId),
    readCollection(firestore, collections.guests(eventId)),
    readCollection(firestore, collections.tables(eventId)),
    readCollection(firestore, collections.landmarks(eventId)),
    readCollection(firestore, collections.categories(eventId)),
  ]);
  const comingGuests = guests
    .filter(({replyStatus}) => replyStatus !== 'notComing')
    .sort((first, second) => compareNames(first.name, second.name));
  return {
    event,
    tables:
      event.seatingMode === 'open'
        ? []
        : tables.sort((first, second) =>
            compareNames(first.label, second.label),
          ),
    landmarks,
    guestsById: new Map(comingGuests.map(guest => [guest.id, guest])),
    categoriesById: new Map(
      categories.map(category => [category.id, category]),
    ),
  };
}

/** By seat index. A party's seats go to its people in order, starting with the registered guest. */
export function listOccupants(
  {guestsById}: PrintData,
  {seats}: SeatingTable,
): (Occupant | null)[] {
  return seats.map((guestId, seatIndex) => {
    const guest = guestId === null ? undefined : guestsById.get(guestId);
    return guest
      ? {
          guest,
          personIndex: seats.slice(0, seatIndex).filter(id => id === guestId)
            .length,
        }
      : null;
  });
}
