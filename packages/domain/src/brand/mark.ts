/** The arched doorway as one filled path in a 24 × 24 view box. */
export const MARK_PATH =
  'M2.5 21.25V11a9.5 9.5 0 0 1 19 0v10.25a1.25 1.25 0 0 1-2.5 0V11a7 7 0 0 0-14 0v10.25a1.25 1.25 0 0 1-2.5 0Z' +
  'M8.75 21.75V13.5a3.25 3.25 0 0 1 6.5 0v8.25a.75.75 0 0 1-.75.75h-5a.75.75 0 0 1-.75-.75Z';
