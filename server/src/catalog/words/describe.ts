import { uniq } from 'es-toolkit';
import { knownSubcategory } from '@pleat/core/vocabulary/subcategories';
import type { WearPreference } from '@pleat/core/vocabulary/terms';
import type { Facts } from '../formats/format.ts';
import type { Product } from '../tables.ts';
import { chooseGoods, type Goods, groupOf, isUnwanted, nounsOfShelf, nounsOfTitle } from './kind.ts';
import type { Kind, Unwanted } from './language.ts';
import { type Meaning, type Reader, readerFor } from './lexicon.ts';
import { narrowed } from './narrowing.ts';
import { wornCategory } from './taxonomy.ts';

export type Look = Pick<Product, 'category' | 'subcategory' | 'colors' | 'pattern' | 'material' | 'wearPreference'>;

const womensKinds = /dress|gown|skirt|blouse|camisole|heel|flats|clutch|handbag/;

/** What the first text that speaks of a field says of it. */
const firstSaid = <Field extends keyof Meaning>(field: Field, ...texts: Meaning[][]): NonNullable<Meaning[Field]>[] => {
  const meanings = texts.find((text) => text.some((meaning) => meaning[field])) ?? [];
  return uniq(meanings.map((meaning) => meaning[field]).filter((value) => value != null));
};

/** A brand such as "Polo" or "Red Wing" says nothing of the product. */
const withoutBrand = (title: string, brand = ''): string => {
  const at = brand ? `${title.toLowerCase()} `.indexOf(`${brand.toLowerCase()} `) : -1;
  return at === 0 || title[at - 1] === ' ' ? title.slice(0, at) + title.slice(at + brand.length) : title;
};

/** Where title and shelf give only a category, the first narrower kind of it that anything mentions. */
const mentionedKind = (kind: Kind, read: Reader, texts: (string | undefined)[]): Kind => {
  if (!['shoes', 'bag', 'bottom', 'outerwear'].includes(kind)) return kind;
  const mentions = texts.flatMap(read).flatMap(({ goods }) => goods ?? []);
  return mentions.find((goods): goods is Kind => goods !== kind && groupOf(goods) === kind) ?? kind;
};

/** What a product is, from the merchant's words alone, or why it has no place in an adult's look. */
export const describeProduct = (facts: Facts): Look | Unwanted | 'children' | 'unknown' => {
  const taxonomy = wornCategory(facts.taxonomy);
  if (taxonomy === null) return 'notClothing';
  const { shelf = '', tags = '', description } = facts;
  const title = withoutBrand(facts.title ?? '', facts.brand);
  const read = readerFor([title, shelf, facts.color, facts.gender, description?.slice(0, 80)].join(' '));
  const [inTitle, inShelf, inTags] = [read(title), read(`${shelf} > ${taxonomy}`), read(tags)];

  const audiences = firstSaid('audience', read(facts.gender), inShelf, inTitle, inTags);
  const forChildren = [read(facts.ageGroup), read(facts.gender), inShelf, inTitle].some(
    (text) => firstSaid('audience', text).join() === 'children',
  );

  const named = nounsOfTitle(title, read);
  let shelved: Goods[] = nounsOfShelf(shelf, read);
  if (shelved.length === 0) shelved = nounsOfShelf(taxonomy, read);
  const goods = chooseGoods(named, shelved) ?? chooseGoods([], nounsOfShelf(tags, read));
  if (!goods) return 'unknown';
  if (isUnwanted(goods)) return goods;
  if (forChildren && !/adult/i.test(facts.ageGroup ?? '')) return 'children';

  const [material = null] = firstSaid('material', read(facts.material), inTitle);
  // "Dress" on the shelf "Maxi dresses" is a maxi dress.
  const [only, ...others] = shelved;
  const broad = only && others.length === 0 && groupOf(only) === goods && goods !== 'top' ? (only as Kind) : goods;
  const kind = mentionedKind(narrowed(broad, `${material ?? ''} ${title}`), read, [title, tags, description]);

  // A shop that sells abroad may translate its colours and nothing else.
  const inColor = [...read(facts.color), ...readerFor(facts.color ?? '')(facts.color)];
  const [stated, second] = audiences.filter((audience) => audience !== 'children');
  const usual: WearPreference = womensKinds.test(kind) ? 'womenswear' : 'unisex';
  // A dress or a clutch that is tagged for women alone has been filed under the wrong gender.
  const isMisfiled = usual === 'womenswear' && firstSaid('audience', inTitle, inTags).join() === usual;
  const filed = second ? 'unisex' : (stated ?? usual);
  return {
    category: groupOf(kind),
    subcategory: knownSubcategory(kind),
    colors: firstSaid('color', inColor, inTitle).slice(0, 3),
    pattern: firstSaid('pattern', read(facts.pattern), inTitle, inColor)[0] ?? null,
    material,
    wearPreference: isMisfiled ? usual : filed,
  };
};
