import {
  EXPORT_FIELD_LABELS,
  getExportFields,
  getQuestionColumnLabel,
} from '@foyer/domain/export';
import {buildFileName} from '@foyer/domain/files';
import {buildSeatIndex, collections, type Guest} from '@foyer/domain/model';
import type {exportOperations} from '@foyer/domain/operations';
import {formatPartyAnswers} from '@foyer/domain/questions';
import {RefusalError} from '@foyer/domain/refusals';
import {compareNames} from '@foyer/domain/search';
import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {readCollection, readEvent} from '../documents';
import type {OperationHandlers} from '../operations/context';
import {FIELD_GETTERS} from './fieldGetters';
import {writeWorkbook, type CellValue} from './writeWorkbook';

/** Streams the guests, because a query snapshot keeps every document's wire form in memory. */
async function readSortedRows(
  firestore: Firestore,
  eventId: string,
  buildRow: (guest: Guest) => CellValue[],
): Promise<CellValue[][]> {
  const rows: {name: string; values: CellValue[]}[] = [];
  // The SDK declares a byte stream, but it emits document snapshots.
  const documents: AsyncIterable<unknown> = firestore
    .collection(collections.guests(eventId))
    .stream();
  for await (const document of documents) {
    const guest = (document as QueryDocumentSnapshot<Guest>).data();
    rows.push({name: guest.name, values: buildRow(guest)});
  }
  return rows
    .sort((left, right) => compareNames(left.name, right.name))
    .map(({values}) => values);
}

export const exportHandlers: OperationHandlers<typeof exportOperations> = {
  async exportGuests(
    {eventId, fields: requestedFields, questionIds},
    {firestore},
  ) {
    const event = await readEvent(firestore, eventId);
    const fields = getExportFields(event).filter(field =>
      requestedFields.includes(field),
    );
    const questions = event.questions.filter(question =>
      questionIds.includes(question.id),
    );
    if (fields.length + questions.length === 0) {
      throw new RefusalError('invalid_input', {
        message: 'Choose at least one column.',
      });
    }

    const [categories, tables, notes] = await Promise.all([
      readCollection(firestore, collections.categories(eventId)),
      readCollection(firestore, collections.tables(eventId)),
      fields.includes('note')
        ? readCollection(firestore, collections.guestNotes(eventId))
        : [],
    ]);
    const lookups = {
      categoryNamesById: new Map(categories.map(({id, name}) => [id, name])),
      seatsByGuestId: buildSeatIndex(tables),
      notesByGuestId: new Map(notes.map(({id, note}) => [id, note])),
    };
    const headers = [
      ...fields.map(field => EXPORT_FIELD_LABELS[field]),
      ...questions.map(getQuestionColumnLabel),
    ];
    const rows = await readSortedRows(firestore, eventId, guest => [
      ...fields.map(field => FIELD_GETTERS[field](guest, lookups)),
      ...questions.map(question => formatPartyAnswers(question, guest)),
    ]);

    const workbook = await writeWorkbook(headers, rows, event.timeZone);
    return {
      fileName: buildFileName(`${event.title} guests`, 'xlsx'),
      base64: workbook.toString('base64'),
      rowCount: rows.length,
    };
  },
};
