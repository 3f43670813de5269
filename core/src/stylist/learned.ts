import { countBy } from 'es-toolkit';
import { nameMark } from './say.ts';
import type { SignalKind } from './score/habits.ts';
import type { Stylist } from './stylist.ts';

export type Learning = {
  /** How many of each the stylist is going by. */
  signals: Record<SignalKind, number>;
  likes: string[];
  dislikes: string[];
  bans: { feedbackId: string; pieceIds: string[] }[];
};

/** What the stylist has picked up from a member's choices, for them to see. */
export const summarizeLearning = ({ habits, feedback }: Stylist): Learning => {
  const strongest = (sign: number): string[] =>
    Object.entries(habits.marks)
      .filter(([, points]) => sign * points >= 0.1)
      .sort(([, a], [, b]) => sign * (b - a))
      .slice(0, 6)
      .map(([mark]) => nameMark(mark));
  const counted: Partial<Learning['signals']> = countBy(habits.signals, ({ kind }) => kind);
  return {
    signals: { saves: 0, wears: 0, skips: 0, rejections: 0, ...counted },
    likes: strongest(1),
    // What is merely worn less is not disliked.
    dislikes: counted.rejections ? strongest(-1) : [],
    bans: feedback.filter(({ kind }) => kind === 'banned').map(({ id, pieceIds }) => ({ feedbackId: id, pieceIds })),
  };
};
