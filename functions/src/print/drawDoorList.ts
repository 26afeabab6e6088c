import {
  buildSeatIndex,
  formatCount,
  formatPartyName,
  formatSeatLocation,
} from '@foyer/domain/model';
import {compareNames, foldText} from '@foyer/domain/search';
import {drawList, LIST_STYLES, type Cell} from './drawList';
import type {PrintData} from './printData';
import type {PrintDocument} from './PrintDocument';

/** Folded like the sort key of `compareNames`, so that the groups are in alphabetical order. */
function getInitial(name: string): string {
  return /^\p{L}/u.exec(foldText(name))?.[0].toUpperCase() ?? '#';
}

export function drawDoorList(
  document: PrintDocument,
  {event, guestsById, tables, categoriesById}: PrintData,
): void {
  if (guestsById.size === 0) {
    return;
  }
  const {toPrintableText} = document.transliterator;
  const seatsByGuestId = buildSeatIndex(
    tables.map(table => ({...table, label: toPrintableText(table.label)})),
  );
  const unseatedLabel = event.seatingMode === 'open' ? '' : 'No seat';
  // Sorted as printed, so that a transliterated name is found under its Latin initial.
  const guests = Array.from(guestsById.values(), guest => ({
    ...guest,
    name: toPrintableText(guest.name),
  })).sort((first, second) => compareNames(first.name, second.name));

  const rowsByInitial = new Map<string, Cell[][]>();
  for (const guest of guests) {
    const seat = seatsByGuestId.get(guest.id);
    const companions = guest.companionNames
      .filter(Boolean)
      .map(toPrintableText)
      .join(', ');
    const initial = getInitial(guest.name);
    const rows = rowsByInitial.get(initial) ?? [];
    rows.push([
      [
        {text: formatPartyName(guest), style: LIST_STYLES.strong},
        {
          text: companions && `with ${companions}`,
          style: LIST_STYLES.secondary,
        },
      ],
      [
        {
          text: categoriesById.get(guest.categoryId)?.name ?? '',
          style: LIST_STYLES.secondary,
        },
      ],
      [
        seat
          ? {text: formatSeatLocation(seat), style: LIST_STYLES.primary}
          : {text: unseatedLabel, style: LIST_STYLES.secondary},
      ],
    ]);
    rowsByInitial.set(initial, rows);
  }
  const groups = Array.from(rowsByInitial, ([heading, rows]) => ({
    heading,
    rows,
    summary: formatCount(rows.length, 'guest'),
  }));
  drawList(document, {
    title: 'Door list',
    columnShares: [0.48, 0.22, 0.3],
    groups,
    hasCheckboxes: true,
  });
}
