import { subcategoriesOf, type Subcategory } from './subcategories.ts';

const dresses = subcategoriesOf('dress');
const skirts: Subcategory[] = ['skirt', 'mini skirt', 'maxi skirt', 'pencil skirt'];
const shorts: Subcategory[] = ['shorts', 'sports shorts', 'swim shorts'];
const elasticWaists: Subcategory[] = ['leggings', 'joggers', 'sports shorts', 'swim shorts'];
const sweats: Subcategory[] = ['hoodie', 'sweatshirt'];
const except = (kinds: Subcategory[], ...left: Subcategory[]): Subcategory[] =>
  kinds.filter((kind) => !left.includes(kind));

// The outfits that taste is learned from are nearly all womenswear and have no layers, so these are spelled out.
const conventions: [Subcategory[], Subcategory[], number][] = [
  [['suit jacket'], ['suit trousers', 'tie'], 0.6],
  [['suit jacket'], except(subcategoriesOf('bottom'), 'suit trousers', 'pencil skirt'), -1],
  [['tie'], except(subcategoriesOf('top'), 'shirt', 'sweater', 'cardigan'), -4],
  [['tie'], [...dresses, ...shorts, 'jeans', 'sandals', 'sneakers'], -3],
  [['belt'], [...elasticWaists, ...dresses, ...skirts], -1.5],
  [['oxfords', 'boots', 'winter boots', 'ankle boots'], shorts, -1.2],
  [['coat', 'puffer coat', 'parka', 'trench coat', 'blazer'], shorts, -1.2],
  [['oxfords', 'loafers', 'heels', 'heeled sandals', 'blazer', 'blouse', 'shirt'], ['joggers', 'sports shorts'], -1.5],
  [['blouse', 'camisole', 'polo', 'heels'], ['leggings', 'joggers'], -0.8],
  [['running shoes', 'hiking boots', 'sports top'], [...skirts, ...dresses, 'trousers', 'suit trousers'], -1.2],
  [['sports top'], ['jeans', 'chinos', 'cardigan', 'sweater', 'denim jacket', 'sandals'], -1],
  [['sandals', 'flip-flops', 'rain boots'], ['suit trousers', 'suit jacket', 'gown'], -1.5],
  [['sweater', ...sweats], [...dresses, 'tunic', 'camisole', 'turtleneck'], -2],
  [sweats, ['blouse', 'shirt', 'polo', 'blazer'], -0.8],
  [['cardigan'], ['gown', 'sweater dress', 'turtleneck', 'blazer', 'suit jacket'], -1.2],
  [['sweater'], ['suit jacket', 'blazer', 'clutch'], -0.5],
  [['gown', 'cocktail dress'], ['loafers', 'oxfords', 'boots', 'ankle boots', 'tote'], -1.2],
  [['tie'], ['chinos'], -0.4],
  [['sweater', 'cardigan'], ['shirt'], 0.35],
  [['cardigan', ...sweats], ['t-shirt', 'long-sleeve t-shirt'], 0.2],
];

const pointsByKind = new Map<Subcategory, Map<Subcategory, number>>();
const record = (a: Subcategory, b: Subcategory, points: number): void => {
  pointsByKind.set(a, (pointsByKind.get(a) ?? new Map<Subcategory, number>()).set(b, points));
};
for (const [these, those, points] of conventions) {
  for (const a of these) {
    for (const b of those) {
      record(a, b, points);
      record(b, a, points);
    }
  }
}

/** Points for or against wearing each other kind of piece with this one. */
export const pairingsOf = (kind: Subcategory): ReadonlyMap<Subcategory, number> | undefined => pointsByKind.get(kind);
