import {utf8toString} from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';

import {
  CsvFileError,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_ROW_COUNT,
  MAX_CSV_SIZE_BYTES,
} from './CsvFileError';
import {
  compareHeaderCandidates,
  findHeaderRow,
  isRecognized,
} from './findHeaderRow';
import type {CsvRow, CsvTable} from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 25;
const LATE_HEADER_SEARCH_ROW_COUNT = 200;
const HEADER_SEARCH_LENGTH = 200_000;
/** Bounds the time spent on a file of empty rows. */
const MAX_ROW_NUMBER = 20_000;
const PADDING_PATTERN = /[\s,;|]/;
// ZIP (.xlsx, .ods, .numbers) and the compound file format (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
// Byte order marks, zero-width spaces, and the direction marks that phones put around numbers.
const INVISIBLE_PATTERN =
  /[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function decodeText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    throw new CsvFileError('not_utf8');
  }
}

/** A spreadsheet can append a million rows of delimiters alone. */
function trimTrailingPadding(text: string): string {
  let length = text.length;
  while (length > 0 && PADDING_PATTERN.test(text.charAt(length - 1))) {
    length -= 1;
  }
  return text.slice(0, length);
}

function normalizeText(text: string): string {
  return (
    text
      .replace(INVISIBLE_PATTERN, '')
      .replace(/\r\r?\n|\r/g, '\n')
      // Excel reads this line as a setting and does not number it.
      .replace(/^"?sep=.?"?\n/i, '')
  );
}

/** Returns up to `maxRowCount` non-empty rows, stopping at the first quoting error. */
function parseRows(text: string, delimiter: string, maxRowCount: number) {
  // Papa Parse reads a quote that follows a space as text, which would split `a, "b, c"` in three.
  const paddedFieldPattern = new RegExp(
    `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`,
    'g',
  );
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let errorRowNumber: number | undefined;
  Papa.parse<string[]>(
    text.includes(' "') ? text.replace(paddedFieldPattern, '$1$2') : text,
    {
      delimiter,
      newline: '\n',
      step: ({data, errors}, parser) => {
        rowNumber += 1;
        const cells = data.map(cell => cell.trim());
        if (errors.length > 0) {
          errorRowNumber = rowNumber;
        } else if (cells.some(Boolean)) {
          rows.push({rowNumber, cells});
        }
        if (
          errors.length > 0 ||
          rows.length >= maxRowCount ||
          rowNumber > MAX_ROW_NUMBER
        ) {
          parser.abort();
        }
      },
    },
  );
  return {rows, errorRowNumber, isTruncated: rowNumber > MAX_ROW_NUMBER};
}

// Papa Parse guesses the delimiter from row widths, which a title or "Berg, Ola" misleads.
function findLayout(text: string, searchRowCount: number) {
  const layouts = DELIMITERS.flatMap(delimiter => {
    const header = findHeaderRow(
      parseRows(text, delimiter, searchRowCount).rows,
    );
    return header ? [{...header, delimiter}] : [];
  });
  return layouts.sort(compareHeaderCandidates)[0];
}

/** Without this check, the first line of a long preamble would be taken for the header. */
function assertNoLateHeader(text: string): void {
  const layout = findLayout(text, LATE_HEADER_SEARCH_ROW_COUNT);
  if (layout && isRecognized(layout)) {
    throw new CsvFileError('late_header', layout.row.rowNumber);
  }
}

/** Parses a guest list file. Throws `CsvFileError` when the file cannot be read faithfully. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  if (bytes.length > MAX_CSV_SIZE_BYTES) {
    throw new CsvFileError('too_large');
  }
  if (
    WORKBOOK_SIGNATURES.some(signature =>
      signature.every((byte, index) => bytes[index] === byte),
    )
  ) {
    throw new CsvFileError('workbook');
  }
  const text = trimTrailingPadding(normalizeText(decodeText(bytes)));
  if (text.includes('\0')) {
    throw new CsvFileError('not_utf8');
  }
  if (text.startsWith('BEGIN:VCARD')) {
    throw new CsvFileError('vcard');
  }

  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const layout = findLayout(leadingText, HEADER_SEARCH_ROW_COUNT);
  if (layout?.fieldCount === 0) {
    assertNoLateHeader(leadingText);
  }
  const parsed = parseRows(
    text,
    layout?.delimiter ?? ',',
    HEADER_SEARCH_ROW_COUNT + MAX_CSV_ROW_COUNT + 1,
  );
  if (parsed.errorRowNumber !== undefined) {
    throw new CsvFileError('unclosed_quote', parsed.errorRowNumber);
  }
  if (parsed.isTruncated) {
    throw new CsvFileError('too_many_rows');
  }
  if (!layout) {
    throw new CsvFileError('no_rows');
  }
  if (layout.hasContactDetails) {
    throw new CsvFileError('no_header');
  }
  const {cells: headers, rowNumber: headerRowNumber} = layout.row;
  const rows = parsed.rows.filter(row => row.rowNumber > headerRowNumber);
  if (rows.length === 0) {
    throw new CsvFileError('no_rows');
  }
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw new CsvFileError('too_many_rows');
  }
  if (headers.length > MAX_CSV_COLUMN_COUNT) {
    throw new CsvFileError('too_many_columns');
  }
  return {headers, headerRowNumber, rows};
}
