import { categoryOf, knownSubcategory } from '@pleat/core/vocabulary/subcategories';
import type { Category } from '@pleat/core/vocabulary/terms';
import type { Kind, Unwanted } from './language.ts';
import type { Reader } from './lexicon.ts';

export type Goods = Kind | Unwanted;

export const isUnwanted = (goods: Goods): goods is Unwanted => goods === 'notClothing' || goods === 'underwear';

export const groupOf = <G extends Goods>(goods: G): Category | Extract<G, Unwanted> => {
  const subcategory = knownSubcategory(goods);
  return subcategory ? categoryOf(subcategory) : (goods as Category | Extract<G, Unwanted>);
};

/** What a phrase is the name of: "Tie-neck shirt dress with belt" names a dress. */
const nounOf = (phrase: string, read: Reader): Goods[] => {
  for (const clause of phrase.split(/\s(?:with|w\/|for|in|mit|avec|con|met)\s/i)) {
    const nouns = read(clause).filter(({ goods }) => goods);
    const goods = (nouns[0]?.nounFirst ? nouns[0] : nouns.at(-1))?.goods;
    if (goods) return [goods];
  }
  return [];
};

/** What each part of a title names. */
export const nounsOfTitle = (title: string, read: Reader): Goods[] =>
  title.split(/\s[-–—/]\s|[,|:()]/).flatMap((part) => nounOf(part, read));

/** What the narrowest telling level of a category path holds. "Accessories" may hold anything. */
export const nounsOfShelf = (path: string, read: Reader): Goods[] => {
  if (read(path).some(({ otherDepartment }) => otherDepartment)) return ['notClothing'];
  const levels = path
    .split(/[>/|]/)
    .map((level) => level.split(/[,&+]|\s(?:and|und|et|y|e|en)\s/i).flatMap((part) => nounOf(part, read)))
    .map((nouns) => nouns.filter((goods) => goods !== 'accessory'))
    .filter((nouns) => nouns.length > 0);
  // The tops under "Nightwear" are nightwear.
  return levels.find((nouns) => nouns.every(isUnwanted)) ?? levels.at(-1) ?? [];
};

const isGarment = (goods: Goods): boolean => ['top', 'bottom', 'dress', 'outerwear'].includes(groupOf(goods));

/** Weighs what the title names against what the shelf holds. */
export const chooseGoods = (named: Goods[], shelved: Goods[]): Goods | undefined => {
  const groups = new Set(shelved.map(groupOf));
  const agreed = named.find((goods) => groups.has(groupOf(goods)));
  const [name] = named;
  const [shelf] = shelved;
  if (agreed || !shelf || groups.size > 1) return agreed ?? name;
  const usual = new Set(shelved).size > 1 ? groupOf(shelf) : shelf;
  if (!name) return usual;
  if (isUnwanted(name) || (name === 'swim shorts' && usual === 'underwear')) return name;
  // In Britain a vest is a top.
  if (name === 'vest' && groups.has('top')) return usual === 'sweater' ? usual : 'tank top';
  // A hoodie among the jackets is a hoodie, but a "Blazer" among the shoes is a shoe.
  return isGarment(usual) ? name : usual;
};
