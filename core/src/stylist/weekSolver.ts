import { difference, orderBy, sumBy } from 'es-toolkit';
import type { Steps } from '../steps.ts';
import type { Garment } from './garment.ts';
import { pairsOf } from './pairMap.ts';
import { bestLook, type Search } from './search.ts';
import { supplyOfClothes } from './supply.ts';
import { awayFrom, otherThan, strainAllowance } from './variety.ts';
import { daysLeft, isWithinCap, ledgerOf, repeatCost, totalRepeatCost, type Wearing } from './weekLedger.ts';

export type OpenDay = { date: string; search: Search; shown: Garment[][] };
type Choice = Wearing & { day: OpenDay };

const width = 24;
const mostTrades = 8;

/** The day's best look, given what the other days wear. */
const choose = (day: OpenDay, others: Wearing[], clothes?: Garment[]): Choice | null => {
  const { date, search, shown } = day;
  const ledger = ledgerOf(others);
  // With the clothes decided for it, a day may not take a second top that another day needs.
  const pool = search.pool.filter(
    (garment) => isWithinCap(ledger, garment, date) && !(clothes && garment.category === 'top'),
  );
  const open = awayFrom(
    { ...search, pool, width, from: clothes, bias: (garment) => -repeatCost(ledger, garment, date) },
    shown,
    0.6,
  );
  const best = bestLook(open);
  if (!best) return null;

  const unseen = otherThan(open, [...shown, ...others.map(({ look }) => look)]);
  const other = !clothes && pairsOf(best).some(([a, b]) => unseen.forbids?.(a, b)) ? bestLook(unseen) : null;
  const isAsGood = other && search.scorer.strain(other) <= search.scorer.strain(best) + strainAllowance;
  return { day, date, look: isAsGood ? other : best };
};

/** Each day in turn takes its best look, unless that would leave a later day with none. */
function* fill(days: OpenDay[], fixed: Wearing[]): Steps<Choice[]> {
  const choices: Choice[] = [];
  for (const [index, day] of days.entries()) {
    yield;
    const supplyAfter = (wearings: Wearing[], wanted: number): Garment[][] => {
      const ledger = ledgerOf(wearings);
      return supplyOfClothes(
        day.search.scorer.stylist,
        day.search.pool,
        (garment) => daysLeft(ledger, garment),
        wanted,
      );
    };
    const others = [...fixed, ...choices];
    const [safe, ...later] = supplyAfter(others, days.length - index);
    const best = choose(day, others);
    const leavesEnough = best && supplyAfter([...others, best], later.length).length === later.length;
    const choice = leavesEnough ? best : safe && choose(day, others, safe);
    if (choice) choices.push(choice);
  }
  return choices;
}

/** The pairs of days in which the first would gain by having a piece of the second's, the greatest gain first. */
function* rivalries(choices: Choice[], fixed: Wearing[]): Steps<[OpenDay, OpenDay][]> {
  const claims: { day: OpenDay; holder: OpenDay; gain: number }[] = [];
  for (const { day, look } of choices) {
    yield;
    const ideal = choose(day, fixed)?.look ?? look;
    const regret = day.search.scorer.score(ideal) - day.search.scorer.score(look);
    const wanted = difference(ideal, look);
    const holders = choices.filter(
      (other) => other.day !== day && other.look.some((garment) => wanted.includes(garment)),
    );
    for (const { day: holder, look: held } of holders) {
      // What the holder would lose by taking this day's look in exchange.
      const loss = holder.search.scorer.score(held) - holder.search.scorer.score(look);
      claims.push({ day, holder, gain: regret - Math.min(regret, loss) * 0.8 });
    }
  }
  return orderBy(
    claims.filter(({ gain }) => gain > 0.05),
    ['gain'],
    ['desc'],
  )
    .slice(0, mostTrades)
    .map(({ day, holder }) => [day, holder]);
}

/**
 * Looks for the open days, solved together: as many days as the rules allow are filled, and then days trade pieces
 * while that raises the week's total, so that the only coat goes to the coldest days and not to the first.
 */
export function* solveWeek(days: OpenDay[], fixed: Wearing[]): Steps<Wearing[]> {
  const total = (week: Choice[]): number =>
    sumBy(week, ({ day, look }) => day.search.scorer.score(look)) - totalRepeatCost(fixed, week);

  let choices = yield* fill(days, fixed);
  for (const [day, holder] of yield* rivalries(choices, fixed)) {
    yield;
    const rest = choices.filter((choice) => choice.day !== day && choice.day !== holder);
    const first = choose(day, [...fixed, ...rest]);
    const second = first && choose(holder, [...fixed, ...rest, first]);
    if (second && total([...rest, first, second]) > total(choices)) choices = [...rest, first, second];
  }
  return choices;
}
