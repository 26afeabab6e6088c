import type {Feature, FileContent} from 'write-excel-file/node';
import {
  escapeXString,
  getCellAddress,
  sanitizeTextContent,
} from 'write-excel-file/utility';

const CONTROL_CHARACTER_PATTERN = /((?![\t\n])\p{Cc})/u;
const SHARED_STRING_CELL_PATTERN =
  /<c r="([A-Z]+\d+)"([^>]*) t="s"><v>\d+<\/v><\/c>/g;

function escapeText(text: string): string {
  return text
    .split(CONTROL_CHARACTER_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? sanitizeTextContent(escapeXString(part))
        : `_x${part.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .join('');
}

/**
 * write-excel-file deletes control characters, which XML forbids. This feature rewrites the cells
 * of `rows` that have one as inline strings with the workbook format's `_xHHHH_` escape.
 */
export function createControlCharacterFeature(
  rows: readonly (readonly unknown[])[],
): Feature<FileContent | string> {
  const textsByAddress = new Map<string, string>();
  rows.forEach((values, rowIndex) =>
    values.forEach((value, columnIndex) => {
      if (typeof value === 'string' && CONTROL_CHARACTER_PATTERN.test(value)) {
        textsByAddress.set(
          getCellAddress(rowIndex, columnIndex),
          escapeText(value),
        );
      }
    }),
  );
  const rewriteCell = (cell: string, address: string, attributes: string) =>
    textsByAddress.has(address)
      ? `<c r="${address}"${attributes} t="inlineStr"><is><t xml:space="preserve">${textsByAddress.get(address)}</t></is></c>`
      : cell;
  const transform = (xml: string) =>
    textsByAddress.size === 0
      ? xml
      : xml.replace(SHARED_STRING_CELL_PATTERN, rewriteCell);
  return {files: {transform: {'xl/worksheets/sheet{id}.xml': {transform}}}};
}
