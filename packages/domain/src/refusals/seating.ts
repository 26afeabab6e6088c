import type {RefusalMessages} from './types';

export const seatingRefusals = {} satisfies RefusalMessages;
