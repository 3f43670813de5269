import type { Weather } from '../api/weather.ts';
import type { Feedback } from '../records/feedback.ts';
import type { Outfit } from '../records/outfit.ts';
import type { Piece } from '../records/piece.ts';
import type { PlanEntry } from '../records/planEntry.ts';
import type { ProfileFields } from '../records/profile.ts';
import type { Conditions, Occasion } from '../vocabulary/terms.ts';

/** A name and a category are enough, so that things outside the closet, such as a photo's items, are styled alike. */
export type StylePiece = Pick<Piece, 'id' | 'name' | 'category'> & Partial<Piece>;

export type StyleProfile = Omit<ProfileFields, 'displayName'>;

/** A member's records as they are stored. Deleted, dirty and archived ones may be among them. */
export type Wardrobe = {
  pieces: readonly StylePiece[];
  profile: StyleProfile;
  outfits: readonly Outfit[];
  plan: readonly PlanEntry[];
  feedback: readonly Feedback[];
};

/** What a look is judged for. Without a date, the season and what was worn lately play no part. */
export type Setting = {
  occasion: Occasion;
  date?: string;
  weather?: Weather | null;
  conditions?: Conditions | null;
  /** The member says that it rains, whatever gives the temperature. */
  rain?: boolean;
  /** Decides the season when the weather is unknown. The home city's by default. */
  lat?: number | null;
  style?: string | null;
  /** Leaves out of the score what was worn lately. */
  ignoresRotation?: boolean;
  /** The suitcase. Looks come from it alone while it can make one, and swaps from it come first. */
  packedIds?: readonly string[];
};

/** A request for looks. */
export type Brief = Setting & {
  pinnedIds?: readonly string[];
  /** The look holds a piece from each of these groups. */
  oneOf?: readonly (readonly string[])[];
  excludedIds?: readonly string[];
  shown?: readonly (readonly string[])[];
};
