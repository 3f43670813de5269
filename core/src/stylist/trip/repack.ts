import type { Steps } from '../../steps.ts';
import type { Item, Leg, Option, Suitcase } from './suitcase.ts';

/** An event, with the looks that it could wear, cheapest first. */
export type Slot = { leg: Leg; options: Option[]; chosen: Option };

const mostUndone = 16;

const wears = (option: Option, item?: Item): boolean => !!item && option.items.includes(item);

export const cheapest = (
  suitcase: Suitcase,
  { leg, options, chosen }: Slot,
  surcharge: (option: Option) => number = () => 0,
): Option => {
  let [best, lowest] = [chosen, Infinity];
  for (const option of options) {
    if (option.cost >= lowest) break;
    const plain = suitcase.costOf(option, leg, lowest);
    if (plain >= lowest) continue;
    const cost = plain + surcharge(option);
    if (cost < lowest) [best, lowest] = [option, cost];
  }
  return best;
};

/**
 * Ruin and recreate. Changing one look seldom frees a piece, so each step takes a piece out altogether and dresses
 * its events again. Early steps may go uphill, and the best packing seen is the one that stays.
 */
export function* repack(suitcase: Suitcase, slots: Slot[], steps: number): Steps {
  // Seeded, so that the same trip is packed the same way.
  let state = 20_270_107;
  const random = (): number => (state = (state * 48_271) % 0x7fffffff) / 0x7fffffff;
  const anyOf = <T>(list: readonly T[] = []): T | undefined => list[Math.floor(random() * list.length)];
  const restore = (choices: (readonly [Slot, Option])[]): void => {
    for (const [slot, option] of choices) {
      suitcase.remove(slot.chosen, slot.leg);
      slot.chosen = option;
      suitcase.add(option, slot.leg);
    }
  };
  const choicesOf = (some: Slot[]): (readonly [Slot, Option])[] => some.map((slot) => [slot, slot.chosen]);

  let best = { cost: suitcase.cost, choices: choicesOf(slots) };
  for (let step = 0; step < steps; step++) {
    const [dropped, other] = [anyOf(anyOf(slots)?.chosen.items), anyOf(anyOf(slots)?.chosen.items)];
    const loosened = random() < 0.5 ? other : undefined;
    const undone = slots
      .filter(({ chosen }) => wears(chosen, dropped) || wears(chosen, loosened) || random() < 1.5 / slots.length)
      .map((slot) => ({ slot, turn: random() }))
      .sort((a, b) => a.turn - b.turn)
      .slice(0, mostUndone)
      .map(({ slot }) => slot);

    const before = { cost: suitcase.cost, choices: choicesOf(undone) };
    for (const { chosen, leg } of undone) suitcase.remove(chosen, leg);
    for (const slot of undone) {
      slot.chosen = cheapest(suitcase, slot, (option) => 0.4 * random() + (wears(option, dropped) ? 1.5 : 0));
      suitcase.add(slot.chosen, slot.leg);
    }
    if (suitcase.cost < best.cost) best = { cost: suitcase.cost, choices: choicesOf(slots) };
    if (suitcase.cost > before.cost - 0.35 * (1 - step / steps) * Math.log(1 - random())) restore(before.choices);
    yield;
  }
  restore(best.choices);
}
