export const MAX_CSV_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 2000;
export const MAX_CSV_COLUMN_COUNT = 500;

const SAVE_AS_HINT =
  'In your spreadsheet app, choose Save As and pick “CSV UTF-8”, then try again.';

const MESSAGES = {
  too_large:
    'This file is larger than 5 MB. Remove the columns you don’t need, or split it into smaller files.',
  workbook: `This is an Excel workbook or another spreadsheet file, not a CSV. ${SAVE_AS_HINT}`,
  vcard:
    'This is a contact card (vCard), not a CSV. Export your contacts as CSV, then try again.',
  not_utf8: `This file isn’t saved as UTF-8 text, so names could come out wrong. ${SAVE_AS_HINT}`,
  unclosed_quote:
    'A quotation mark (") is opened but not closed properly. Close or remove it, then try again.',
  no_header:
    'This file has no header row. Add a first row that names the columns, such as Name, Email and Phone.',
  late_header:
    'The header row is too far down. Remove the rows above it, then try again.',
  no_rows:
    'This file has no guests in it. It needs a header row, then one row for each guest.',
  too_many_rows:
    'This file has more than 2,000 rows. Split it into smaller files and import them one after another.',
  too_many_columns:
    'This file has more than 500 columns. Remove the ones you don’t need, then try again.',
};

/** Refuses a whole file. `message` is written for the host. */
export class CsvFileError extends Error {
  readonly reason: keyof typeof MESSAGES;

  constructor(reason: keyof typeof MESSAGES, rowNumber?: number) {
    super(
      rowNumber === undefined
        ? MESSAGES[reason]
        : `Row ${rowNumber}: ${MESSAGES[reason]}`,
    );
    this.name = 'CsvFileError';
    this.reason = reason;
  }
}
