import { compact, partition } from 'es-toolkit';
import { within } from '../../../lens/pixels/mask.ts';
import { partMask } from '../body.ts';
import { isOneOf } from '../fitting/cloth.ts';
import { isOnHead } from '../fitting/extras.ts';
import type { Fitted, Outfit } from '../fitting/outfit.ts';
import { besideNeck, opened } from '../fitting/upper.ts';
import { section, widened } from '../geometry/band.ts';
import { handOf } from '../pose/extremities.ts';
import { maskOfBands, type Studio } from './studio.ts';
import { type Sitter, undress } from './undress.ts';

/** Paints the outfit from the back to the front. */
export const dress = (studio: Studio, sitter: Sitter, outfit: Outfit): void => {
  const { body, map, wearer } = sitter;
  const { uppers } = outfit;
  const put = (pieces: Fitted[]): void => pieces.forEach(({ cloth, panels }) => studio.drape(cloth.texture, panels));
  const putSleeves = (sides: (0 | 1)[]): void => {
    for (const at of sides)
      for (const { cloth, sleeves } of uppers) studio.drape(cloth.texture, compact([sleeves[at]]));
  };
  const [inFront, behind] = partition([0, 1] as const, (at) => wearer.arms[at].hand !== null);
  const [onHead, carried] = partition(outfit.extras, ({ cloth }) => isOnHead(cloth));
  const forearms = inFront.map((at) => section(wearer.arms[at].bare, 0.5, 1));
  const hands = inFront.map((at) => handOf(wearer.arms[at], wearer.stature));

  const kept = undress(studio, sitter, outfit);
  if (uppers.length)
    studio.paint(
      body.skinTone,
      wearer.arms.map(({ bare }) => bare),
    );
  putSleeves(behind);
  put(outfit.shoes);
  put(outfit.bottoms);
  if (uppers.length === 0) studio.restore(within(kept, partMask(map, 'upper')));

  uppers.forEach(({ cloth, body: panel, hasCollar }, depth) => {
    const isOpen = depth > 0 && (cloth.category === 'outerwear' || isOneOf(cloth, 'cardigan'));
    studio.drape(cloth.texture, isOpen ? opened(panel) : [panel], hasCollar ? undefined : besideNeck(wearer));
  });

  if (uppers.length) studio.paint(body.skinTone, forearms);
  const arms = maskOfBands(
    body.map,
    [...forearms, ...hands].map((band) => widened(band, 0.014 * wearer.stature)),
  );
  studio.restore(within(arms, partMask(map, 'skin')));
  putSleeves(inFront);
  put(carried);
  studio.restore(partMask(map, 'head'));
  put(onHead);
};
