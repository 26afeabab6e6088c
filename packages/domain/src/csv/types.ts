import type {LimitRefusal} from '../admission';
import type {Party} from '../model';

export interface CsvRow {
  /** The row's number as a spreadsheet shows it, counting title and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  headerRowNumber: number;
  rows: CsvRow[];
}

export type CsvField =
  | 'name'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'email'
  | 'phone'
  | 'category'
  | 'partySize'
  | 'companion'
  | 'companionLastName'
  | 'household'
  | 'attendance';

/** The field of each column, by column index; null for a column that is not imported. */
export type ColumnMapping = readonly (CsvField | null)[];

/** A row whose values are valid. It may still have no contact details. */
export interface ImportRow {
  rowNumber: number;
  name: string;
  email: string | null;
  phone: string | null;
  category: string | null;
  household: string | null;
  partySize: number;
  companionNames: string[];
}

export type ExistingParty = Pick<
  Party,
  'name' | 'email' | 'phone' | 'companionNames'
> & {id: string};

/** A guest that a skipped row can join: one on the list, or one that this import adds. */
export type PartyLead = ExistingParty | ImportRow;

export interface SkippedRow {
  rowNumber: number;
  name: string;
  /** Written for the host. */
  reason: string;
  limit?: LimitRefusal;
  /** Set when the row only lacks an email or phone of its own. */
  recoverableRow?: ImportRow;
  suggestedLead?: PartyLead;
}
