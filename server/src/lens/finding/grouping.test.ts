import { maxBy, mean } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { groupAlike } from './grouping.ts';

const likeness = (a: number, b: number) => 1 - Math.abs(Math.sin(a) - Math.sin(b));

const bestPairFirst = (groups: number[][], least: number): number[][] => {
  const pairs = groups.flatMap((a, i) =>
    groups.slice(0, i).map((b) => ({ a, b, link: mean(a.flatMap((x) => b.map((y) => likeness(x, y)))) })),
  );
  const best = maxBy(pairs, ({ link }) => link);
  if (!best || best.link <= least) return groups;
  return bestPairFirst(
    [...groups.filter((group) => group !== best.a && group !== best.b), [...best.a, ...best.b]],
    least,
  );
};

it('groups as joining the most alike pair again and again would', () => {
  const inOrder = (groups: number[][]) => groups.map((group) => group.toSorted().join()).sort();
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(1000), { maxLength: 25, size: 'max' }),
      fc.constantFrom(0.3, 0.8, 0.95),
      (items, least) => {
        expect(inOrder(groupAlike(items, likeness, least))).toEqual(
          inOrder(
            bestPairFirst(
              items.map((item) => [item]),
              least,
            ),
          ),
        );
      },
    ),
    { seed: 1 },
  );
});
