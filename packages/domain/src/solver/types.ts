export type SolverTable = {id: string; seatCount: number; isReserved?: boolean};

export type SolverGuest = {
  id: string;
  partySize: number;
  categoryId: string | null;
  /** The table of a guest who is already seated. The solver never moves that guest. */
  tableId?: string | null;
};

export type SolverRule = {
  type: 'together' | 'apart';
  guestIds: readonly string[];
};

export type SeatingProblem = {
  tables: readonly SolverTable[];
  guests: readonly SolverGuest[];
  rules: readonly SolverRule[];
};

export type UnseatedReason =
  | 'contradictory_rules'
  | 'party_too_large'
  | 'group_too_large'
  | 'partner_table_unavailable'
  | 'apart_rules'
  | 'no_free_seats';

export type UnseatedGuest = {guestId: string; reason: UnseatedReason};

export type SeatingScore = {
  seatedCount: number;
  isolatedCount: number;
  categoryPairCount: number;
};

export type SeatingSolution = {
  /** Table ID by guest ID, for newly seated guests only. */
  assignment: Record<string, string>;
  unseatedGuests: UnseatedGuest[];
  /** Covers the whole plan, previously seated guests included. */
  score: SeatingScore;
};
