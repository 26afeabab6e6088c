import type {RefusalMessages} from './types';

export const checkInRefusals = {
  already_reminded: ({minutes}) =>
    `A reminder went out in the last ${minutes} minutes. Give it a little longer.`,
} satisfies RefusalMessages;
