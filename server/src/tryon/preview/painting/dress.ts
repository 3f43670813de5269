import { clamp, partition } from 'es-toolkit';
import { union, within } from '../../../lens/pixels/mask.ts';
import { partMask } from '../body.ts';
import { isOneOf } from '../fitting/cloth.ts';
import { isOnHead } from '../fitting/extras.ts';
import type { Trim } from '../fitting/neckline.ts';
import type { Fitted, FittedUpper, Outfit } from '../fitting/outfit.ts';
import { liesOpen } from '../fitting/outline.ts';
import { belowInstep } from '../fitting/shoes.ts';
import { opened } from '../fitting/upper.ts';
import { lengthOf, pointAt, section, strip, widened } from '../geometry/band.ts';
import { distance } from '../geometry/point.ts';
import { frontOf, handOf } from '../pose/extremities.ts';
import { meanColorOf } from './layer.ts';
import { maskOfBands, type Studio } from './studio.ts';
import { type Sitter, undress } from './undress.ts';

/** A sleeve shows only if it is longer than every one over it. */
const shownSleeves = (uppers: FittedUpper[], at: number): Fitted[] => {
  const reaches = uppers.map(({ sleeves }) => Math.round(lengthOf(sleeves[at]?.to ?? [])));
  return uppers.flatMap(({ cloth, sleeves }, depth) => {
    const sleeve = sleeves[at];
    return sleeve && (reaches[depth] ?? 0) > Math.max(...reaches.slice(depth + 1)) ? [{ cloth, panels: [sleeve] }] : [];
  });
};

/** Paints the outfit from the back to the front. */
export const dress = (studio: Studio, sitter: Sitter, outfit: Outfit): void => {
  const { map, wearer } = sitter;
  const { arms, stature } = wearer;
  const { uppers } = outfit;
  const put = (pieces: Fitted[], trim?: Trim): void => {
    for (const { cloth, panels } of pieces) studio.drape(cloth.texture, panels, trim);
  };
  // A garment cut out of someone's photo has gaps where an arm or a bag was, and the trunk must not show through.
  const line = ({ cloth, panels }: Fitted, from: number, to: number): void =>
    studio.paint(
      meanColorOf(cloth.texture),
      panels.map((panel) => strip(section(panel.to, from, to), 0.06, 0.94)),
    );
  const [onHead, onBody] = partition(outfit.extras, ({ cloth }) => isOnHead(cloth));
  const [belts, carried] = partition(onBody, ({ cloth }) => isOneOf(cloth, 'belt'));
  const { kept, armTone } = undress(studio, sitter, outfit);

  arms.forEach(({ bare }, at) => {
    const sleeves = shownSleeves(uppers, at);
    if (uppers.length > 0) studio.paint(armTone, [section(bare, sleeves.length > 0 ? 0.2 : 0, 1)]);
    put(sleeves);
  });
  for (const pair of outfit.shoes) put([pair], belowInstep(pair.cloth, wearer));
  for (const bottom of outfit.bottoms) line(bottom, 0.05, 0.3);
  put(outfit.bottoms);
  if (uppers.length === 0) studio.restore(within(kept, partMask(map, 'upper')));
  put(belts);
  uppers.forEach(({ cloth, body, trim }, depth) => {
    const isOpen = depth > 0 && (cloth.category === 'outerwear' || isOneOf(cloth, 'cardigan')) && !liesOpen(cloth);
    if (depth === 0 && cloth.category !== 'outerwear') line({ cloth, panels: [body] }, 0.12, 0.8);
    put([{ cloth, panels: isOpen ? opened(body) : [body] }], trim);
    if (cloth.category === 'dress') put(belts);
  });
  if (wearer.carriesBag) studio.restore(within(kept, partMask(map, 'bag')));

  // An arm whose hand shows comes out from behind the trunk somewhere above the elbow.
  const skin = partMask(map, 'skin');
  arms.forEach((arm, at) => {
    if (!arm.hand) return;
    const shoulder = pointAt(arm.bare, 0);
    const emerging: Trim = (point) => clamp((distance(point, shoulder) / stature - 0.07) / 0.05, 0, 1);
    const sleeves = shownSleeves(uppers, at);
    const underSleeve: Trim = (point) => (sleeves.length > 0 ? Math.floor(emerging(point)) : 1);
    if (uppers.length > 0) studio.paint(armTone, [frontOf(arm)], underSleeve);
    const forearm = within(kept, maskOfBands(map, [widened(section(arm.bare, 0.4, 1), 0.008 * stature)]));
    studio.restore(within(skin, union(forearm, maskOfBands(map, [widened(handOf(arm, stature), 0.016 * stature)]))));
    put(sleeves, emerging);
  });
  put(carried);
  studio.restore(within(kept, partMask(map, 'head')));
  put(onHead);
};
