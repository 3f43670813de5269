import { countBy } from 'es-toolkit';
import { opinionOf, type Mark, type Opinions } from '../../vocabulary/marks.ts';
import type { CalendarEntry } from '../calendar.ts';
import type { Garment } from '../garment.ts';
import { PairMap, pairsOf } from '../pairMap.ts';
import { signaturePairs } from '../rules.ts';
import type { Wardrobe } from '../wardrobe.ts';

export type SignalKind = 'saves' | 'wears' | 'skips' | 'rejections';
export type Signal = { kind: SignalKind; pieceIds: string[]; at: number };

/** What a member's own choices say about pieces, pairs and marks. */
export type Habits = {
  signals: Signal[];
  pieces: Map<string, number>;
  pairs: PairMap;
  rejected: PairMap;
  marks: Opinions;
};

// A wear says nothing for the piece itself, which rotation is about to rest.
const strengths: Record<SignalKind, { piece: number; pair: number; mark: number }> = {
  saves: { piece: 0.3, pair: 0.5, mark: 1 },
  wears: { piece: 0, pair: 0.25, mark: 0.6 },
  skips: { piece: -0.25, pair: -0.5, mark: -0.5 },
  rejections: { piece: -0.5, pair: -1, mark: -1 },
};

/** Taste moves on, and a bound keeps years of history from slowing a request. */
const remembered = 400;

const calendarSignals = ({ entry, plannedIds, usedIds }: CalendarEntry): Signal[] => {
  if (entry.status === 'planned') return [];
  const at = Date.parse(entry.markedAt ?? entry.updatedAt);
  const passedOver = entry.status === 'worn' ? [] : plannedIds.filter((id) => !usedIds.includes(id));
  return [
    { kind: 'wears', pieceIds: usedIds, at },
    { kind: 'skips', pieceIds: passedOver, at },
  ];
};

export const signalsOf = ({ outfits, feedback, profile }: Wardrobe, calendar: CalendarEntry[]): Signal[] => {
  const since = profile.learnSince ? Date.parse(profile.learnSince) : -Infinity;
  return [
    ...outfits
      .filter((outfit) => !outfit.deletedAt)
      .map(({ items, createdAt }): Signal => ({
        kind: 'saves',
        pieceIds: items.map((item) => item.pieceId),
        at: Date.parse(createdAt),
      })),
    ...calendar.flatMap(calendarSignals),
    ...feedback
      .filter(({ kind, deletedAt }) => kind === 'rejected' && !deletedAt)
      .map(({ pieceIds, updatedAt }): Signal => ({ kind: 'rejections', pieceIds, at: Date.parse(updatedAt) })),
  ]
    .filter(({ at, pieceIds }) => at > since && pieceIds.length > 0)
    .sort((a, b) => b.at - a.at)
    .slice(0, remembered);
};

/** A mark is liked when it is chosen more often than its share of the closet would have it. */
const markOpinions = (votes: Map<Garment, number>, closet: Garment[], signalCount: number): Opinions => {
  const owned = countBy(closet, ({ category }) => category);
  const cast = new Map<string, number>();
  for (const [{ category }, vote] of votes) cast.set(category, (cast.get(category) ?? 0) + vote);

  const surplus = new Map<Mark, number>();
  for (const garment of votes.size > 0 ? closet : []) {
    const beyondShare = (votes.get(garment) ?? 0) - (cast.get(garment.category) ?? 0) / owned[garment.category];
    for (const mark of garment.marks) surplus.set(mark, (surplus.get(mark) ?? 0) + beyondShare);
  }
  return Object.fromEntries(
    [...surplus].map(([mark, total]) => [mark, 0.35 * Math.tanh((3 * total) / (signalCount + 6))]),
  );
};

export const habitsOf = (signals: Signal[], closet: Garment[], garments: (ids: string[]) => Garment[]): Habits => {
  const pieces = new Map<string, number>();
  const pairs = new PairMap();
  const rejected = new PairMap();
  const votes = new Map<Garment, number>();
  for (const { kind, pieceIds } of signals) {
    const look = garments(pieceIds);
    for (const garment of look) {
      pieces.set(garment.id, (pieces.get(garment.id) ?? 0) + strengths[kind].piece);
      votes.set(garment, (votes.get(garment) ?? 0) + strengths[kind].mark);
    }
    for (const [a, b] of pairsOf(look)) pairs.add(a.id, b.id, strengths[kind].pair);
    if (kind === 'rejections') for (const [a, b] of signaturePairs(look)) rejected.add(a.id, b.id);
  }
  return { signals, pieces, pairs, rejected, marks: markOpinions(votes, closet, signals.length) };
};

export const pieceHabit = (habits: Habits, { id, marks }: Garment): number =>
  0.5 * Math.tanh(habits.pieces.get(id) ?? 0) + 0.4 * Math.tanh(2.5 * opinionOf(habits.marks, marks));

export const pairHabit = (habits: Habits, a: Garment, b: Garment): number =>
  0.25 * Math.tanh(habits.pairs.get(a.id, b.id)) - (habits.rejected.has(a.id, b.id) ? 3 : 0);
