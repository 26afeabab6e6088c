import type {RefusalMessages} from './types';

export const guestViewRefusals = {
  nothing_to_print:
    'There’s nothing to print yet. Add tables and seat some guests first.',
} satisfies RefusalMessages;
