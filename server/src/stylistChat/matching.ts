import { intersection } from 'es-toolkit';
import type { Understood, Wish } from '@pleat/core/api/stylistChat';
import { idsOf, type Garment } from '@pleat/core/stylist/garment';
import { answersTo } from '@pleat/core/stylist/query';
import { isWearable } from '@pleat/core/stylist/rules';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import type { Category } from '@pleat/core/vocabulary/terms';
import { wordsOf } from '@pleat/core/vocabulary/wording';
import { isName } from './reader/wishes.ts';

const clothes: Category[] = ['top', 'bottom', 'dress'];
const headToToe: Category[][] = [['top', 'dress'], ['bottom', 'dress'], ['shoes']];

const preferring = (garments: Garment[], test: (garment: Garment) => boolean): Garment[] =>
  garments.some(test) ? garments.filter(test) : garments;

/** The garments that a wish means. A brand or a word of a piece's name narrows it: "my Zara blazer". */
export const meantBy = (garments: Garment[], wish: Wish): Garment[] => {
  if (isName(wish)) return garments.filter(({ piece }) => wordsOf(piece.name).join(' ') === wish.words);
  const words = wish.words.split(' ');
  const fitting = garments.filter((garment) => answersTo(garment, wish));
  return preferring(fitting, ({ ownWords }) => intersection(ownWords, words).length > 0);
};

/** "Something red" asks for more than a red belt. */
export const candidatesFor = ({ closet }: Stylist, wish: Wish): Garment[] => {
  const meant = meantBy(closet, wish);
  return wish.category
    ? meant
    : preferring(meant, (garment) => isWearable(garment.piece) && clothes.includes(garment.category));
};

/** The groups of pieces that a look needs one each of. "All black" wants it from head to toe. */
const groupsFor = (stylist: Stylist, wish: Wish): Garment[][] => {
  const meant = !wish.category && wish.words.startsWith('all ') ? meantBy(stylist.wearable, wish) : [];
  const groups = headToToe
    .map((part) => meant.filter(({ category, colors }) => part.includes(category) && colors.length <= 1))
    .filter((group) => group.length > 0);
  return groups.length > 0 ? groups : [candidatesFor(stylist, wish)];
};

/** What was understood, as the search takes it. */
export const briefFor = (stylist: Stylist, understood: Understood): Brief => {
  const { occasion, date, place, conditions, celsius, forecast, include, exclude, packedIds } = understood;
  return {
    occasion: occasion ?? 'casual',
    date,
    packedIds,
    lat: place?.lat,
    weather: celsius === null ? forecast : { high: celsius, low: celsius, rainChance: 0 },
    conditions: conditions.find((condition) => condition !== 'rain'),
    rain: conditions.includes('rain'),
    oneOf: include.flatMap((wish) => groupsFor(stylist, wish)).map(idsOf),
    excludedIds: exclude.flatMap((wish) => idsOf(meantBy(stylist.closet, wish))),
  };
};
