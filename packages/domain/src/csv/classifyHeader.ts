import {foldText} from '../search';
import {HEADERS_BY_FIELD} from './headerVocabulary';
import type {CsvField} from './types';

export interface HeaderMatch {
  field: CsvField;
  /** A lower rank is a more certain match. */
  rank: number;
}

export const EXACT_RANK = 0;
export const KEYWORD_RANK = 1;
export const WEAK_RANK = 2;
const PURCHASER_RANK = 3;

const MAX_HEADER_LENGTH = 300;

/** Reduces a header such as "E-mail 1 - Value" or "firstName*" to lower-case words. */
export function normalizeHeader(header: string): string {
  return foldText(
    header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'),
  )
    .replace(/\+\s*1\b/g, ' plus one ')
    .replace(/#/g, ' number ')
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .replace(/\be mail/g, 'email')
    .replace(/\bwhats app\b/, 'whatsapp')
    .replace(/\b(optional|required)\b/g, '')
    .trim();
}

const FIELDS_BY_HEADER = new Map(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) =>
    headers
      .split(',')
      .map(header => [normalizeHeader(header), field as CsvField] as const),
  ),
);

const GUEST_PREFIX_PATTERN =
  /^(primary guest|guest 1|guest|attendee|invitee|participant|member|contact|primary|your)( s)? /;
const PURCHASER_PREFIX_PATTERN =
  /^(buyer|purchaser|billing|order|parent|guardian)( s)? (?!status$)/;
const COMPANION_PATTERN =
  /\b(partners?|plus ?ones?|plus 1|companions?|child ?\d|guest ?[2-9]|(additional|extra|other) guests?|spouse (first|last))\b/;
// Columns about another person or thing, and columns that describe a value rather than hold it.
const UNRELATED_PATTERN =
  /\b(emergency|assistant|manager|spouse|parent|company|organi[sz]ation|organi[sz]er|host|fax|pager|phonetic|yomi|sent|opt|consent|marketing|verified|permission|date|deadline)\b/;

const KEYWORD_RULES: readonly {
  field: CsvField;
  rank: number;
  pattern: RegExp;
  exclusion?: RegExp;
}[] = [
  {
    field: 'email',
    rank: KEYWORD_RANK,
    pattern: /\b(email|correo|courriel|e posta?)/,
    exclusion: /\b(type|label|display|status)\b/,
  },
  {
    field: 'phone',
    rank: KEYWORD_RANK,
    pattern: /phone|telefo|\b(mobile?|cell|tel|whatsapp)\b/,
    exclusion: /\b(type|label|country code)$/,
  },
  {
    field: 'companion',
    rank: KEYWORD_RANK,
    pattern:
      /\b(not including|excluding|besides|other than) you|\b(guests?|people)\b.*\bbring(ing)?\b|\bbring(ing)? (a )?guests?/,
    exclusion: /^(?!.*not incl).*\bincl/,
  },
  {
    field: 'partySize',
    rank: KEYWORD_RANK,
    pattern:
      /\b(party size|(number|no|num|nr|count|total|how many)( of| in)?( your| the)? (guests|people|persons|attendees|party|you|seats)|how many (will|are) )|^number (of )?guests?$/,
  },
  {
    field: 'name',
    rank: KEYWORD_RANK,
    pattern: /\b(first (name )?(and )?last name|name and surname|full name)/,
  },
  {field: 'firstName', rank: KEYWORD_RANK, pattern: /\b(first|given) name/},
  {
    field: 'lastName',
    rank: KEYWORD_RANK,
    pattern: /\b(last name|surname|family name)/,
  },
  {
    field: 'name',
    rank: KEYWORD_RANK,
    pattern:
      /\b(your|ihr|dein|votre|ton|tu|su|seu) (name|nom|nombre|nome)|^name ?(\d|s|of (guest|attendee|participant)s?)$/,
  },
  {field: 'attendance', rank: KEYWORD_RANK, pattern: /\brsvp$/},
  {
    field: 'attendance',
    rank: WEAK_RANK,
    pattern:
      /\b(attend|attending|come|coming|join|joining|make it|be there|kommst|nimmst|asistiras|viendrez)\b|^(((order|ticket|booking|void) )?status|response|reply|confirmed|antwort|reponse)$/,
    exclusion:
      /\b(before|previous|by|with|how|why|who|which|names?|list|newsletter)\b/,
  },
  {
    field: 'name',
    rank: WEAK_RANK,
    pattern:
      /^(guests?|guest 1|attendees?|invitees?|participants?|contact|person|who|display name|name on (envelope|invitation)|gast|invite|invitado|convidado)$/,
  },
  {
    field: 'name',
    rank: WEAK_RANK,
    pattern: /^\w+( s)? name$/,
    exclusion:
      /^(event|ticket|table|user|file|screen|nick|maiden|street|team|short|product)\b/,
  },
  {
    field: 'partySize',
    rank: WEAK_RANK,
    pattern:
      /^((ticket )?quantity|qty|tickets( purchased)?|number of tickets|count|size|party|(number of )?adults)$/,
  },
  {
    field: 'category',
    rank: KEYWORD_RANK,
    pattern: /^(labels|tags?|group membership|relationship( to couple)?)$/,
  },
  {field: 'category', rank: WEAK_RANK, pattern: /^side$/},
];

function classifyCompanionHeader(words: string): HeaderMatch | null {
  if (
    /\b(title|suffix|email|phone|telephone|mobile|meal|rsvp|dietary|age|food|attending)\b/.test(
      words,
    )
  ) {
    return null;
  }
  const isLastName =
    /\b(last name|surname)\b/.test(words) && !/\bfirst\b/.test(words);
  const isCompanion =
    /\bnames?\b|\bplus|\bguest|^(partner|companions?|child ?\d)$/.test(words);
  if (!isLastName && !isCompanion) {
    return null;
  }
  return {
    field: isLastName ? 'companionLastName' : 'companion',
    rank: EXACT_RANK,
  };
}

function classifyWords(words: string): HeaderMatch | null {
  const field =
    FIELDS_BY_HEADER.get(words) ??
    FIELDS_BY_HEADER.get(words.replace(GUEST_PREFIX_PATTERN, ''));
  if (field) {
    return {field, rank: EXACT_RANK};
  }
  if (
    COMPANION_PATTERN.test(words) &&
    !/\b(including|incl|total)\b/.test(words)
  ) {
    return classifyCompanionHeader(words);
  }
  if (UNRELATED_PATTERN.test(words)) {
    return null;
  }
  return (
    KEYWORD_RULES.find(
      rule => rule.pattern.test(words) && !rule.exclusion?.test(words),
    ) ?? null
  );
}

export function classifyHeader(header: string): HeaderMatch | null {
  const words = normalizeHeader(header);
  if (PURCHASER_PREFIX_PATTERN.test(words)) {
    const field = FIELDS_BY_HEADER.get(
      words.replace(PURCHASER_PREFIX_PATTERN, ''),
    );
    return field ? {field, rank: PURCHASER_RANK} : null;
  }
  return (
    classifyWords(words) ??
    classifyWords(normalizeHeader(header.split(/[(/]/, 1)[0] ?? ''))
  );
}
