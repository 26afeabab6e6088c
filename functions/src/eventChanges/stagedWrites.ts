import type {DocumentData} from 'firebase-admin/firestore';

export type StagedWrite =
  {type: 'set' | 'update'; data: DocumentData} | {type: 'delete'};

/** Keyed by document path. */
export type StagedWrites = Map<string, StagedWrite>;

/** Returns the single write that has the effect of `previous` followed by `next`. */
export function mergeWrites(
  previous: StagedWrite | undefined,
  next: StagedWrite,
): StagedWrite {
  if (previous === undefined || next.type !== 'update') {
    return next;
  }
  return previous.type === 'delete'
    ? previous
    : {type: previous.type, data: {...previous.data, ...next.data}};
}

export function applyWrite(
  data: DocumentData | null,
  write: StagedWrite | undefined,
): DocumentData | null {
  switch (write?.type) {
    case undefined:
      return data;
    case 'set':
      return write.data;
    case 'update':
      return data && {...data, ...write.data};
    case 'delete':
      return null;
  }
}
