import { maxBy, omit, round, zipObject } from 'es-toolkit';
import { subcategories, subcategoriesOf, type Subcategory } from '@pleat/core/vocabulary/subcategories';
import { categories, type Category } from '@pleat/core/vocabulary/terms';
import { isKindOf } from '@pleat/core/vocabulary/wording';
import { linearLayer } from '../layer.ts';
import type { Vector } from '../vectors.ts';
import { softmax } from '../vectors.ts';
import { chanceOfAny, chancesOf, likeliest } from './chances.ts';
import { garmentKinds, garmentLogits } from './garmentGroups.ts';
import weights from './garments.weights.json' with { type: 'json' };
import { kindScores, otherScores, type Scores } from './phrases.ts';

export type Kind = { category: Category | null; subcategory: Subcategory | null; confidence: number };

const head = linearLayer(weights);

export const clothingChance = (meaning: Vector): number =>
  chanceOfAny(chancesOf({ ...kindScores(meaning), ...omit(otherScores(meaning), ['hosiery']) }), subcategories);

/** Phrases say whether it is a garment, shoes, a bag or an accessory; the trained head helps to say which garment. */
export const kindChances = (meaning: Vector): Scores<Subcategory> => {
  const scores = kindScores(meaning);
  const chances = chancesOf(scores);
  const garment = chanceOfAny(chances, garmentKinds);
  const refined = softmax(garmentLogits(scores, head(meaning))).map((chance) => chance * garment);
  return { ...chances, ...zipObject(garmentKinds, refined) };
};

export const categoryChances = (kinds: Scores<Subcategory>): Scores<Category> =>
  zipObject(
    [...categories],
    categories.map((category) => chanceOfAny(kinds, subcategoriesOf(category))),
  );

/** A narrow kind needs more evidence than its family: unsure of "chinos", it says "trousers". */
const subcategoryOf = (chances: Scores<Subcategory>, category: Category): Subcategory | null => {
  const kinds = subcategoriesOf(category);
  const total = chanceOfAny(chances, kinds);
  const sure = kinds.find((kind) => chances[kind] / total > 0.6);
  const familyChance = (family: Subcategory): number =>
    chanceOfAny(
      chances,
      kinds.filter((kind) => family === 'dress' || isKindOf(kind, family)),
    ) / total;
  const family = maxBy(kinds, familyChance);
  return sure ?? (family && familyChance(family) > 0.4 ? family : null);
};

/** `known` is the category where the item's place on a body has settled it. */
export const kindOf = (meaning: Vector, known?: Pick<Kind, 'confidence'> & { category: Category }): Kind => {
  const chances = kindChances(meaning);
  const [category, chance] = known ? [known.category, known.confidence] : likeliest(categoryChances(chances));
  const confidence = round(chance, 3);
  if (!known && confidence < 0.5) return { category: null, subcategory: null, confidence };
  return { category, subcategory: subcategoryOf(chances, category), confidence };
};

export const isCloth = ({ category }: Kind): boolean => !['shoes', 'bag', 'accessory'].includes(category ?? '');
