import type {RefusalMessages} from './types';

export const guestViewRefusals = {} satisfies RefusalMessages;
