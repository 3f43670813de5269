import { maxBy, uniq } from 'es-toolkit';
import { daysBetween } from '../dates.ts';
import type { ColorName } from '../vocabulary/terms.ts';
import { coldBelow, hotFrom } from './climate.ts';
import { isFinishing, type Garment } from './garment.ts';
import { pairsOf } from './pairMap.ts';
import { prefersClosedShoes } from './rules.ts';
import { degrees, listOf, mention, say } from './say.ts';
import { editorsEye, harmony } from './score/harmony.ts';
import { occasionFit } from './score/occasion.ts';
import { styleFit } from './score/profile.ts';
import { discomfort, rainFit, warmthSurplus } from './score/weather.ts';
import type { Scorer } from './scorer.ts';

/** Something true and good about a look, or nothing. */
type Reason = (scorer: Scorer, look: Garment[]) => string | undefined;

/** The two pieces that earn the most points, of those that earn any, named together. */
const leading = (look: Garment[], points: (garment: Garment) => number): string | undefined => {
  const best = look
    .filter((garment) => points(garment) > 0)
    .sort((a, b) => points(b) - points(a))
    .slice(0, 2);
  return best.length > 0 ? listOf(look.filter((garment) => best.includes(garment)).map(mention)) : undefined;
};

const clothesOf = (look: Garment[]): Garment[] => look.filter((garment) => !isFinishing(garment));

const colorName = (color: ColorName): string => say(`color.${color}`);

const suitsOccasion: Reason = ({ setting: { occasion } }, look) => {
  if (look.some((garment) => occasionFit(garment, occasion) < -1.2)) return undefined;
  const pieces = leading(clothesOf(look), (garment) => occasionFit(garment, occasion) + 0.3);
  return pieces && say(`suits.${occasion}`, { pieces });
};

const suitsRain: Reason = ({ climate }, look) => {
  if (!climate?.isWet || look.some(({ openToe }) => openToe)) return undefined;
  const rain =
    climate.source === 'forecast' && prefersClosedShoes(climate.weather)
      ? say('weather.chance', { percent: Math.round(climate.weather.rainChance) })
      : say('weather.rain');
  const pieces = leading(look, rainFit);
  return pieces ? say('reason.rainproof', { pieces, rain }) : say('reason.closedShoes', { rain });
};

const suitsTemperature: Reason = ({ climate, stylist, setting }, look) => {
  if (!climate || setting.occasion === 'home' || Math.abs(warmthSurplus(look, climate)) > 6) return undefined;
  if (look.some((garment) => Math.abs(discomfort(garment, climate)) > 7)) return undefined;
  const mildOrHot = climate.feels >= hotFrom ? 'hot' : 'mild';
  const feel = climate.feels < coldBelow ? 'cold' : mildOrHot;
  const day =
    climate.source === 'forecast'
      ? say('weather.high', { high: degrees(climate.weather.high, stylist.profile) })
      : say(`weather.${feel}`);
  const layers = look.filter(({ category }) => category === 'top' || category === 'dress' || category === 'outerwear');
  const pieces =
    feel === 'hot'
      ? leading(clothesOf(look), ({ warmth, category }) => (category === 'shoes' ? 1.5 : 3) - warmth)
      : leading(layers, ({ warmth }) => warmth - (feel === 'cold' ? 2 : 0));
  return pieces && say(`reason.${feel}`, { pieces, day });
};

const colorStory: Reason = (_scorer, look) => {
  const clothes = clothesOf(look);
  const accents = uniq(clothes.flatMap(({ accent }) => accent ?? []));
  const patterned = clothes.filter(({ pattern }) => pattern);
  if (accents.length > 1 || patterned.length > 1) return undefined;

  const [star] = patterned;
  const echo = star && look.find((other) => other !== star && star.colors.some((color) => color === other.colors[0]));
  if (star && echo?.colors[0])
    return say('reason.echo', { color: colorName(echo.colors[0]), a: mention(star), b: mention(echo) });
  if (star) return say('reason.pattern', { piece: mention(star) });
  if (clothes.length < 2 || clothes.some(({ colors }) => colors.length === 0)) return undefined;

  const bright = clothes.filter(({ accent }) => accent);
  if (bright.length > 0 && bright.length < clothes.length)
    return say('reason.accent', { pieces: listOf(bright.map(mention)) });
  const colors = uniq(clothes.flatMap((garment) => garment.colors.slice(0, 1))).map(colorName);
  if (colors.length > 3) return undefined;
  return say(colors.length === 1 ? 'reason.tonal' : 'reason.neutrals', { colors: listOf(colors) });
};

const suitsStyle: Reason = ({ preferences }, look) => {
  const style = maxBy(preferences.styles, (tag) => look.reduce((sum, garment) => sum + styleFit(garment, tag), 0));
  const pieces = style && leading(look, (garment) => styleFit(garment, style) - 0.4);
  return style && pieces && say('reason.style', { pieces, style: say(`style.${style}`) });
};

const likedColor: Reason = ({ stylist }, look) => {
  const color = look
    .flatMap(({ colors }) => colors.slice(0, 1))
    .find((main) => stylist.profile.likedColors.includes(main));
  return color && say('reason.likedColor', { color: colorName(color) });
};

const neglected: Reason = ({ setting: { date }, stylist }, look) => {
  if (!date) return undefined;
  const weeksRested = ({ piece }: Garment): number =>
    piece.lastWornOn ? Math.floor(daysBetween(piece.lastWornOn, date) / 7) : 0;
  const rested = maxBy(clothesOf(look), weeksRested);
  if (rested && weeksRested(rested) >= 4)
    return say('reason.rested', { piece: mention(rested), weeks: weeksRested(rested) });
  const unworn = clothesOf(look).find(({ piece }) => piece.wearCount === 0);
  const marksWears = stylist.habits.signals.some(({ kind }) => kind === 'wears');
  return unworn && marksWears ? say('reason.unworn', { piece: mention(unworn) }) : undefined;
};

const bestPair: Reason = ({ stylist }, look) => {
  const pairs = pairsOf(clothesOf(look)).filter(([a, b]) => editorsEye(a, b) >= 0);
  const familiar = pairs.find(([a, b]) => stylist.habits.pairs.get(a.id, b.id) > 0.6);
  const pair = familiar ?? maxBy(pairs, ([a, b]) => harmony(a, b));
  if (!pair || (!familiar && harmony(...pair) < 0.1)) return undefined;
  return say(familiar ? 'reason.familiar' : 'reason.pair', { a: mention(pair[0]), b: mention(pair[1]) });
};

const reasons = [suitsOccasion, suitsRain, suitsTemperature, suitsStyle, colorStory, neglected, likedColor, bestPair];

/** Everything that speaks for a look, the most useful first. */
export const reasonsFor = (scorer: Scorer, look: Garment[]): string[] =>
  reasons.flatMap((reason) => reason(scorer, look) ?? []);
