import { clamp, memoize } from 'es-toolkit';
import {
  cuePhrases,
  formalityShifts,
  neutralColors,
  opinionOf,
  warmthShifts,
  type Cue,
  type Mark,
} from '../vocabulary/marks.ts';
import { categoryOf, knownSubcategory, traitsOf, type Layer, type Subcategory } from '../vocabulary/subcategories.ts';
import type { Category, ColorName, Material, Pattern } from '../vocabulary/terms.ts';
import { clothingPhrases, findPhrases, isKindOf, wordsOf } from '../vocabulary/wording.ts';
import type { StylePiece } from './wardrobe.ts';

/** Where a piece is worn. A look has at most one piece in each spot. */
export type Spot = Category | 'knit' | 'jacket' | 'head' | 'collar' | 'wrist' | Subcategory;

/** A piece as the stylist sees it: the member's own fields, with every gap filled from its name and the vocabulary. */
export type Garment = {
  id: string;
  piece: StylePiece;
  category: Category;
  kind: Subcategory | null;
  spot: Spot;
  colors: ColorName[];
  /** The main colour, unless it is a neutral. */
  accent: ColorName | null;
  pattern: Exclude<Pattern, 'solid'> | null;
  materials: Material[];
  marks: Mark[];
  /** The brand, and the words of the name that the vocabulary does not know. */
  ownWords: string[];
  tags: string[];
  warmth: number;
  formality: number;
  openToe: boolean;
};

const spotsByKind: Partial<Record<Subcategory, Spot>> = {
  hat: 'head',
  cap: 'head',
  beanie: 'head',
  'sun hat': 'head',
  'hair accessory': 'head',
  tie: 'collar',
  necklace: 'collar',
  watch: 'wrist',
  bracelet: 'wrist',
};

/** What a kind says without the name having to. Its preset already allows for these. */
const impliedMarks: Partial<Record<Subcategory, Mark>> = {
  jeans: 'denim',
  'denim jacket': 'denim',
  'leather jacket': 'leather',
  'rain boots': 'rubber',
  raincoat: 'waterproof',
  leggings: 'fitted',
  'pencil skirt': 'fitted',
  'sheath dress': 'fitted',
  hoodie: 'loose',
  joggers: 'loose',
  tunic: 'loose',
  'maxi dress': 'loose',
  'maxi skirt': 'loose',
  'cargo trousers': 'loose',
};

const coversTorso = (category: Category): boolean => category === 'top' || category === 'outerwear';

type Reading = Pick<Garment, 'colors' | 'materials' | 'ownWords'> & {
  kinds: Subcategory[];
  patterns: Pattern[];
  cues: Cue[];
};

const traitsOfKind = memoize((kind: Subcategory) => traitsOf({ category: categoryOf(kind), subcategory: kind }));
const traitsOfCategory = memoize((category: Category) => traitsOf({ category, subcategory: null }));

const kindOf = ({ category, subcategory }: StylePiece, kinds: Subcategory[]): Subcategory | null => {
  // Members file cardigans and hoodies under outerwear as often as under tops.
  const named =
    kinds.findLast((kind) => categoryOf(kind) === category) ??
    kinds.findLast((kind) => coversTorso(category) && coversTorso(categoryOf(kind)));
  const chosen = knownSubcategory(subcategory ?? null);
  if (!chosen || chosen === category || categoryOf(chosen) !== category) return named ?? knownSubcategory(category);
  // "Rubber boots" filed under boots are still rain boots.
  return kinds.find((kind) => isKindOf(kind, chosen)) ?? chosen;
};

const spotOf = (category: Category, kind: Subcategory | null, layer: Layer): Spot => {
  if (category === 'top') return layer === 'base' ? 'top' : 'knit';
  if (category === 'outerwear')
    return kind === 'blazer' || kind === 'suit jacket' || layer !== 'outer' ? 'jacket' : category;
  return category === 'accessory' && kind ? (spotsByKind[kind] ?? kind) : category;
};

const warmthShift = (category: Category, usual: number, marks: Mark[]): number => {
  if (category === 'bag') return 0;
  // A silk scarf is an ornament, and a chunky necklace warms nobody.
  if (category === 'accessory') return usual > 2 && marks.some((mark) => mark === 'silk' || mark === 'linen') ? -2 : 0;
  const isKnitted = marks.some((mark) => mark === 'knit' || mark === 'wool' || mark === 'cashmere');
  const isLightCut = usual === 2 && (category === 'top' || category === 'dress');
  return opinionOf(warmthShifts, marks) + (isKnitted && isLightCut ? 0.5 : 0);
};

const addTo = <T>(list: T[], item: T | null | undefined): void => {
  if (item && !list.includes(item)) list.push(item);
};

/** What a piece's name and typed subcategory say. This runs for thousands of pieces at a time, hence the plain loops. */
const readWords = ({ name, subcategory, material, brand }: StylePiece): Reading => {
  const reading: Reading = {
    kinds: [],
    colors: [],
    patterns: [],
    materials: material ? [material] : [],
    cues: [],
    ownWords: [],
  };
  const named = wordsOf(name);
  for (const words of subcategory ? [named, wordsOf(subcategory)] : [named]) {
    for (const { value } of findPhrases(words, clothingPhrases)) {
      if (value.subcategory) reading.kinds.push(value.subcategory);
      addTo(reading.colors, value.color);
      addTo(reading.patterns, value.pattern);
      addTo(reading.materials, value.material);
    }
    for (const { value } of findPhrases(words, cuePhrases)) addTo(reading.cues, value);
  }
  for (const word of brand ? [...named, ...wordsOf(brand)] : named) {
    if (word.length > 2 && !clothingPhrases.has(word)) addTo(reading.ownWords, word);
  }
  return reading;
};

export const garmentOf = (piece: StylePiece): Garment => {
  const { id, category } = piece;
  const { kinds, colors: namedColors, patterns, materials, cues, ownWords } = readWords(piece);
  const kind = kindOf(piece, kinds);
  const colors = piece.colors?.length ? piece.colors : namedColors;
  const main = colors[0];
  const stated = piece.pattern ?? patterns[0] ?? 'solid';
  const pattern = stated === 'solid' ? null : stated;
  const usual = kind ? traitsOfKind(kind) : traitsOfCategory(category);

  const marks: Mark[] = kind ? [kind] : [];
  if (category === 'dress' && kind !== 'jumpsuit') addTo(marks, category);
  addTo(marks, main);
  addTo(marks, kind && impliedMarks[kind]);
  const allowedFor = marks.length;
  for (const mark of [...materials, pattern, ...cues]) addTo(marks, mark);
  const details = marks.slice(allowedFor);

  return {
    id,
    piece,
    category,
    kind,
    spot: spotOf(category, kind, piece.layer ?? usual.layer),
    colors,
    accent: main && !neutralColors.has(main) ? main : null,
    pattern,
    materials,
    marks,
    ownWords,
    tags: piece.tags?.map((tag) => tag.toLowerCase()) ?? [],
    warmth: piece.warmth ?? clamp(Math.round(usual.warmth + warmthShift(category, usual.warmth, details)), 1, 5),
    formality: piece.formality ?? clamp(usual.formality + opinionOf(formalityShifts, details), 1, 5),
    openToe: category === 'shoes' && (piece.openToe ?? (usual.openToe || details.includes('open'))),
  };
};

export const isFinishing = ({ category }: Garment): boolean => category === 'bag' || category === 'accessory';

export const idsOf = (garments: readonly Garment[]): string[] => garments.map(({ id }) => id);

export const ofCategory = (garments: readonly Garment[], category: Category): Garment[] =>
  garments.filter((garment) => garment.category === category);

export const holds = (look: readonly Garment[], category: Category): boolean =>
  look.some((garment) => garment.category === category);
