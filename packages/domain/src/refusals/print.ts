import type {RefusalMessages} from './types';

export const printRefusals = {
  nothing_to_print:
    'There’s nothing to print yet. Add tables and seat some guests first.',
} satisfies RefusalMessages;
