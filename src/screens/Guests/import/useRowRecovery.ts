import {
  formatPartyOwner,
  SKIP_REASONS,
  type ImportRow,
} from '@foyer/domain/csv';
import {useState} from 'react';
import {createRequestId} from '../../../api/requests';
import {useToast} from '../../../components';
import {useOperationCaller} from '../../../hooks/useOperation';
import {convertToInputRow, type PartyReference} from './importOutcome';

export type RowResult = {isAdded: boolean; message: string};
export type PartyAddition = {row: ImportRow; party: PartyReference};

type ResultEntry = [rowNumber: number, result: RowResult];

/** Adds skipped rows to a party or without contact details, and keeps each row's result. */
export function useRowRecovery(eventId: string, createCategories: boolean) {
  const callOperation = useOperationCaller();
  const toast = useToast();
  const [requestIdPrefix] = useState(createRequestId);
  const [resultsByRowNumber, setResultsByRowNumber] = useState<
    ReadonlyMap<number, RowResult>
  >(new Map());
  const [pendingRowNumbers, setPendingRowNumbers] = useState<
    ReadonlySet<number>
  >(new Set());

  async function recordResults(
    rows: readonly ImportRow[],
    request: Promise<ResultEntry[]>,
  ) {
    setPendingRowNumbers(new Set(rows.map(({rowNumber}) => rowNumber)));
    try {
      const entries = await request;
      setResultsByRowNumber(results => new Map([...results, ...entries]));
    } catch (error) {
      toast.showError(error);
    } finally {
      setPendingRowNumbers(new Set());
    }
  }

  async function requestPartyAdditions(
    partyAdditions: readonly PartyAddition[],
  ): Promise<ResultEntry[]> {
    const people = partyAdditions.flatMap(({row, party}) => [
      {
        row,
        addition: {
          guestId: party.id,
          name: row.name,
          partySize: row.partySize - row.companionNames.length,
        },
      },
      ...row.companionNames.map(name => ({
        row,
        addition: {guestId: party.id, name},
      })),
    ]);
    const {refusedAdditions} = await callOperation('addToParties', {
      eventId,
      additions: people.map(({addition}) => addition),
    });
    const refusalsByRow = new Map(
      refusedAdditions.map(({additionIndex, message}) => [
        people[additionIndex]?.row,
        message,
      ]),
    );
    return partyAdditions.map(({row, party}) => [
      row.rowNumber,
      {
        isAdded: !refusalsByRow.has(row),
        message:
          refusalsByRow.get(row) ?? `Added to ${formatPartyOwner(party.name)}`,
      },
    ]);
  }

  async function requestImport(
    rows: readonly ImportRow[],
  ): Promise<ResultEntry[]> {
    const {skippedRows} = await callOperation('importGuests', {
      eventId,
      // A retry of the same rows repeats its ID, so the server reports them as added and not as duplicates.
      requestId: `${requestIdPrefix}-${rows[0]?.rowNumber}`,
      rows: rows.map(row => ({...convertToInputRow(row), email: null})),
      createCategories,
      allowMissingContact: true,
    });
    const reasonsByIndex = new Map(
      skippedRows.map(({rowIndex, reason}) => [rowIndex, reason]),
    );
    return rows.map(({rowNumber, phone}, index) => {
      const reason = reasonsByIndex.get(index);
      const addedMessage = phone
        ? 'Added without an email'
        : 'Added without contact details';
      return [
        rowNumber,
        {
          isAdded: reason === undefined,
          message: reason ? SKIP_REASONS[reason] : addedMessage,
        },
      ];
    });
  }

  return {
    resultsByRowNumber,
    pendingRowNumbers,
    addToParties: (additions: readonly PartyAddition[]) =>
      recordResults(
        additions.map(({row}) => row),
        requestPartyAdditions(additions),
      ),
    addWithoutContact: (rows: readonly ImportRow[]) =>
      recordResults(rows, requestImport(rows)),
  };
}
