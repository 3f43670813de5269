import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import type { Category, ColorName, Material, Pattern, WearPreference } from '@pleat/core/vocabulary/terms';

export type Kind = Category | Subcategory;
/** Goods that have no place in a look. */
export type Unwanted = 'notClothing' | 'underwear';
export type Audience = WearPreference | 'children';

/** Phrases for each term, with commas between them. */
export type Phrases<Term extends string> = Partial<Record<Term, string>>;

export type Language = {
  /** The plural and inflected forms of a phrase. */
  forms: (phrase: string) => string[];
  /** The noun comes before what qualifies it: a "robe chemise" is a dress, as a "shirt dress" is. */
  nounFirst?: true;
  /** Words are joined: "Lederjacke". */
  compounds?: true;
  /** Small words that give the language away. */
  cues: string;
  /** Words that mean something else in English, and so are no sign of this language. */
  falseFriends?: string;
  /** Phrases that hold a garment's or a child's name and mean neither. */
  idle?: string;
  goods: Phrases<Kind | Unwanted>;
  /** Categories in which even a coat is not for people. */
  departments: string;
  audiences: Phrases<Audience>;
  colors: Phrases<ColorName>;
  patterns: Phrases<Pattern>;
  materials: Phrases<Material>;
};
