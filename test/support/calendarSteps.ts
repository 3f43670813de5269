import fc from 'fast-check';
import { createWardrobe, itemsOf } from './wardrobe.ts';

const closet = [
  { category: 'top', wearsPerWash: 1 },
  { category: 'top', wearsPerWash: 2 },
  { category: 'bottom', wearsPerWash: 3 },
  { category: 'dress', wearsPerWash: 1 },
  { category: 'shoes', wearsPerWash: 1 },
];
const dates = ['2025-12-01', '2025-12-09', '2025-12-09', '2025-12-24'];
const entry = fc.nat(dates.length - 1);
const outfit = fc.nat(1);
const pieces = fc.uniqueArray(fc.nat(closet.length - 1), { minLength: 1 });

export const calendarSteps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ act: fc.constant('worn'), entry }) },
    { weight: 2, arbitrary: fc.record({ act: fc.constant('changed'), entry, outfit }) },
    { weight: 2, arbitrary: fc.record({ act: fc.constantFrom('planned', 'skipped', 'delete'), entry }) },
    fc.record({ act: fc.constant('restyle'), outfit, pieces }),
    fc.record({ act: fc.constant('wash'), pieces }),
  ),
  { minLength: 5, maxLength: 25 },
);

/** Plays the steps on a wardrobe, and works out beside it, without core's rules, what each piece must then show. */
export const playCalendar = (steps, imageUrl?) => {
  const wardrobe = createWardrobe(imageUrl);
  const pieceIds = closet.map((fields) => wardrobe.addPiece(fields));
  const idsOf = (indexes) => indexes.map((index) => pieceIds[index]);
  const looks = [
    [0, 2, 4],
    [1, 2, 3],
  ];
  const outfitIds = looks.map((look) => wardrobe.addOutfit(idsOf(look)));
  const entryIds = dates.map((date, index) => wardrobe.plan({ date, outfitId: outfitIds[index % 2] }));
  const marks = new Map();
  const washedAt = closet.map(() => -1);

  steps.forEach(({ act, entry, outfit, pieces }, time) => {
    if (act === 'restyle') {
      looks[outfit] = pieces;
      wardrobe.edit('outfit', outfitIds[outfit], { items: itemsOf(idsOf(pieces)) });
    } else if (act === 'wash') {
      for (const index of pieces) {
        washedAt[index] = time;
        for (const laundry of ['in_wash', 'clean']) wardrobe.edit('piece', pieceIds[index], { laundry });
      }
    } else if (act === 'delete') {
      marks.delete(entry);
      wardrobe.remove('plan', entryIds[entry]);
    } else if (wardrobe.get('plan', entryIds[entry]).deletedAt === null) {
      wardrobe.edit('plan', entryIds[entry], { status: act, changedToOutfitId: outfitIds[outfit] });
      if (act === 'planned' || act === 'skipped') marks.delete(entry);
      else if (marks.get(entry)?.kind !== `${act} ${outfit}`) {
        marks.set(entry, { kind: `${act} ${outfit}`, date: dates[entry], worn: looks[outfit ?? entry % 2], time });
      }
    }
  });

  const expected = closet.map(({ category, wearsPerWash }, index) => {
    const wears = [...marks.values()].filter((mark) => mark.worn.includes(index));
    const sinceWash = wears.filter((mark) => mark.time > washedAt[index]).length;
    return {
      id: pieceIds[index],
      wearCount: wears.length,
      lastWornOn:
        wears
          .map((mark) => mark.date)
          .sort()
          .at(-1) ?? null,
      laundry: category !== 'shoes' && sinceWash >= wearsPerWash ? 'dirty' : 'clean',
    };
  });
  return { wardrobe, expected };
};
