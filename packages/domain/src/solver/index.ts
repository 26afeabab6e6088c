export {solveSeating} from './solveSeating';
export type {
  SeatingProblem,
  SeatingScore,
  UnseatedGuest,
  UnseatedReason,
} from './types';
