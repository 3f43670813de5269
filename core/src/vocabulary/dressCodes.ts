import { rate, type Opinions } from './marks.ts';
import type { Category, Occasion } from './terms.ts';

export type DressCode = {
  formality: { min: number; ideal: number; max: number };
  opinions: Opinions;
  /** Further opinions that hold for one category only: white is wrong for a wedding guest's dress, not for a shirt. */
  within?: Partial<Record<Category, Opinions>>;
  categories?: Partial<Record<Category, number>>;
  /** Degrees by which a cold day feels warmer under the coat, because the time is spent indoors or on the move. */
  shelter?: number;
  /** The right piece matters more than whose turn it is: there is one shirt for a funeral, and one shoe for a run. */
  strict?: true;
  /** Tags by which members say that a piece is for this occasion. */
  tags: string[];
};

/** Pieces made for one purpose, which are out of place wherever a dress code does not ask for them. */
const specialist: Opinions = {
  ...rate(-5, 'slippers', 'swim shorts', 'swimwear', 'sleepwear', 'bridal'),
  ...rate(-3, 'briefcase', 'duffel bag', 'sun hat'),
  ...rate(-2, 'gown', 'tie', 'clutch', 'sports top', 'sports shorts', 'sunglasses'),
  ...rate(-1, 'flip-flops', 'hiking boots', 'sequin', 'suit jacket', 'cocktail dress'),
  ...rate(-0.5, 'running shoes', 'sparkling', 'cap'),
};

const sober: Opinions = {
  ...specialist,
  ...rate(-2, 'shorts', 'revealing', 'distressed', 'sequin', 'cap'),
  ...rate(-1, 'mini skirt', 'tank top', 'camisole', 'sundress', 'graphic', 'sandals', 'resort'),
};

const suited = rate(0.8, 'suit jacket', 'suit trousers', 'tie', 'oxfords');
const bright = ['yellow', 'orange', 'red', 'pink'] as const;

export const dressCodes: Record<Occasion, DressCode> = {
  casual: {
    formality: { min: 1, ideal: 2.3, max: 4 },
    opinions: {
      ...specialist,
      ...rate(0.3, 'jeans', 'sneakers', 'denim jacket'),
      sunglasses: 0,
      'sun hat': -1,
      ...rate(-0.7, 'heels', 'sheath dress', 'pencil skirt'),
    },
    tags: ['casual', 'weekend', 'everyday'],
  },
  work: {
    formality: { min: 3, ideal: 3.8, max: 5 },
    opinions: {
      ...sober,
      ...rate(0.4, 'blazer', 'loafers', 'briefcase', 'watch'),
      ...rate(0, 'tie', 'suit jacket'),
      beanie: -0.5,
    },
    tags: ['work', 'office', 'business'],
  },
  interview: {
    formality: { min: 3.5, ideal: 4.4, max: 5 },
    opinions: {
      ...sober,
      ...suited,
      ...rate(0.5, 'sheath dress', 'briefcase', 'shirt', 'blouse'),
      ...rate(-0.6, ...bright, 'animal', 'floral', 'beanie'),
      blazer: 0.8,
    },
    shelter: 6,
    strict: true,
    tags: ['interview', 'office', 'business'],
  },
  date: {
    formality: { min: 2.4, ideal: 3.4, max: 4.5 },
    opinions: {
      ...specialist,
      ...rate(
        0.4,
        'midi dress',
        'camisole',
        'skirt',
        'silk',
        'leather jacket',
        'ankle boots',
        'necklace',
        'earrings',
        'jeans',
      ),
      ...rate(0, 'clutch', 'cocktail dress', 'sparkling'),
      ...rate(-0.7, 'backpack', 'cargo trousers', 'shorts', 'beanie'),
      'rain boots': -1.2,
    },
    shelter: 4,
    tags: ['date', 'dinner', 'evening'],
  },
  party: {
    formality: { min: 2.5, ideal: 3.7, max: 5 },
    opinions: {
      ...specialist,
      ...rate(0.7, 'cocktail dress', 'sequin', 'sparkling', 'clutch', 'camisole'),
      ...rate(0.4, 'heels', 'heeled sandals', 'mini skirt', 'satin', 'silk', 'velvet', 'metallic', 'earrings', 'jeans'),
      ...rate(-0.8, 'backpack', 'tote', 'cargo trousers', 'shorts', 'gown', 'beanie'),
      'rain boots': -1.2,
      ...rate(-0.4, 'pencil skirt', 'cardigan', 'suit jacket', 'suit trousers', 'sweater', 'sandals'),
    },
    shelter: 9,
    tags: ['party', 'evening', 'going out'],
  },
  wedding: {
    formality: { min: 3.5, ideal: 4.4, max: 5 },
    opinions: {
      ...sober,
      ...suited,
      ...rate(0.9, 'cocktail dress', 'midi dress', 'maxi dress', 'ceremonial', 'clutch'),
      ...rate(0.3, 'heels', 'heeled sandals', 'floral', 'earrings', 'necklace', 'gown', 'sparkling', 'shirt'),
      ...rate(-0.3, 'revealing', 'sequin', 'camisole', 'turtleneck'),
      ...rate(-1.5, 'backpack', 'tote', 'beanie', 'sweater'),
      'sweater dress': -0.6,
    },
    within: { dress: { ...rate(-5, 'white', 'cream'), black: -0.5 }, bottom: rate(-2.5, 'white', 'cream') },
    categories: { dress: 0.4 },
    shelter: 10,
    strict: true,
    tags: ['wedding'],
  },
  formal: {
    formality: { min: 4, ideal: 5, max: 5 },
    opinions: {
      ...sober,
      ...suited,
      ...rate(1, 'gown', 'clutch', 'ceremonial'),
      ...rate(0.3, 'cocktail dress', 'heels', 'heeled sandals', 'earrings', 'necklace', 'sparkling', 'sequin', 'black'),
      ...rate(-0.6, 'check', 'stripe', 'tan', 'pencil skirt'),
      ...rate(-1.5, 'backpack', 'tote', 'beanie', 'sweater'),
      revealing: 0,
    },
    within: { top: { white: 0.4 } },
    categories: { dress: 0.4 },
    shelter: 10,
    strict: true,
    tags: ['formal', 'evening', 'black tie'],
  },
  funeral: {
    formality: { min: 3, ideal: 4.2, max: 5 },
    opinions: {
      ...sober,
      ...suited,
      black: 1,
      ...rate(0.4, 'navy', 'grey'),
      ...rate(-3, ...bright, 'sequin', 'animal', 'graphic', 'gown'),
      ...rate(-1.2, 'green', 'teal', 'purple', 'blue', 'white', 'cream', 'floral', 'print', 'sparkling'),
      ...rate(-0.6, 'beige', 'tan', 'olive', 'gold', 'burgundy', 'check', 'dot', 'stripe', 'beanie', 'clutch'),
    },
    within: {
      top: { white: 1.4, cream: 0.5, blue: 0.3, shirt: 0.4, blouse: 0.4 },
      accessory: { dot: 0.6, stripe: 0.6 },
    },
    shelter: 5,
    strict: true,
    tags: ['funeral'],
  },
  sport: {
    formality: { min: 1, ideal: 1, max: 1.6 },
    opinions: {
      ...specialist,
      ...rate(1, 'sports top', 'sports shorts', 'running shoes', 'leggings', 'duffel bag'),
      ...rate(0.6, 'joggers', 't-shirt', 'tank top', 'athletic', 'cap'),
      ...rate(
        -2.5,
        'denim',
        'sandals',
        'flip-flops',
        'espadrilles',
        'rain boots',
        'winter boots',
        'mini skirt',
        'skirt',
        'heels',
      ),
      ...rate(
        -1.5,
        'necklace',
        'earrings',
        'bracelet',
        'ring',
        'jewelry',
        'belt',
        'scarf',
        'ankle boots',
        'boots',
        'cargo trousers',
        'tote',
        'shirt',
      ),
    },
    within: { accessory: { leather: -1 } },
    categories: { dress: -2 },
    shelter: 6,
    strict: true,
    tags: ['sport', 'gym', 'running', 'yoga'],
  },
  outdoors: {
    formality: { min: 1, ideal: 1.7, max: 3 },
    opinions: {
      ...specialist,
      ...rate(0.9, 'hiking boots', 'backpack', 'cargo trousers', 'fleece jacket'),
      ...rate(0.3, 'parka', 'puffer coat', 'raincoat', 'running shoes', 'cap', 'sun hat', 'sunglasses', 'leggings'),
      ...rate(0, 'sports top', 'sports shorts'),
      ...rate(
        -1.2,
        'sandals',
        'flats',
        'espadrilles',
        'skirt',
        'mini skirt',
        'maxi skirt',
        'silk',
        'satin',
        'tote',
        'necklace',
        'earrings',
      ),
      ...rate(-3, 'heels', 'heeled sandals', 'flip-flops'),
    },
    categories: { dress: -1.2 },
    tags: ['outdoors', 'hiking', 'camping'],
  },
  beach: {
    formality: { min: 1, ideal: 1.8, max: 3.3 },
    opinions: {
      ...specialist,
      ...rate(1, 'swim shorts', 'sundress', 'sun hat', 'flip-flops', 'resort'),
      ...rate(0.6, 'swimwear', 'sandals', 'espadrilles', 'shorts', 'linen', 'straw', 'tote', 'sunglasses'),
      ...rate(-0.3, 'sports top', 'sports shorts'),
      ...rate(-0.8, 'ankle boots', 'boots', 'suede', 'silk', 'belt', 'blazer'),
      ...rate(-3, 'heels', 'heeled sandals'),
      cap: 0.2,
    },
    tags: ['beach', 'holiday', 'vacation'],
  },
  travel: {
    formality: { min: 1, ideal: 2.2, max: 3.5 },
    opinions: {
      ...specialist,
      ...rate(0.5, 'sneakers', 'backpack', 'crossbody bag', 'tote', 'duffel bag'),
      ...rate(0.25, 'cardigan', 'chinos', 'jersey', 'loose'),
      ...rate(0, 'running shoes', 'cap', 'sunglasses'),
      ...rate(-1, 'heels', 'heeled sandals', 'pencil skirt', 'mini skirt', 'sheath dress', 'silk', 'rain boots'),
    },
    tags: ['travel'],
  },
  home: {
    formality: { min: 1, ideal: 1, max: 2.7 },
    opinions: {
      ...specialist,
      ...rate(0.8, 'joggers', 'leggings', 'hoodie', 'sweatshirt', 'sleepwear'),
      ...rate(0.4, 't-shirt', 'long-sleeve t-shirt', 'cardigan', 'sweater', 'sweater dress', 'flats', 'loose'),
      ...rate(-0.3, 'sports shorts', 'flip-flops'),
      ...rate(-2, 'heels', 'boots', 'ankle boots', 'rain boots', 'hiking boots'),
      'winter boots': -0.7,
      slippers: 2,
    },
    categories: { outerwear: -3, bag: -4, accessory: -4 },
    tags: ['home', 'lounge'],
  },
};
