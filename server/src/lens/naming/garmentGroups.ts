import { categoryOf, subcategories, type Subcategory } from '@pleat/core/vocabulary/subcategories';

/** The categories that the trained head tells apart. It never saw a bag or a watch, so phrases alone judge the rest. */
const headCategories = ['top', 'bottom', 'dress', 'outerwear'];

/** The kinds that each label of the training photos stands for. Other labels say only the category. */
export const labelledKinds: Record<string, Subcategory[]> = {
  'T-Shirt': ['t-shirt'],
  Shirt: ['shirt'],
  Polo: ['polo'],
  Hoodie: ['hoodie'],
  Longsleeve: ['long-sleeve t-shirt', 'sweater', 'turtleneck', 'cardigan', 'sweatshirt'],
  Undershirt: ['tank top', 'camisole', 'sports top'],
  Blouse: ['blouse', 'tunic', 'top'],
  Top: ['top', 'blouse', 'tank top', 'camisole', 'sports top'],
  Pants: ['jeans', 'trousers', 'chinos', 'suit trousers', 'cargo trousers', 'leggings', 'joggers'],
  Shorts: ['shorts', 'sports shorts', 'swim shorts'],
  Skirt: ['skirt', 'mini skirt', 'maxi skirt', 'pencil skirt'],
};

export const garmentKinds = subcategories.filter((kind) => headCategories.includes(categoryOf(kind)));

/** The head has an output for each group, which is added to the phrase scores of the group's kinds. */
export const garmentGroups: Subcategory[][] = [
  ...headCategories.map((category) => garmentKinds.filter((kind) => categoryOf(kind) === category)),
  ...Object.values(labelledKinds),
];

export const groupsOfKinds = garmentKinds.map((kind) =>
  garmentGroups.flatMap((group, index) => (group.includes(kind) ? index : [])),
);

export const garmentLogits = (scores: Record<Subcategory, number>, outputs: ArrayLike<number>): number[] =>
  garmentKinds.map(
    (kind, k) => groupsOfKinds[k]?.reduce((logit, group) => logit + (outputs[group] ?? 0), scores[kind]) ?? 0,
  );
