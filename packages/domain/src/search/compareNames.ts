import {foldText} from './foldText';

const MAX_CACHED_KEY_COUNT = 50_000;
const NUMBER_WIDTH = 8;

// Intl.Collator calls into the platform on Hermes for each comparison; a sort key is built once per name.
const sortKeysByName = new Map<string, string>();

function getSortKey(name: string): string {
  let sortKey = sortKeysByName.get(name);
  if (sortKey === undefined) {
    if (sortKeysByName.size >= MAX_CACHED_KEY_COUNT) {
      sortKeysByName.clear();
    }
    sortKey = foldText(name).replace(/\d+/g, digits =>
      digits.padStart(NUMBER_WIDTH, '0'),
    );
    sortKeysByName.set(name, sortKey);
  }
  return sortKey;
}

function compareCodeUnits(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Orders names ignoring case and accents, and numbers by value ("Table 2" before "Table 10"). */
export function compareNames(left: string, right: string): number {
  return (
    compareCodeUnits(getSortKey(left), getSortKey(right)) ||
    compareCodeUnits(left, right)
  );
}
