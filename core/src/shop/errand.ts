import { maxBy, sumBy } from 'es-toolkit';
import type { Garment } from '../stylist/garment.ts';
import { categoriesLacking } from '../stylist/missing.ts';
import { pairsOf } from '../stylist/pairMap.ts';
import { createScorer, type Scorer } from '../stylist/scorer.ts';
import type { Stylist } from '../stylist/stylist.ts';
import type { Setting } from '../stylist/wardrobe.ts';
import { pairFitInShop, pieceFitInShop } from './shopFit.ts';

/** What a member shops for: the pieces to finish, if any, and how looks are scored. */
export type Errand = { scorer: Scorer; base: readonly Garment[] };

export const errandFor = (stylist: Stylist, setting: Setting, base: readonly Garment[]): Errand => {
  const scorer = createScorer(stylist, setting);
  const piece = (garment: Garment): number => scorer.piece(garment) + pieceFitInShop(scorer, garment);
  const pairsWith: Scorer['pairsWith'] = (a) => (b) => scorer.pairsWith(a)(b) + pairFitInShop(scorer, a, b);
  const score = (look: readonly Garment[]): number =>
    sumBy(look, piece) + sumBy(pairsOf(look), ([a, b]) => pairsWith(a)(b)) + scorer.whole(look);
  return { scorer: { ...scorer, piece, pairsWith, score }, base };
};

/** The errand, with the member's best piece for each part of a look that no store sells. */
export const withOwnStopgaps = (errand: Errand, onSale: readonly Garment[]): Errand => {
  const { scorer, base } = errand;
  const { closet, allows } = scorer.stylist;
  // A top and a bottom are asked for before a dress, which would leave less to buy.
  const [stopgap] = categoriesLacking([...base, ...onSale]).flatMap((lacking) => {
    const choices = closet.filter((own) => own.category === lacking && base.every((worn) => allows(worn, own)));
    return maxBy(choices, (own) => scorer.score([...base, own])) ?? [];
  });
  return stopgap ? withOwnStopgaps({ scorer, base: [...base, stopgap] }, onSale) : errand;
};
