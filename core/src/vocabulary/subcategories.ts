import type { Category } from './terms.ts';

export type Layer = 'base' | 'mid' | 'outer';

export type Traits = {
  /** 1 suits heat, 5 suits frost. */
  warmth: number;
  /** 1 is gym or sofa wear, 5 is black tie. */
  formality: number;
  layer: Layer;
  openToe: boolean;
};

type Preset = { category: Category } & Pick<Traits, 'warmth' | 'formality'> & Partial<Traits>;

const presets = {
  top: { category: 'top', warmth: 2, formality: 3 },
  't-shirt': { category: 'top', warmth: 1, formality: 2 },
  'long-sleeve t-shirt': { category: 'top', warmth: 2, formality: 2 },
  'tank top': { category: 'top', warmth: 1, formality: 2 },
  camisole: { category: 'top', warmth: 1, formality: 3 },
  polo: { category: 'top', warmth: 1, formality: 3 },
  shirt: { category: 'top', warmth: 2, formality: 4 },
  blouse: { category: 'top', warmth: 2, formality: 4 },
  tunic: { category: 'top', warmth: 2, formality: 3 },
  'sports top': { category: 'top', warmth: 1, formality: 1 },
  sweater: { category: 'top', warmth: 4, formality: 3, layer: 'mid' },
  turtleneck: { category: 'top', warmth: 4, formality: 3 },
  cardigan: { category: 'top', warmth: 3, formality: 3, layer: 'mid' },
  sweatshirt: { category: 'top', warmth: 3, formality: 1, layer: 'mid' },
  hoodie: { category: 'top', warmth: 3, formality: 1, layer: 'mid' },
  jeans: { category: 'bottom', warmth: 3, formality: 2 },
  trousers: { category: 'bottom', warmth: 3, formality: 4 },
  chinos: { category: 'bottom', warmth: 2, formality: 3 },
  'suit trousers': { category: 'bottom', warmth: 3, formality: 5 },
  'cargo trousers': { category: 'bottom', warmth: 3, formality: 2 },
  shorts: { category: 'bottom', warmth: 1, formality: 2 },
  'sports shorts': { category: 'bottom', warmth: 1, formality: 1 },
  'swim shorts': { category: 'bottom', warmth: 1, formality: 1 },
  skirt: { category: 'bottom', warmth: 2, formality: 3 },
  'mini skirt': { category: 'bottom', warmth: 1, formality: 2 },
  'maxi skirt': { category: 'bottom', warmth: 2, formality: 3 },
  'pencil skirt': { category: 'bottom', warmth: 2, formality: 4 },
  leggings: { category: 'bottom', warmth: 2, formality: 1 },
  joggers: { category: 'bottom', warmth: 3, formality: 1 },
  dress: { category: 'dress', warmth: 2, formality: 3 },
  sundress: { category: 'dress', warmth: 1, formality: 2 },
  'midi dress': { category: 'dress', warmth: 2, formality: 3 },
  'maxi dress': { category: 'dress', warmth: 2, formality: 3 },
  'shirt dress': { category: 'dress', warmth: 2, formality: 3 },
  'sheath dress': { category: 'dress', warmth: 2, formality: 4 },
  'sweater dress': { category: 'dress', warmth: 4, formality: 3 },
  'cocktail dress': { category: 'dress', warmth: 2, formality: 4 },
  gown: { category: 'dress', warmth: 2, formality: 5 },
  jumpsuit: { category: 'dress', warmth: 2, formality: 3 },
  jacket: { category: 'outerwear', warmth: 3, formality: 3 },
  blazer: { category: 'outerwear', warmth: 3, formality: 4 },
  'suit jacket': { category: 'outerwear', warmth: 3, formality: 5 },
  'denim jacket': { category: 'outerwear', warmth: 3, formality: 2 },
  'leather jacket': { category: 'outerwear', warmth: 3, formality: 3 },
  'bomber jacket': { category: 'outerwear', warmth: 3, formality: 2 },
  'fleece jacket': { category: 'outerwear', warmth: 4, formality: 1 },
  raincoat: { category: 'outerwear', warmth: 2, formality: 2 },
  'trench coat': { category: 'outerwear', warmth: 3, formality: 4 },
  coat: { category: 'outerwear', warmth: 5, formality: 4 },
  'puffer coat': { category: 'outerwear', warmth: 5, formality: 2 },
  parka: { category: 'outerwear', warmth: 5, formality: 2 },
  vest: { category: 'outerwear', warmth: 3, formality: 2 },
  shoes: { category: 'shoes', warmth: 2, formality: 3 },
  sneakers: { category: 'shoes', warmth: 2, formality: 2 },
  'running shoes': { category: 'shoes', warmth: 2, formality: 1 },
  flats: { category: 'shoes', warmth: 2, formality: 3 },
  loafers: { category: 'shoes', warmth: 2, formality: 4 },
  oxfords: { category: 'shoes', warmth: 3, formality: 5 },
  heels: { category: 'shoes', warmth: 2, formality: 4 },
  sandals: { category: 'shoes', warmth: 1, formality: 2, openToe: true },
  'heeled sandals': { category: 'shoes', warmth: 1, formality: 4, openToe: true },
  'flip-flops': { category: 'shoes', warmth: 1, formality: 1, openToe: true },
  espadrilles: { category: 'shoes', warmth: 1, formality: 2 },
  slippers: { category: 'shoes', warmth: 3, formality: 1 },
  'ankle boots': { category: 'shoes', warmth: 3, formality: 3 },
  boots: { category: 'shoes', warmth: 4, formality: 3 },
  'hiking boots': { category: 'shoes', warmth: 4, formality: 1 },
  'rain boots': { category: 'shoes', warmth: 3, formality: 2 },
  'winter boots': { category: 'shoes', warmth: 5, formality: 2 },
  handbag: { category: 'bag', warmth: 2, formality: 4 },
  'shoulder bag': { category: 'bag', warmth: 2, formality: 3 },
  'crossbody bag': { category: 'bag', warmth: 2, formality: 3 },
  tote: { category: 'bag', warmth: 2, formality: 3 },
  clutch: { category: 'bag', warmth: 2, formality: 5 },
  backpack: { category: 'bag', warmth: 2, formality: 2 },
  briefcase: { category: 'bag', warmth: 2, formality: 4 },
  'duffel bag': { category: 'bag', warmth: 2, formality: 1 },
  belt: { category: 'accessory', warmth: 2, formality: 3 },
  tie: { category: 'accessory', warmth: 2, formality: 5 },
  scarf: { category: 'accessory', warmth: 4, formality: 3 },
  gloves: { category: 'accessory', warmth: 5, formality: 3 },
  hat: { category: 'accessory', warmth: 2, formality: 3 },
  cap: { category: 'accessory', warmth: 2, formality: 1 },
  beanie: { category: 'accessory', warmth: 5, formality: 2 },
  'sun hat': { category: 'accessory', warmth: 1, formality: 2 },
  sunglasses: { category: 'accessory', warmth: 1, formality: 3 },
  watch: { category: 'accessory', warmth: 2, formality: 3 },
  necklace: { category: 'accessory', warmth: 2, formality: 3 },
  earrings: { category: 'accessory', warmth: 2, formality: 3 },
  bracelet: { category: 'accessory', warmth: 2, formality: 3 },
  ring: { category: 'accessory', warmth: 2, formality: 3 },
  jewelry: { category: 'accessory', warmth: 2, formality: 3 },
  'hair accessory': { category: 'accessory', warmth: 2, formality: 3 },
} satisfies Record<string, Preset>;

export type Subcategory = keyof typeof presets;

export const subcategories = Object.keys(presets) as Subcategory[];

const categoryTraits: Record<Category, Traits> = {
  top: { warmth: 2, formality: 3, layer: 'base', openToe: false },
  bottom: { warmth: 3, formality: 3, layer: 'base', openToe: false },
  dress: { warmth: 2, formality: 3, layer: 'base', openToe: false },
  outerwear: { warmth: 3, formality: 3, layer: 'outer', openToe: false },
  shoes: { warmth: 2, formality: 3, layer: 'base', openToe: false },
  bag: { warmth: 2, formality: 3, layer: 'base', openToe: false },
  accessory: { warmth: 2, formality: 3, layer: 'base', openToe: false },
};

export const categoryOf = (subcategory: Subcategory): Category => presets[subcategory].category;

export const subcategoriesOf = (category: Category): Subcategory[] =>
  subcategories.filter((subcategory) => categoryOf(subcategory) === category);

/** The listed subcategory that typed text stands for, if any. */
export const knownSubcategory = (typed: string | null): Subcategory | null => {
  const key = typed?.trim().toLowerCase() ?? '';
  return Object.hasOwn(presets, key) ? (key as Subcategory) : null;
};

type Described = { category: Category; subcategory: string | null } & { [K in keyof Traits]?: Traits[K] | null };

/** The member's own values, else the subcategory's, else the category's. */
export const traitsOf = (piece: Described): Traits => {
  const known = knownSubcategory(piece.subcategory);
  const preset: Partial<Traits> = known && categoryOf(known) === piece.category ? presets[known] : {};
  const usual = categoryTraits[piece.category];
  return {
    warmth: piece.warmth ?? preset.warmth ?? usual.warmth,
    formality: piece.formality ?? preset.formality ?? usual.formality,
    layer: piece.layer ?? preset.layer ?? usual.layer,
    openToe: piece.openToe ?? preset.openToe ?? usual.openToe,
  };
};
