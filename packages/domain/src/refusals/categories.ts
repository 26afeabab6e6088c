import type {RefusalMessages} from './types';

export const categoryRefusals = {
  category_name_taken: ({name}) =>
    `You already have a category named “${name}”.`,
  category_not_found: 'This category has been deleted.',
  category_limit_reached: ({maxCategoryCount}) =>
    `An event can have ${maxCategoryCount} categories. Delete one to add another.`,
} satisfies RefusalMessages;
