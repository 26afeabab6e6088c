import {paths, type Guest} from '@foyer/domain/model';
import {createSeatingRule, type LayoutChange} from '@foyer/domain/seating';
import {doc, setDoc} from 'firebase/firestore';
import type {SeedContext} from './context';
import {selectCyclic} from './people';

const ROUND_TABLE_COUNT = 22;
const COLUMN_COUNT = 4;
const GRID_SPACING = 180;
const CENTRE_X = (GRID_SPACING * (COLUMN_COUNT - 1)) / 2;
/** The two grid cells that the dance floor covers. */
const DANCE_FLOOR_CELLS = [1, 2];

function buildLayout(): LayoutChange[] {
  const cells = Array.from(
    {length: ROUND_TABLE_COUNT + DANCE_FLOOR_CELLS.length},
    (_, cell) => cell,
  ).filter(cell => !DANCE_FLOOR_CELLS.includes(cell));
  const roundTables = cells.map((cell, index): LayoutChange => ({
    type: 'addTable',
    id: `table-${index + 1}`,
    fields: {
      label: `Table ${index + 1}`,
      shape: 'round',
      seatCount: 10,
      x: (cell % COLUMN_COUNT) * GRID_SPACING,
      y: Math.floor(cell / COLUMN_COUNT) * GRID_SPACING,
      rotation: 0,
      isReserved: false,
    },
  }));
  const centred = {x: CENTRE_X, rotation: 0};
  return [
    ...roundTables,
    {
      type: 'addTable',
      id: 'head-table',
      fields: {
        ...centred,
        y: -150,
        label: 'Head table',
        shape: 'long',
        seatCount: 8,
        isOneSided: true,
        isReserved: true,
      },
    },
    {
      type: 'addLandmark',
      id: 'dance-floor',
      fields: {
        ...centred,
        y: 0,
        label: 'Dance floor',
        type: 'danceFloor',
        width: 300,
        height: 140,
      },
    },
    {
      type: 'addLandmark',
      id: 'entrance',
      fields: {
        ...centred,
        y: 1030,
        label: 'Entrance',
        type: 'entrance',
        width: 160,
        height: 44,
      },
    },
  ];
}

/** Seats everyone automatically with tickets held, then sends the tickets. */
export async function seedWeddingSeating(
  {host, hostClient}: SeedContext,
  eventId: string,
  guests: Guest[],
): Promise<void> {
  await host.call('holdTickets', {eventId});
  await host.call('changeLayout', {eventId, changes: buildLayout()});
  const getGuestId = (index: number) => selectCyclic(guests, index).id;
  for (const rule of [
    createSeatingRule('together', getGuestId(0), getGuestId(1)),
    createSeatingRule('apart', getGuestId(2), getGuestId(3)),
  ]) {
    await setDoc(
      doc(hostClient.firestore, paths.seatingRule(eventId, rule.id)),
      rule,
    );
  }
  const {fingerprint, placements} = await host.call('proposeSeating', {
    eventId,
  });
  await host.call('applySeatingProposal', {eventId, fingerprint, placements});
  await host.call('sendTickets', {eventId});
}
