import anyAscii from 'any-ascii';

const NON_ASCII_PATTERN = /[^ -~]/;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
// Letters such as ł, ø and ß, and typographic quotes and dashes, have no decomposition.
const LATIN_EXTENDED_PATTERN = /[\u00a1-\u02ff\u2010-\u201f]/g;

/** Removes letter case and accents. Text in a non-Latin script stays in that script. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(LATIN_EXTENDED_PATTERN, anyAscii)
    .toLowerCase()
    .replace(/ς/g, 'σ');
}

/** Returns the Latin spelling of non-Latin `text`, or '' when it is Latin already. */
export function transliterateText(text: string): string {
  return NON_ASCII_PATTERN.test(foldText(text))
    ? anyAscii(text).toLowerCase()
    : '';
}
