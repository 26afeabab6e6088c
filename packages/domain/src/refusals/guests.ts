import type {RefusalMessages} from './types';

export const guestsRefusals = {} satisfies RefusalMessages;
