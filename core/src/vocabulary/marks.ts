import type { Subcategory } from './subcategories.ts';
import type { ColorName, Material, Pattern } from './terms.ts';

/** What a name can tell about a piece beyond its kind, colour, pattern and material. */
const cueWords = {
  athletic: ['running', 'gym', 'training', 'yoga', 'track', 'athletic', 'workout', 'cycling', 'sporty'],
  sleepwear: ['pyjama', 'pyjamas', 'pajama', 'pajamas', 'pjs', 'lounge', 'nightgown', 'nightdress', 'bathrobe'],
  swimwear: ['bikini', 'swim', 'swimsuit', 'tankini', 'rash guard'],
  resort: ['beach', 'kaftan', 'caftan', 'sarong', 'hawaiian', 'tropical', 'summer'],
  sparkling: ['evening', 'party', 'prom', 'embellished', 'crystal', 'glitter', 'rhinestone', 'diamond'],
  ceremonial: ['sari', 'saree', 'lehenga', 'anarkali', 'sherwani', 'hanbok', 'qipao', 'cheongsam', 'kilt', 'agbada'],
  bridal: ['bridal', 'wedding dress', 'wedding gown'],
  tailored: ['tailored', 'formal', 'smart', 'structured', 'pointed', 'double breasted'],
  distressed: ['ripped', 'distressed', 'frayed', 'destroyed', 'cutoff', 'cutoffs', 'tie dye'],
  studded: ['studded', 'biker', 'moto', 'combat', 'skull', 'punk', 'spike', 'buckle'],
  frilled: ['ruffle', 'ruffled', 'frill', 'bow', 'puff', 'pleated', 'pearl', 'heart', 'ballet', 'wrap'],
  folk: ['boho', 'fringe', 'fringed', 'tassel', 'embroidered', 'peasant', 'beaded', 'woven', 'tiered'],
  bare: ['sleeveless', 'short sleeve', 'short sleeved'],
  revealing: ['strapless', 'halter', 'crop', 'backless', 'bralette', 'corset', 'bustier', 'mini dress', 'sheer'],
  heavy: ['chunky', 'thermal', 'padded', 'insulated', 'flannel', 'winter', 'thick'],
  light: ['lightweight', 'thin', 'fine'],
  loose: [
    'loose',
    'oversized',
    'oversize',
    'relaxed',
    'wide',
    'baggy',
    'boxy',
    'boyfriend',
    'slouchy',
    'flowy',
    'roomy',
  ],
  fitted: ['fitted', 'skinny', 'slim', 'bodycon', 'tight', 'clingy', 'snug'],
  bib: ['dungarees', 'dungaree', 'overalls', 'pinafore'],
  open: ['peep', 'open toe', 'open toed'],
  waterproof: ['waterproof', 'rain', 'waxed', 'gore tex', 'umbrella'],
} as const;

export type Cue = keyof typeof cueWords;

export const cuePhrases: ReadonlyMap<string, Cue> = new Map(
  (Object.keys(cueWords) as Cue[]).flatMap((cue) => cueWords[cue].map((phrase) => [phrase, cue] as const)),
);

/** Anything about a piece that the stylist can have an opinion on. */
export type Mark = Subcategory | ColorName | Pattern | Material | Cue;

/** Points for and against marks. One point is a clear preference, and three is out of the question. */
export type Opinions = Partial<Record<Mark, number>>;

export const rate = (points: number, ...marks: Mark[]): Opinions =>
  Object.fromEntries(marks.map((mark) => [mark, points]));

export const opinionOf = (opinions: Opinions, marks: readonly Mark[]): number =>
  marks.reduce((points, mark) => points + (opinions[mark] ?? 0), 0);

/** How marks move a piece away from its kind's usual formality. */
export const formalityShifts: Opinions = {
  ...rate(-2, 'athletic', 'sleepwear', 'swimwear'),
  ...rate(-1, 'denim', 'fleece', 'rubber', 'resort', 'straw', 'graphic'),
  ...rate(-0.7, 'distressed', 'canvas', 'crochet', 'linen', 'corduroy', 'bib'),
  ...rate(-0.4, 'jersey', 'heavy'),
  ...rate(0.5, 'silk', 'satin', 'velvet', 'cashmere', 'patent', 'chiffon', 'lace', 'tailored'),
  ...rate(0.7, 'sequin', 'sparkling'),
  ceremonial: 1.3,
};

/** How marks move a piece away from its kind's usual warmth. */
export const warmthShifts: Opinions = {
  ...rate(-2, 'linen', 'straw', 'swimwear'),
  ...rate(-1, 'resort', 'bare', 'revealing', 'light', 'open', 'chiffon'),
  ...rate(0.4, 'wool', 'cashmere', 'tweed', 'corduroy', 'velvet', 'fleece', 'knit'),
  ...rate(1, 'heavy', 'fur', 'down'),
};

/** Colours that sit quietly beside any other. Blue counts, since most blue in a closet is denim or shirting. */
export const neutralColors: ReadonlySet<ColorName> = new Set([
  'black',
  'grey',
  'white',
  'cream',
  'beige',
  'tan',
  'brown',
  'navy',
  'blue',
  'olive',
  'gold',
  'silver',
]);
