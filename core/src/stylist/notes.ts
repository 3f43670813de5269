import { difference, maxBy, minBy, sumBy } from 'es-toolkit';
import { coatBelow, coldBelow, type Climate } from './climate.ts';
import { holds, ofCategory, type Garment } from './garment.ts';
import { degrees, mention, say } from './say.ts';
import { occasionFit } from './score/occasion.ts';
import { discomfort, rainFit, warmthSurplus, weatherFit } from './score/weather.ts';
import type { Scorer } from './scorer.ts';

/** Something to know before leaving the house, or nothing. */
type Note = (scorer: Scorer, look: Garment[], climate: Climate) => string | undefined;

const isAtHand = ({ setting: { packedIds = [] } }: Scorer, { id }: Garment): boolean =>
  packedIds.length === 0 || packedIds.includes(id);

/** The clean coat or knit that would do most for the look in this climate. */
const layerToTake = (scorer: Scorer, look: Garment[], climate: Climate, layers: Garment[]): Garment | undefined =>
  maxBy(
    layers.filter((layer) => isAtHand(scorer, layer) && look.every((worn) => scorer.stylist.allows(worn, layer))),
    (layer) =>
      occasionFit(layer, scorer.setting.occasion) +
      weatherFit(layer, climate) +
      sumBy(look, (worn) => scorer.pairsWith(worn)(layer)) -
      0.2 * Math.abs(warmthSurplus([...look, layer], climate)),
  );

const coldMorning: Note = (scorer, look, climate) => {
  const { low } = climate.weather;
  // The coldest hour is before dawn, and whatever is taken has to be carried all afternoon.
  const morning: Climate = { ...climate, feels: low + 6, underCoat: low + 6, seasons: ['spring', 'autumn'] };
  const isNeeded =
    climate.source === 'forecast' && low <= 13 && warmthSurplus(look, { ...climate, feels: low, underCoat: low }) < -7;
  if (!isNeeded || climate.feels < coldBelow || holds(look, 'outerwear')) return undefined;
  const layers = scorer.stylist.wearable.filter(({ category, spot }) => category === 'outerwear' || spot === 'knit');
  const layer = layerToTake(scorer, look, morning, layers);
  const values = { low: degrees(low, scorer.stylist.profile) };
  return layer ? say('note.morning', { ...values, piece: mention(layer) }) : say('note.morningAny', values);
};

const missingCoat: Note = (scorer, look, climate) => {
  if (climate.feels >= coldBelow || holds(look, 'outerwear')) return undefined;
  const coat = layerToTake(scorer, look, climate, ofCategory(scorer.stylist.wearable, 'outerwear'));
  if (coat) return say('note.takeCoat', { piece: mention(coat) });
  return climate.source === 'season' ? undefined : say('note.noCoat');
};

/** A week's cap or a pin can leave a freezing day with only a blazer or a denim jacket. */
const thinCoat: Note = (scorer, look, climate) => {
  const isWarmEnough = (garment: Garment): boolean =>
    garment.spot === 'outerwear' ? discomfort(garment, climate) > -5 : climate.feels >= coatBelow;
  const worn = ofCategory(look, 'outerwear');
  const warmest = maxBy(worn, ({ warmth }) => warmth);
  if (!warmest || climate.feels >= coatBelow || worn.some(isWarmEnough)) return undefined;
  const coats = ofCategory(scorer.stylist.wearable, 'outerwear').filter(isWarmEnough);
  const coat = layerToTake(scorer, difference(look, worn), climate, coats);
  return coat && say('note.thinCoat', { worn: mention(warmest), piece: mention(coat) });
};

const missingJacket: Note = (scorer, look, climate) => {
  if (climate.allowsOuterwear || !look.some(({ kind }) => kind === 'suit trousers')) return undefined;
  const jackets = scorer.stylist.wearable.filter(
    (jacket) => jacket.kind === 'suit jacket' && occasionFit(jacket, scorer.setting.occasion) > 0.5,
  );
  const jacket = layerToTake(scorer, look, climate, jackets);
  return jacket && say('note.takeJacket', { piece: mention(jacket) });
};

const rain: Note = (scorer, look, climate) => {
  const shelters = (garment: Garment): boolean => garment.category !== 'shoes' && rainFit(garment) > 0;
  if (!climate.isWet || look.some(shelters)) return undefined;
  const shells = ofCategory(scorer.stylist.wearable, 'outerwear').filter(
    (shell) => shelters(shell) && discomfort(shell, climate) < 4 && occasionFit(shell, scorer.setting.occasion) > -1,
  );
  const shell = layerToTake(scorer, look, climate, shells);
  return shell ? say('note.takeShell', { piece: mention(shell) }) : say('note.umbrella');
};

const wetFeet: Note = (_scorer, look, climate) => {
  const shoes = climate.isWet ? ofCategory(look, 'shoes').find((pair) => rainFit(pair) <= -1) : undefined;
  return shoes && say('note.wetFeet', { piece: mention(shoes) });
};

const unknownWeather: Note = (_scorer, _look, { source, seasons: [season] }) =>
  source === 'season' && season ? say('note.unknown', { season: say(`season.${season}`) }) : undefined;

const stretch = ({ setting: { occasion } }: Scorer, look: Garment[]): string[] => {
  const worst = minBy(look, (garment) => occasionFit(garment, occasion));
  if (!worst || occasionFit(worst, occasion) >= -1.2) return [];
  return [say('note.stretch', { piece: mention(worst), occasion: say(`occasion.${occasion}`) })];
};

const weatherNotes = [coldMorning, missingCoat, thinCoat, missingJacket, rain, wetFeet, unknownWeather];

export const notesOn = (scorer: Scorer, look: Garment[]): string[] => {
  const { climate, setting } = scorer;
  const goesOut = climate && setting.occasion !== 'home';
  return [
    ...stretch(scorer, look),
    ...(goesOut ? weatherNotes.flatMap((note) => note(scorer, look, climate) ?? []) : []),
  ];
};
