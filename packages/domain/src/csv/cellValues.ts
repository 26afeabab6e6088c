import {foldText} from '../search';

const PLACEHOLDER_PATTERN =
  /^([-–—?.]*|n\/a|#n\/a|none|null|unknown|tb[acd]|anonymous|info requested|no (e-?mail|phone))$/i;
const EMAIL_SHAPE_PATTERN = /^[^\s@,;|]+@[^\s@,;|]+$/;
const PHONE_SHAPE_PATTERN = /^'?[+(]{0,2}\d[\d\s().-]{6,24}$/;
const DATE_PATTERN = /^(\d{4}[-.]\d\d?[-.]\d\d?|\d\d?[-.]\d\d?[-.]\d{4})$/;
const COUNT_PATTERN =
  /^(\d{1,6})([.,]00?)?( ?(people|persons?|guests?|adults?|pax|personen|personnes?|personas?))?$/;
const COUNT_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

const UNDECIDED_PATTERN =
  /\b(response|responded|reply|replied|answer|rsvp|yet|sure|idea|maybe|say|pending|awaiting|reponse|se)\b/;
const NEGATIVE_PATTERN =
  /^(n|0|false|nope|nein|non|nao|nee|nej|nei|nie|ei|hayir|нет|否|欠席|absent|absage|abgesagt|not invited|denied|void(ed)?)$|^(no|nein|non|nao|nee)([,.!:;]| -|$| (thanks|thank|sorry|i|we|asist|pued))|\b(declin|regret|cancell?ed|refunded|rejected|unable|(not|wont|cant|cannot)( be)?( able to)? (attend|com|go|make|join|there))/;
const AFFIRMATIVE_PATTERN =
  /^(y|x|true|yes|yep|ja|oui|si|sim|tak|да|是|出席|attending|accept\w*|approved|confirmed|coming|going|will attend|(joyfully|happily|gladly) accept\w*)($|[\s,.!:;])/;

/** True for an empty cell and for the fillers that people and tools put in one. */
export function isPlaceholder(value: string): boolean {
  return PLACEHOLDER_PATTERN.test(value);
}

export function isEmailLike(value: string): boolean {
  return EMAIL_SHAPE_PATTERN.test(value);
}

export function isPhoneLike(value: string): boolean {
  return PHONE_SHAPE_PATTERN.test(value) && !DATE_PATTERN.test(value);
}

/** Reads "2", "2.0", "2 people" or "two"; returns null for anything less clear. */
export function parseCount(value: string): number | null {
  const text = foldText(value);
  const digits = COUNT_PATTERN.exec(text)?.[1];
  if (digits !== undefined) {
    return Number(digits);
  }
  const wordIndex = COUNT_WORDS.indexOf(text === 'just me' ? 'one' : text);
  return wordIndex === -1 ? null : wordIndex;
}

/** Returns true for a clear yes, false for a clear no, and null for anything else. */
export function parseYesNo(value: string): boolean | null {
  const text = foldText(value)
    .replace(/'/g, '')
    .replace(/[\s_]+/g, ' ');
  if (AFFIRMATIVE_PATTERN.test(text) || text === '1') {
    return true;
  }
  return NEGATIVE_PATTERN.test(text) && !UNDECIDED_PATTERN.test(text)
    ? false
    : null;
}
