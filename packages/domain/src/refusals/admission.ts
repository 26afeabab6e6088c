import type {RefusalMessages} from './types';

export const admissionRefusals = {} satisfies RefusalMessages;
