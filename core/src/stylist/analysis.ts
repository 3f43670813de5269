import { clamp, groupBy, intersection, mapValues, maxBy, memoize, orderBy, range, sumBy, upperFirst } from 'es-toolkit';
import { categoryOf, type Subcategory } from '../vocabulary/subcategories.ts';
import type { Category, ColorName } from '../vocabulary/terms.ts';
import { garmentOf, type Garment } from './garment.ts';
import { say } from './say.ts';
import { editorsEye, harmony } from './score/harmony.ts';
import { occasionFit } from './score/occasion.ts';
import type { Stylist } from './stylist.ts';

export type ClosetAnalysis = {
  /** A look is counted by its clothes and shoes, whatever is added to them. */
  versatile: { pieceId: string; looks: number }[];
  orphanIds: string[];
  gap: { name: string; category: Category; subcategory: Subcategory; color: ColorName; looks: number } | null;
  /** In a large closet, looks are counted on an even sample of partners. */
  estimated: boolean;
};

type Rails = Partial<Record<Category, Garment[]>>;
type Goes = (a: Garment, b: Garment) => boolean;

/** The categories that complete a look with a piece of each. */
const partners: Partial<Record<Category, [Category, Category?]>> = {
  top: ['bottom', 'shoes'],
  bottom: ['top', 'shoes'],
  dress: ['shoes'],
  shoes: ['top', 'bottom'],
};

/** Coats, bags and accessories only add to a look. */
export const makesLooks = (category: Category): boolean => category in partners;

const staples: [ColorName, Subcategory][] = [
  ['white', 't-shirt'],
  ['white', 'shirt'],
  ['blue', 'shirt'],
  ['navy', 'sweater'],
  ['grey', 'sweater'],
  ['black', 'turtleneck'],
  ['navy', 'jeans'],
  ['black', 'jeans'],
  ['black', 'trousers'],
  ['grey', 'trousers'],
  ['beige', 'chinos'],
  ['white', 'sneakers'],
  ['black', 'ankle boots'],
  ['brown', 'loafers'],
  ['black', 'loafers'],
  ['tan', 'sandals'],
];

const fullSample = 40;
const roughPairs = 24_000;
const mostOrphans = 20;

const sampleOf = (rail: Garment[] = [], size: number): Garment[] =>
  rail.length <= size ? rail : range(size).flatMap((step) => rail[Math.floor((step * rail.length) / size)] ?? []);

/** Counts the looks that a piece makes, against `size` partners from each category. */
const lookCounter = (rails: Rails, goes: Goes, size: number): ((garment: Garment) => number) => {
  const samples: Rails = mapValues(rails, (rail) => sampleOf(rail, size));
  const scaleOf = (category: Category): number => Math.max(1, (rails[category]?.length ?? 0) / size);
  const matches = (garment: Garment, category: Category): Garment[] =>
    (samples[category] ?? []).filter((other) => goes(garment, other));
  const links = new Map(
    [...(samples.top ?? []), ...(samples.bottom ?? [])].map((garment) => [
      garment,
      new Set([...matches(garment, 'bottom'), ...matches(garment, 'shoes')]),
    ]),
  );

  const shoesFor = memoize((dress: Garment) => matches(dress, 'shoes'));

  /** A coat, bag or accessory makes no look, so it counts those that it can be added to. */
  const addedTo = (garment: Garment): number => {
    const [bottoms, shoes] = [matches(garment, 'bottom'), matches(garment, 'shoes')];
    const among = (others: Garment[], one: Garment): Garment[] => others.filter((other) => links.get(one)?.has(other));
    const separates = sumBy(matches(garment, 'top'), (top) => {
      const itsShoes = among(shoes, top);
      return sumBy(among(bottoms, top), (bottom) => among(itsShoes, bottom).length);
    });
    const dresses = sumBy(matches(garment, 'dress'), (dress) => intersection(shoes, shoesFor(dress)).length);
    return (separates * scaleOf('top') * scaleOf('bottom') + dresses * scaleOf('dress')) * scaleOf('shoes');
  };

  return (garment) => {
    const [first, second] = partners[garment.category] ?? [];
    if (!first) return addedTo(garment);
    if (!second) return matches(garment, first).length * scaleOf(first);
    const seconds = matches(garment, second);
    let looks = 0;
    for (const one of matches(garment, first)) {
      const linked = links.get(one);
      for (const other of seconds) if (linked?.has(other)) looks++;
    }
    const withDresses = garment.category === 'shoes' ? matches(garment, 'dress').length * scaleOf('dress') : 0;
    return looks * scaleOf(first) * scaleOf(second) + withDresses;
  };
};

const orphansOf = (closet: Garment[], rails: Rails, goes: Goes): string[] => {
  const orphanIds: string[] = [];
  for (const garment of closet) {
    const [partner = 'top'] = partners[garment.category] ?? [];
    const choices = [
      rails[partner] ?? [],
      garment.category === 'bottom' || partner !== 'top' ? [] : (rails.dress ?? []),
    ];
    // Having no bottoms yet is a gap, and no fault of each top.
    const isOrphan =
      choices.some((rail) => rail.length > 0) && !choices.some((rail) => rail.some((other) => goes(garment, other)));
    if (isOrphan && orphanIds.push(garment.id) === mostOrphans) break;
  }
  return orphanIds;
};

const bestGap = ({ closet, profile }: Stylist, count: (garment: Garment) => number): ClosetAnalysis['gap'] => {
  const gaps = staples
    .filter(
      ([color, kind]) =>
        !profile.avoidColors.includes(color) &&
        !closet.some((owned) => owned.kind === kind && owned.colors[0] === color),
    )
    .map(([color, subcategory]) => {
      const name = upperFirst(say('staple.name', { color: say(`color.${color}`), kind: subcategory }));
      const category = categoryOf(subcategory);
      return {
        name,
        category,
        subcategory,
        color,
        looks: Math.round(count(garmentOf({ id: name, name, category, subcategory, colors: [color] }))),
      };
    })
    .filter(({ looks }) => looks > 0);
  // A second pair of loafers mostly repeats the looks of the first.
  const newKinds = gaps.filter(({ subcategory }) => !closet.some(({ kind }) => kind === subcategory));
  return maxBy(newKinds.length > 0 ? newKinds : gaps, ({ looks }) => looks) ?? null;
};

const railsOf = ({ closet }: Stylist): Rails => groupBy(closet, ({ category }) => category);

const goesFor =
  ({ allows }: Stylist): Goes =>
  (a, b) =>
    allows(a, b) && harmony(a, b) > -0.4;

/** Counts the looks that a piece from outside the closet would make with it. */
export const newLookCounter = (stylist: Stylist): ((garment: Garment) => number) =>
  lookCounter(railsOf(stylist), goesFor(stylist), fullSample);

/** How the closet works together, whatever is in the laundry today. */
export const analyzeCloset = (stylist: Stylist): ClosetAnalysis => {
  const { closet } = stylist;
  const rails = railsOf(stylist);
  const count = newLookCounter(stylist);
  // A first pass without the learned taste, which is most of the cost, picks whom to count in full.
  const roughSample = clamp(Math.floor(roughPairs / (2 * closet.length)), 4, fullSample);
  const roughCount = lookCounter(rails, (a, b) => editorsEye(a, b) > -0.1, roughSample);

  const countedBy = (counter: typeof count, garments: Garment[]): { garment: Garment; looks: number }[] =>
    garments.map((garment) => ({ garment, looks: counter(garment) })).sort((a, b) => b.looks - a.looks);
  const coreRails = (Object.keys(partners) as Category[]).map((category) => rails[category] ?? []);
  const versatile = coreRails.flatMap((rail) => {
    const finalists =
      rail.length > fullSample
        ? countedBy(roughCount, rail)
            .slice(0, fullSample / 2)
            .map(({ garment }) => garment)
        : rail;
    return countedBy(
      count,
      finalists.filter((garment) => occasionFit(garment, 'casual') > -2),
    ).slice(0, 2);
  });

  return {
    versatile: orderBy(versatile, ['looks'], ['desc']).flatMap(({ garment, looks }) =>
      looks > 0 ? { pieceId: garment.id, looks: Math.round(looks) } : [],
    ),
    orphanIds: orphansOf(closet, rails, goesFor(stylist)),
    gap: bestGap(stylist, count),
    estimated: coreRails.some((rail) => rail.length > fullSample),
  };
};
