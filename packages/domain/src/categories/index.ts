import {z} from 'zod';
import {
  CATEGORY_COLOURS,
  createOptionalSchema,
  createTextSchema,
  MAX_CATEGORY_NAME_LENGTH,
  nameSchema,
  phoneSchema,
  type Category,
} from '../model';

export const MAX_CATEGORY_COUNT = 100;

export const categoryNameSchema = createTextSchema(
  MAX_CATEGORY_NAME_LENGTH,
).min(1, 'Enter a name');

export const categoryDetailsSchema = z.object({
  name: categoryNameSchema,
  colour: z
    .string()
    .refine(
      colour => CATEGORY_COLOURS.some(option => option === colour),
      'Choose a colour',
    ),
  inChargeName: createOptionalSchema(nameSchema),
  inChargePhone: createOptionalSchema(phoneSchema),
});

/** Two names are the same category when their keys are equal. */
export function getCategoryKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function findCategoryByName<T extends Pick<Category, 'name'>>(
  categories: readonly T[],
  name: string,
): T | undefined {
  const key = getCategoryKey(name);
  return categories.find(category => getCategoryKey(category.name) === key);
}

/** Returns the first of the colours that `categories` use least. */
export function suggestCategoryColour(
  categories: readonly Pick<Category, 'colour'>[],
): string {
  const countUses = (colour: string) =>
    categories.filter(category => category.colour === colour).length;
  return CATEGORY_COLOURS.reduce((best, colour) =>
    countUses(colour) < countUses(best) ? colour : best,
  );
}
