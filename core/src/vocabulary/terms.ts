export const categories = ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'bag', 'accessory'] as const;
export type Category = (typeof categories)[number];

export const colorNames = [
  'black',
  'grey',
  'white',
  'cream',
  'beige',
  'tan',
  'brown',
  'navy',
  'blue',
  'teal',
  'green',
  'olive',
  'yellow',
  'orange',
  'red',
  'burgundy',
  'pink',
  'purple',
  'gold',
  'silver',
] as const;
export type ColorName = (typeof colorNames)[number];

export const swatches: Record<ColorName, string> = {
  black: '#1C1C1E',
  grey: '#8E8E93',
  white: '#FAFAFA',
  cream: '#F3EAD3',
  beige: '#D9C5A5',
  tan: '#BC8A5A',
  brown: '#6B4630',
  navy: '#202E52',
  blue: '#4A7EC2',
  teal: '#1F8084',
  green: '#37834D',
  olive: '#6B6C38',
  yellow: '#EFC94C',
  orange: '#E77F32',
  red: '#C8302F',
  burgundy: '#6F1F33',
  pink: '#EDA0B6',
  purple: '#7A4F9E',
  gold: '#C9A445',
  silver: '#C2C5CA',
};

export const patterns = ['solid', 'stripe', 'check', 'dot', 'floral', 'animal', 'graphic', 'print'] as const;
export type Pattern = (typeof patterns)[number];

export const materials = [
  'cotton',
  'linen',
  'denim',
  'jersey',
  'knit',
  'wool',
  'cashmere',
  'tweed',
  'corduroy',
  'fleece',
  'down',
  'silk',
  'satin',
  'chiffon',
  'crepe',
  'lace',
  'velvet',
  'sequin',
  'metallic',
  'mesh',
  'crochet',
  'leather',
  'suede',
  'patent',
  'fur',
  'canvas',
  'straw',
  'rubber',
  'synthetic',
] as const;
export type Material = (typeof materials)[number];

export const seasons = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof seasons)[number];

export const occasions = [
  'casual',
  'work',
  'interview',
  'date',
  'party',
  'wedding',
  'formal',
  'funeral',
  'sport',
  'outdoors',
  'beach',
  'travel',
  'home',
] as const;
export type Occasion = (typeof occasions)[number];

export const styleTags = [
  'classic',
  'minimal',
  'relaxed',
  'streetwear',
  'sporty',
  'preppy',
  'romantic',
  'boho',
  'edgy',
  'glam',
] as const;
export type StyleTag = (typeof styleTags)[number];

export const fits = ['fitted', 'regular', 'loose'] as const;
export type Fit = (typeof fits)[number];

export const wearPreferences = ['menswear', 'womenswear', 'unisex'] as const;
export type WearPreference = (typeof wearPreferences)[number];

export const laundryStates = ['clean', 'dirty', 'in_wash'] as const;
export type Laundry = (typeof laundryStates)[number];

/** Weather as a member states it when there is no forecast. */
export const conditions = ['hot', 'mild', 'cold', 'rain'] as const;
export type Conditions = (typeof conditions)[number];
