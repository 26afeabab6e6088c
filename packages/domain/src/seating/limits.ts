export const MAX_TABLE_COUNT = 1500;
export const MAX_LANDMARK_COUNT = 50;
export const MAX_ADDED_TABLE_COUNT = 200;
export const MAX_RULE_COUNT = 2000;
export const MAX_LABEL_LENGTH = 40;
export const MAX_COORDINATE = 20_000;
export const MIN_LANDMARK_SIZE = 40;
export const MAX_LANDMARK_SIZE = 800;
