import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {
  CsvFileError,
  EMPTY_IMPORT_TARGET,
  previewImport,
  readCsvTable,
  suggestMapping,
} from '@foyer/domain/csv';

function previewFile(filePath: string) {
  // npm runs a script in the package root and puts the caller's directory in INIT_CWD.
  const table = readCsvTable(
    readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath)),
  );
  const {readyRows, skippedRows} = previewImport(
    table,
    suggestMapping(table),
    EMPTY_IMPORT_TARGET,
  );
  return {
    guests: readyRows.map(({name, email, phone, category, partySize}) => ({
      name,
      email,
      phone,
      category,
      partySize,
    })),
    invalidRows: skippedRows.map(({rowNumber, reason}) => ({
      rowNumber,
      reason,
    })),
  };
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s csv:preview -- FILE');
  process.exitCode = 2;
} else {
  try {
    console.log(JSON.stringify(previewFile(filePath), null, 2));
  } catch (error) {
    const isUserError =
      error instanceof CsvFileError ||
      (error instanceof Error && 'syscall' in error);
    console.error(isUserError ? error.message : error);
    process.exitCode = 1;
  }
}
