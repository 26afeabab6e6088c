import {findCategoryByName, MAX_CATEGORY_COUNT} from '@foyer/domain/categories';
import {collections, paths, type Category} from '@foyer/domain/model';
import type {categoryOperations} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange} from '../eventChanges';
import {deriveId} from '../identifiers';
import type {OperationHandlers} from '../operations/context';
import {deleteCategory} from './deleteCategory';

function assertNameAvailable(
  categories: readonly Category[],
  name: string,
): void {
  const existingCategory = findCategoryByName(categories, name);
  if (existingCategory) {
    throw new RefusalError('category_name_taken', {
      name: existingCategory.name,
    });
  }
}

export const categoryHandlers: OperationHandlers<typeof categoryOperations> = {
  createCategory: ({requestId, eventId, details}, context) =>
    commitEventChange(context, eventId, async draft => {
      const categoryId = deriveId(eventId, requestId, details);
      const categories = await draft.list(collections.categories(eventId));
      if (categories.some(category => category.id === categoryId)) {
        return {categoryId};
      }
      assertNameAvailable(categories, details.name);
      if (categories.length >= MAX_CATEGORY_COUNT) {
        throw new RefusalError('category_limit_reached', {
          maxCategoryCount: MAX_CATEGORY_COUNT,
        });
      }
      draft.set(paths.category(eventId, categoryId), {
        id: categoryId,
        eventId,
        ...details,
      });
      return {categoryId};
    }),

  updateCategory: ({eventId, categoryId, details}, context) =>
    commitEventChange(context, eventId, async draft => {
      const categories = await draft.list(collections.categories(eventId));
      const otherCategories = categories.filter(
        category => category.id !== categoryId,
      );
      if (otherCategories.length === categories.length) {
        throw new RefusalError('category_not_found');
      }
      assertNameAvailable(otherCategories, details.name);
      draft.update(paths.category(eventId, categoryId), details);
      return null;
    }),

  deleteCategory,
};
