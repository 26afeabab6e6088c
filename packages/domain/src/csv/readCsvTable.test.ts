import fc from 'fast-check';
import Papa from 'papaparse';
import {
  CsvFileError,
  EMPTY_IMPORT_TARGET,
  previewImport,
  readCsvTable,
  suggestMapping,
} from '.';

const PROPERTY_OPTIONS = {seed: 20270612, numRuns: 500};

function readText(text) {
  return readCsvTable(Buffer.from(text));
}

function buildFile(rowCount) {
  return `name,email\n${Array.from({length: rowCount}, (_, index) => `Guest,${index}@example.test`).join('\n')}`;
}

describe('readCsvTable', () => {
  it.each([
    ['commas', 'name,email\n"Berg, Ola",ola@example.test'],
    ['semicolons', 'name;email\nBerg, Ola;ola@example.test'],
    ['tabs', 'name\temail\nBerg, Ola\tola@example.test'],
    ['pipes', 'name|email\nBerg, Ola|ola@example.test'],
    ['a byte order mark', '\ufeff"name",email\n"Berg, Ola",ola@example.test'],
    ['mixed line endings', '\r\nname,email\r"Berg, Ola",ola@example.test\n'],
    ['padded cells', ' name , email \n "Berg, Ola" , "ola@example.test" '],
    ['empty rows', '\n,\nname,email\n , \n"Berg, Ola",ola@example.test\n,\n'],
    [
      'a title with commas',
      'Guests, June, final\n\nname;email\nBerg, Ola;ola@example.test',
    ],
    [
      'metadata rows',
      'Event name,Party\nContact,maya@example.test\nname,email\n"Berg, Ola",ola@example.test',
    ],
    ['Excel’s separator line', 'sep=;\nname;email\nBerg, Ola;ola@example.test'],
  ])('reads a file with %s like a clean one', (_description, text) => {
    expect(readText(text)).toMatchObject({
      headers: ['name', 'email'],
      rows: [{cells: ['Berg, Ola', 'ola@example.test']}],
    });
  });

  it('numbers rows as a spreadsheet does', () => {
    const {rows} = readText(
      'Title\nname,note,email\nAna,"two\nlines",a@example.test\n\nBo,,b@example.test',
    );

    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  it('keeps the guests above a second header row', () => {
    const {rows} = readText(
      'name,email,x\nAna,a@example.test\nname,email,phone\nBo,b@example.test',
    );

    expect(rows.map(row => row.rowNumber)).toEqual([2, 3, 4]);
  });

  it('ignores any number of empty rows at the end', () => {
    expect(readText(buildFile(1) + '\n,'.repeat(100_000)).rows).toHaveLength(1);
  });

  it('accepts 2,000 rows', () => {
    expect(readText(buildFile(2000)).rows).toHaveLength(2000);
  });

  it.each([
    ['Windows-1252', Buffer.from('name\nJörg', 'latin1'), /UTF-8/],
    ['UTF-16', Buffer.from('\ufeffname\nAna', 'utf16le'), /UTF-8/],
    [
      'UTF-16 without a byte order mark',
      Buffer.from('name\nAna', 'utf16le'),
      /UTF-8/,
    ],
    ['an .xlsx workbook', Buffer.from('504b03041400', 'hex'), /Excel workbook/],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b1', 'hex'), /Excel workbook/],
    ['a vCard', Buffer.from('BEGIN:VCARD\nFN:Ana'), /vCard/],
    [
      'an unclosed quote',
      Buffer.from('name,email\nAna,a@x.test\n"Bo,b@x.test\nCy,c@x.test'),
      /^Row 3: A quotation mark/,
    ],
    [
      'a quote that a later field closes',
      Buffer.from('name,email\n"Bo,b@x.test\n"Cy",c@x.test'),
      /^Row 2: A quotation mark/,
    ],
    [
      'a guest below 20,000 empty rows',
      Buffer.from(`${buildFile(1)}${'\n'.repeat(20_000)}Bo`),
      /more than 2,000 rows/,
    ],
    ['2,001 rows', Buffer.from(buildFile(2001)), /more than 2,000 rows/],
    [
      'more than 5 MB',
      Buffer.alloc(5 * 1024 * 1024 + 1, 'a'),
      /larger than 5 MB/,
    ],
    [
      '501 columns',
      Buffer.from(`name,email${',x'.repeat(499)}\nAna`),
      /500 columns/,
    ],
    [
      'a file without a header',
      Buffer.from('Ana,a@x.test\nBo,b@x.test'),
      /no header row/,
    ],
    [
      'a header below 25 rows of notes',
      Buffer.from(`${'A note\n'.repeat(25)}name,email\nAna,a@x.test`),
      /^Row 26: The header row is too far down/,
    ],
    ['a header alone', Buffer.from('name,email\n'), /no guests/],
    ['an empty file', Buffer.alloc(0), /no guests/],
  ])('refuses %s', (_description, bytes, expectedMessage) => {
    expect(() => readCsvTable(bytes)).toThrow(expectedMessage);
  });

  it('returns the cells of any written table', () => {
    const cell = fc
      .string({unit: fc.constantFrom(...'aé李 ,;|"\t\n')})
      .map(text => `x${text}x`);
    const table = fc.array(fc.tuple(cell, cell), {minLength: 1});
    fc.assert(
      fc.property(
        table,
        fc.constantFrom(',', ';', '\t', '|'),
        (rows, delimiter) => {
          const text = Papa.unparse([['name', 'email'], ...rows], {delimiter});
          expect(readText(text).rows.map(row => row.cells)).toEqual(rows);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses any input with a file error or accounts for each of its rows', () => {
    const token = fc.constantFrom(
      'name',
      'email',
      'phone',
      'Plus one',
      'Ana',
      'a@x.test',
      '07700 900123',
      '2',
      'No',
      ',',
      ',',
      ';',
      '"',
      '\n',
      '\n',
      ' ',
    );
    const body = fc.oneof(
      fc.uint8Array(),
      fc
        .array(token, {size: 'medium'})
        .map(tokens => Buffer.from(tokens.join(''))),
    );
    fc.assert(
      fc.property(
        fc.constantFrom('', 'name,email,phone,party size\n'),
        body,
        (header, bytes) => {
          let table;
          try {
            table = readCsvTable(Buffer.concat([Buffer.from(header), bytes]));
          } catch (error) {
            return error instanceof CsvFileError;
          }
          const {readyRows, skippedRows} = previewImport(
            table,
            suggestMapping(table),
            EMPTY_IMPORT_TARGET,
          );
          const rowNumbers = [...readyRows, ...skippedRows]
            .map(row => row.rowNumber)
            .sort((left, right) => left - right);
          return (
            rowNumbers.join() === table.rows.map(row => row.rowNumber).join()
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
