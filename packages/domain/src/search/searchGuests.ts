import {foldText, transliterateText} from './foldText';

export interface SearchableGuest {
  name: string;
  email: string | null;
  phone: string | null;
  companionNames?: readonly string[];
}

interface SearchEntry<T> {
  guest: T;
  /** Every word is preceded by a space, so a word prefix is a plain substring. */
  nameText: string;
  fullText: string;
}

export type SearchIndex<T> = readonly SearchEntry<T>[];

const PHONE_QUERY_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;

// Unchanged guests keep their identity, so rebuilding the index after one check-in folds one guest.
const textsByGuest = new WeakMap<
  SearchableGuest,
  {nameText: string; fullText: string}
>();

function normalizeWords(text: string): string {
  return foldText(text).replace(/['`]/g, '').replace(/[,-]/g, ' ');
}

function buildSearchTexts({
  name,
  email,
  phone,
  companionNames = [],
}: SearchableGuest) {
  const names = [name, ...companionNames].join(' ');
  const nameText = normalizeWords(` ${names} ${transliterateText(names)}`);
  const phoneDigits = phone?.replace(/\D/g, '') ?? '';
  return {
    nameText,
    fullText: [nameText, normalizeWords(email ?? ''), phoneDigits].join(' '),
  };
}

export function buildSearchIndex<T extends SearchableGuest>(
  guests: readonly T[],
): SearchIndex<T> {
  return guests.map(guest => {
    let texts = textsByGuest.get(guest);
    if (!texts) {
      texts = buildSearchTexts(guest);
      textsByGuest.set(guest, texts);
    }
    return {guest, nameText: texts.nameText, fullText: texts.fullText};
  });
}

function splitQuery(query: string): string[] {
  if (PHONE_QUERY_PATTERN.test(query)) {
    // Without its leading zeros, a national number also matches its international form.
    return [query.replace(/\D/g, '').replace(/^0+(?=\d{3})/, '')];
  }
  return normalizeWords(query).split(/\s+/).filter(Boolean);
}

function includesAllTerms(text: string, terms: readonly string[]): boolean {
  for (let index = 0; index < terms.length; index++) {
    if (!text.includes(terms[index]!)) {
      return false;
    }
  }
  return true;
}

/**
 * Returns the guests whose names, email or phone contain every word of `query`, in index order,
 * with those whose names start with the words first. An empty `query` returns every guest.
 */
export function searchGuests<T>(index: SearchIndex<T>, query: string): T[] {
  const terms = splitQuery(query);
  const prefixes = terms.map(term => ` ${term}`);
  const prefixMatches: T[] = [];
  const otherMatches: T[] = [];
  for (const entry of index) {
    if (includesAllTerms(entry.fullText, terms)) {
      (includesAllTerms(entry.nameText, prefixes)
        ? prefixMatches
        : otherMatches
      ).push(entry.guest);
    }
  }
  return prefixMatches.concat(otherMatches);
}
