import { rate, type Opinions } from './marks.ts';
import { styleTags, type StyleTag, type WearPreference } from './terms.ts';

/** What each style reaches for, and what it leaves on the rail. */
export const styleOpinions: Record<StyleTag, Opinions> = {
  classic: {
    ...rate(
      0.7,
      'shirt',
      'blouse',
      'turtleneck',
      'trousers',
      'chinos',
      'pencil skirt',
      'sheath dress',
      'shirt dress',
      'blazer',
      'trench coat',
      'coat',
      'loafers',
      'oxfords',
      'flats',
      'handbag',
      'watch',
    ),
    ...rate(0.3, 'navy', 'tan', 'white', 'cashmere', 'stripe', 'tailored'),
    ...rate(-0.7, 'distressed', 'graphic', 'hoodie', 'studded', 'cargo trousers'),
  },
  minimal: {
    ...rate(0.6, 'black', 'white', 'grey', 'cream', 'beige', 'navy'),
    ...rate(-1, 'floral', 'animal', 'graphic', 'print', 'check', 'dot', 'sequin', 'folk', 'studded'),
    ...rate(-0.5, 'yellow', 'orange', 'red', 'pink', 'purple', 'frilled', 'stripe'),
  },
  relaxed: {
    ...rate(
      0.7,
      't-shirt',
      'long-sleeve t-shirt',
      'sweater',
      'cardigan',
      'sweatshirt',
      'jeans',
      'chinos',
      'sweater dress',
      'sundress',
      'sneakers',
      'sandals',
      'tote',
      'loose',
      'linen',
    ),
    ...rate(-0.7, 'heels', 'tie', 'pencil skirt', 'sheath dress', 'oxfords', 'suit jacket'),
  },
  streetwear: {
    ...rate(
      0.9,
      'hoodie',
      'sweatshirt',
      'cargo trousers',
      'bomber jacket',
      'puffer coat',
      'sneakers',
      'cap',
      'beanie',
      'graphic',
    ),
    ...rate(0.5, 't-shirt', 'jeans', 'joggers', 'loose', 'distressed', 'backpack', 'crossbody bag'),
    ...rate(-0.7, 'blouse', 'pencil skirt', 'floral', 'frilled', 'oxfords'),
  },
  sporty: {
    ...rate(1, 'sports top', 'sports shorts', 'leggings', 'joggers', 'hoodie', 'running shoes', 'fleece jacket', 'cap'),
    ...rate(0.6, 'sneakers', 'polo', 'sweatshirt', 'tank top', 't-shirt', 'bomber jacket', 'backpack', 'athletic'),
    ...rate(-0.7, 'heels', 'lace', 'silk', 'frilled'),
  },
  preppy: {
    ...rate(0.8, 'polo', 'chinos', 'loafers', 'blazer', 'cardigan', 'tweed'),
    ...rate(0.4, 'shirt', 'sweater', 'skirt', 'shirt dress', 'stripe', 'check', 'navy', 'green', 'belt', 'flats'),
    ...rate(-0.7, 'distressed', 'studded', 'hoodie', 'animal'),
  },
  romantic: {
    ...rate(0.8, 'floral', 'lace', 'chiffon', 'frilled', 'pink'),
    ...rate(0.5, 'blouse', 'camisole', 'skirt', 'midi dress', 'sundress', 'cardigan', 'flats', 'silk', 'dot', 'cream'),
    ...rate(-0.7, 'cargo trousers', 'hoodie', 'studded', 'athletic'),
  },
  boho: {
    ...rate(0.9, 'maxi dress', 'maxi skirt', 'tunic', 'folk', 'crochet', 'resort'),
    ...rate(0.5, 'floral', 'print', 'suede', 'linen', 'straw', 'sandals', 'sundress', 'tan', 'brown', 'orange', 'hat'),
    ...rate(-0.7, 'pencil skirt', 'sheath dress', 'tailored', 'athletic'),
  },
  edgy: {
    ...rate(0.9, 'leather jacket', 'studded', 'distressed'),
    ...rate(0.6, 'black', 'ankle boots', 'boots', 'animal', 'graphic', 'mini skirt'),
    ...rate(-0.6, 'floral', 'pink', 'frilled', 'polo', 'chinos', 'beige'),
  },
  glam: {
    ...rate(
      0.9,
      'sequin',
      'sparkling',
      'satin',
      'velvet',
      'metallic',
      'fur',
      'heels',
      'heeled sandals',
      'cocktail dress',
    ),
    ...rate(0.5, 'silk', 'gold', 'red', 'animal', 'clutch', 'earrings', 'necklace', 'gown', 'sheath dress'),
    ...rate(-0.7, 'fleece', 'hoodie', 'joggers', 'cargo trousers', 'canvas', 'sneakers'),
  },
};

const styleSynonyms: Record<StyleTag, string[]> = {
  classic: ['timeless', 'elegant', 'chic', 'sophisticated'],
  minimal: ['minimalist', 'simple', 'understated', 'capsule', 'neutral', 'neutrals', 'monochrome'],
  relaxed: ['comfy', 'comfortable', 'comfort', 'cosy', 'cozy', 'laid back', 'effortless'],
  streetwear: ['street', 'urban', 'skater'],
  sporty: ['athletic', 'athleisure', 'active'],
  preppy: ['ivy', 'collegiate', 'old money'],
  romantic: ['feminine', 'pretty', 'girly'],
  boho: ['bohemian', 'hippie', 'earthy'],
  edgy: ['punk', 'grunge', 'goth', 'rock'],
  glam: ['glamorous', 'sparkly', 'luxe'],
};

export const stylePhrases: ReadonlyMap<string, StyleTag> = new Map(
  styleTags.flatMap((tag) => [tag, ...styleSynonyms[tag]].map((phrase) => [phrase, tag] as const)),
);

/** A wear preference leans and never excludes: whatever a member owns can still be styled. */
export const wearOpinions: Record<WearPreference, Opinions> = {
  menswear: rate(
    -1.2,
    'dress',
    'skirt',
    'mini skirt',
    'maxi skirt',
    'pencil skirt',
    'blouse',
    'camisole',
    'heels',
    'heeled sandals',
    'flats',
    'clutch',
    'handbag',
  ),
  womenswear: { ...rate(0.15, 'dress', 'skirt', 'maxi skirt', 'pencil skirt', 'blouse'), tie: -1.5 },
  unisex: {},
};
