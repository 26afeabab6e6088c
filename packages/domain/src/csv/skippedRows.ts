import {decideImport, type ImportDecision} from '../admission';
import {foldText} from '../search';
import type {ExistingParty, ImportRow, PartyLead, SkippedRow} from './types';

type Decision = ImportDecision<ExistingParty, ImportRow>;
type Explanation = Omit<SkippedRow, 'rowNumber' | 'name'>;

export const SKIP_REASONS = {
  existing_guest: 'Already on the guest list',
  repeated_row: 'Listed twice in the file',
  event_full: 'Doesn’t fit within the event’s capacity',
  guest_limit_reached: 'Over your plan’s guest limit',
};

export const NO_LIMITS = {
  capacity: null,
  headcount: 0,
  guestLimit: Infinity,
  guestCount: 0,
};

function splitName(name: string): string[] {
  return foldText(name).split(/[\s,]+/);
}

/** "Berg, Ola" and "Ola Berg" are the same person. */
function isSameName(left: string, right: string): boolean {
  return splitName(left).sort().join() === splitName(right).sort().join();
}

function getSurname(name: string): string | undefined {
  const words = splitName(name);
  return words.length < 2 ? undefined : words.at(name.includes(',') ? 0 : -1);
}

/** "Chen’s party" for "Chen Wei" and for "Wei, Chen". */
export function formatPartyOwner(name: string): string {
  const givenNames = name.slice(name.indexOf(',') + 1).trim() || name;
  return `${givenNames.replace(/^(mr|mrs|ms|dr|prof)\.? /i, '').split(' ')[0]}’s party`;
}

/** The guest that a row adds or repeats. */
function getLead(
  row: ImportRow,
  decision: Decision | undefined,
): PartyLead | undefined {
  switch (decision?.status) {
    case 'admitted':
      return row;
    case 'existing_guest':
      return decision.guest;
    case 'repeated_row':
      return decision.row;
    default:
      return undefined;
  }
}

function explainDecision(row: ImportRow, decision: Decision): Explanation {
  if (
    decision.status === 'event_full' ||
    decision.status === 'guest_limit_reached'
  ) {
    return {reason: SKIP_REASONS[decision.status], limit: decision.status};
  }
  const lead = getLead(row, decision)!;
  const isSamePerson = isSameName(row.name, lead.name);
  const fixes = isSamePerson ? {} : {recoverableRow: row, suggestedLead: lead};
  if ('rowNumber' in lead) {
    return {
      reason: `Same ${row.email ? 'email' : 'name and phone'} as row ${lead.rowNumber}`,
      ...fixes,
    };
  }
  return {
    reason: isSamePerson
      ? SKIP_REASONS.existing_guest
      : `Same email as ${lead.name}, who is already on the list`,
    ...fixes,
  };
}

/** Withdraws the fixes that an earlier import of the same file has applied. */
function excludeRecoveredRows(
  skippedRows: SkippedRow[],
  guests: readonly ExistingParty[],
): SkippedRow[] {
  const recoverableRows = skippedRows.flatMap(
    ({recoverableRow}) => recoverableRow ?? [],
  );
  if (recoverableRows.length === 0) {
    return skippedRows;
  }
  const decisions = decideImport(
    recoverableRows.map(row => ({...row, email: null})),
    guests,
    NO_LIMITS,
  );
  const addedRows = new Set(
    recoverableRows.filter(
      (_row, index) => decisions[index]?.status === 'existing_guest',
    ),
  );
  const leadsByCompanionName = new Map(
    guests.flatMap(guest =>
      guest.companionNames.map(name => [foldText(name), guest] as const),
    ),
  );
  return skippedRows.map(skippedRow => {
    const {rowNumber, name, recoverableRow} = skippedRow;
    const lead = recoverableRow && leadsByCompanionName.get(foldText(name));
    if (lead) {
      return {
        rowNumber,
        name,
        reason: `Already in ${formatPartyOwner(lead.name)}`,
      };
    }
    return recoverableRow && addedRows.has(recoverableRow)
      ? {rowNumber, name, reason: SKIP_REASONS.existing_guest}
      : skippedRow;
  });
}

/** Explains each of `rows` that is not admitted. A row without a decision has no contact details. */
export function explainSkippedRows(
  rows: readonly ImportRow[],
  decisionsByRow: ReadonlyMap<ImportRow, Decision>,
  guests: readonly ExistingParty[],
): SkippedRow[] {
  const leadsByHousehold = new Map<string | null, PartyLead>();
  for (const [row, decision] of decisionsByRow) {
    const lead = getLead(row, decision);
    if (
      lead &&
      row.household !== null &&
      !leadsByHousehold.has(row.household)
    ) {
      leadsByHousehold.set(row.household, lead);
    }
  }

  const skippedRows: SkippedRow[] = [];
  let previousLead: PartyLead | undefined;
  for (const row of rows) {
    const {rowNumber, name, household} = row;
    const decision = decisionsByRow.get(row);
    if (decision === undefined) {
      const surname = getSurname(name);
      const isRelative =
        household === null &&
        surname !== undefined &&
        surname === getSurname(previousLead?.name ?? '');
      const suggestedLead = isRelative
        ? previousLead
        : leadsByHousehold.get(household);
      skippedRows.push({
        rowNumber,
        name,
        reason: 'Needs an email or a phone number',
        recoverableRow: row,
        suggestedLead,
      });
      continue;
    }
    previousLead = getLead(row, decision);
    if (decision.status !== 'admitted') {
      skippedRows.push({rowNumber, name, ...explainDecision(row, decision)});
    }
  }
  return excludeRecoveredRows(skippedRows, guests);
}
