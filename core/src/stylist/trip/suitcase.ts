import { memoize } from 'es-toolkit';
import { idsOf, type Garment } from '../garment.ts';
import { tripCap } from '../rules.ts';

/** 0 up to the wash day, and 1 after it. */
export type Leg = 0 | 1;

export type Item = { garment: Garment; cap: number; wears: [number, number] };

/** A look that an event could wear. Looks that differ only in a coat or a further layer share their `outing`. */
export type Option = { look: readonly Garment[]; items: Item[]; outing: { count: number }; cost: number };

/** What it costs to pack one more piece, and to wear clothes again within their cap. */
export type Prices = { packing: number; rewearing: number };

// In pieces. A rule gives way only where keeping it would take a far worse look.
const overwearing = 14;
const repeating = 10;

export const isPacked = ({ wears }: Item): boolean => wears[0] + wears[1] > 0;

export const isOverworn = ({ wears, cap }: Item): boolean => Math.max(...wears) > cap;

/** The pieces that a trip's looks use so far, and what one more look would cost. */
export class Suitcase {
  cost = 0;

  readonly itemOf = memoize((garment: Garment): Item => ({ garment, cap: tripCap(garment.category), wears: [0, 0] }));

  private readonly outings = new Map<string, Option['outing']>();

  constructor(private readonly prices: Prices) {}

  optionOf(look: readonly Garment[], cost: number): Option {
    const hasBase = look.some(({ spot }) => spot === 'top' || spot === 'dress');
    const spots = ['top', 'bottom', 'dress', 'shoes', ...(hasBase ? [] : ['knit'])];
    const key = idsOf(look.filter(({ spot }) => spots.includes(spot)))
      .sort()
      .join();
    const outing = this.outings.get(key) ?? { count: 0 };
    this.outings.set(key, outing);
    return { look, items: look.map((garment) => this.itemOf(garment)), outing, cost };
  }

  itemCost(item: Item, leg: Leg): number {
    if (!isPacked(item)) return this.prices.packing;
    // Rising with each wear past the cap, so that the excess is shared out.
    const excess = item.wears[leg] + 1 - item.cap;
    if (excess > 0) return overwearing + excess;
    return item.cap === Infinity ? 0 : this.prices.rewearing;
  }

  /** Stops adding up at `enough`. */
  costOf(option: Option, leg: Leg, enough = Infinity): number {
    let cost = option.cost + repeating * option.outing.count;
    for (const item of option.items) {
      cost += this.itemCost(item, leg);
      if (cost >= enough) break;
    }
    return cost;
  }

  add(option: Option, leg: Leg): void {
    this.cost += this.costOf(option, leg);
    option.outing.count++;
    for (const { wears } of option.items) wears[leg]++;
  }

  remove(option: Option, leg: Leg): void {
    option.outing.count--;
    for (const { wears } of option.items) wears[leg]--;
    this.cost -= this.costOf(option, leg);
  }
}
