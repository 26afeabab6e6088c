export {CsvFileError, MAX_CSV_SIZE_BYTES} from './CsvFileError';
export {
  EMPTY_IMPORT_TARGET,
  previewImport,
  type ImportPreview,
  type ImportTarget,
} from './previewImport';
export {readCsvTable} from './readCsvTable';
export {formatPartyOwner, SKIP_REASONS} from './skippedRows';
export {getSampleValues, hasNameColumn, suggestMapping} from './suggestMapping';
export type {
  ColumnMapping,
  CsvField,
  CsvTable,
  ImportRow,
  SkippedRow,
} from './types';
