import { calendarOf, type CalendarEntry } from './calendar.ts';
import { garmentOf, type Garment } from './garment.ts';
import { PairMap, pairsOf } from './pairMap.ts';
import { canBeWornTogether, isInCloset, isWearable } from './rules.ts';
import { habitsOf, signalsOf, type Habits } from './score/habits.ts';
import type { StylePiece, Wardrobe } from './wardrobe.ts';

/** A member's wardrobe, read once for any number of requests. */
export type Stylist = Pick<Wardrobe, 'profile' | 'feedback'> & {
  /** Every piece that is neither deleted nor archived. */
  closet: Garment[];
  /** Those of them that are clean. */
  wearable: Garment[];
  /** The pieces with these ids, in whatever state. Unknown ids are left out. */
  garments: (ids: readonly string[]) => Garment[];
  /** Whether the hard rules and the member's bans let two pieces share a look. */
  allows: (a: Garment, b: Garment) => boolean;
  calendar: CalendarEntry[];
  habits: Habits;
};

// Records are replaced and never changed, so after an edit only that piece is read again.
const readPieces = new WeakMap<StylePiece, Garment>();

const read = (piece: StylePiece): Garment => {
  const garment = readPieces.get(piece) ?? garmentOf(piece);
  readPieces.set(piece, garment);
  return garment;
};

export const createStylist = (wardrobe: Wardrobe): Stylist => {
  const all = wardrobe.pieces.map(read);
  const byId = new Map(all.map((garment) => [garment.id, garment]));
  const garments = (ids: readonly string[]): Garment[] => ids.map((id) => byId.get(id)).filter((garment) => !!garment);
  const closet = all.filter(({ piece }) => isInCloset(piece));
  const calendar = calendarOf(wardrobe);

  const feedback = wardrobe.feedback.filter(({ deletedAt }) => !deletedAt);
  const banned = new PairMap();
  for (const { kind, pieceIds } of feedback) {
    if (kind === 'banned') for (const [a, b] of pairsOf(pieceIds)) banned.add(a, b);
  }

  return {
    profile: wardrobe.profile,
    feedback,
    closet,
    wearable: closet.filter(({ piece }) => isWearable(piece)),
    garments,
    allows: (a, b) => canBeWornTogether(a, b) && !banned.has(a.id, b.id),
    calendar,
    habits: habitsOf(signalsOf(wardrobe, calendar), closet, garments),
  };
};
