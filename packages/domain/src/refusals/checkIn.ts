import type {RefusalMessages} from './types';

export const checkInRefusals = {} satisfies RefusalMessages;
