import {getOffsetMs} from '@foyer/domain/time';
import writeExcelFile, {type Cell, type SheetData} from 'write-excel-file/node';
import {createControlCharacterFeature} from './controlCharacterFeature';

export type CellValue = string | number | Date | null;

const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;
// Leaves room for the filter button.
const COLUMN_PADDING = 4;
const DATE_FORMAT = 'yyyy-mm-dd hh:mm';
const TEXT_FORMAT = '@';
const HEADER_STYLE = {fontWeight: 'bold', backgroundColor: '#FFF3EB'} as const;

function createCell(value: CellValue, timeZone: string): Cell {
  if (value instanceof Date) {
    // A workbook's dates have no time zone, so the cell holds the event's clock time.
    const clockTime = value.getTime() + getOffsetMs(value.getTime(), timeZone);
    return {type: Date, value: new Date(clockTime), format: DATE_FORMAT};
  }
  if (typeof value === 'string') {
    return value ? {type: String, value, format: TEXT_FORMAT} : null;
  }
  return value;
}

function getColumnWidth(
  rows: readonly CellValue[][],
  columnIndex: number,
): number {
  const textLength = rows.reduce((maxLength, values) => {
    const value = values[columnIndex] ?? '';
    return Math.max(
      maxLength,
      (value instanceof Date ? DATE_FORMAT : String(value)).length,
    );
  }, 0);
  return Math.min(
    MAX_COLUMN_WIDTH,
    Math.max(MIN_COLUMN_WIDTH, textLength + COLUMN_PADDING),
  );
}

export function writeWorkbook(
  headers: string[],
  rows: readonly CellValue[][],
  timeZone: string,
): Promise<Buffer> {
  const allRows = [headers, ...rows];
  const sheetData: SheetData = [
    headers.map(value => ({value, ...HEADER_STYLE})),
    ...rows.map(values => values.map(value => createCell(value, timeZone))),
  ];
  return writeExcelFile(
    sheetData,
    {
      sheet: 'Guests',
      columns: headers.map((_header, index) => ({
        width: getColumnWidth(allRows, index),
      })),
      stickyRowsCount: 1,
      // `autoFilter: true` throws unless the rows are objects.
      autoFilter: {
        from: {row: 1, column: 1},
        to: {row: allRows.length, column: headers.length},
      },
    },
    {features: [createControlCharacterFeature(allRows)]},
  ).toBuffer();
}
