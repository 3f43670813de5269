import type { Garment } from './garment.ts';

/** A piece waiting its turn in a search, with its own points and the pair terms worked out so far. */
export type Hanger = { garment: Garment; worth: number; promise: number; links?: number[] };

/** An unfinished look: `points` sums its piece and pair terms, and `rank` is what it competes on. */
export type Draft = { look: Garment[]; points: number; rank: number };

const isSameLook = (a: Draft, b: Draft | undefined): boolean =>
  a.look.length === b?.look.length && a.look.every((garment) => b.look.includes(garment));

/** Keeps the best `width` of the looks that it is offered. */
export class Beam {
  private drafts: Draft[] = [];
  private floor = -Infinity;

  constructor(
    private readonly width: number,
    /** A term for the whole look, which is never positive. */
    private readonly whole?: (look: Garment[]) => number,
  ) {}

  admits(points: number): boolean {
    return points > this.floor;
  }

  offer(look: Garment[], points: number): void {
    const rank = points + (this.whole?.(look) ?? 0);
    if (this.admits(rank) && this.drafts.push({ look, points, rank }) >= 2 * this.width) this.leaders();
  }

  leaders(): Draft[] {
    // The same pieces added in another order rank the same, so repeats are neighbours once sorted.
    this.drafts = this.drafts
      .sort((a, b) => b.rank - a.rank)
      .filter((draft, place, sorted) => place === 0 || !isSameLook(draft, sorted[place - 1]))
      .slice(0, this.width);
    this.floor = this.drafts[this.width - 1]?.rank ?? -Infinity;
    return [...this.drafts];
  }
}
