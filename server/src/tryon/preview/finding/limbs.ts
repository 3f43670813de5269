import { omit } from 'es-toolkit';
import type { Part } from '../../../lens/finding/roles.ts';
import { likeliest } from '../../../lens/naming/chances.ts';
import { type Mask, maskOfCells } from '../../../lens/pixels/mask.ts';
import type { Size } from '../../../lens/pixels/raster.ts';
import { sigmoid } from '../../../lens/vectors.ts';

/** SigLIP names a limb after the clothes around it, so a score somewhat behind theirs still counts. */
const handicap = 7.5;

/** The chance that each patch shows an arm, a hand or a leg. */
export const limbsAmong = (parts: Part[], grid: Size): Mask => {
  const limbs = maskOfCells(grid, []);
  for (const { cells, scores } of parts) {
    const [, rival] = likeliest(omit(scores, ['limb', 'other', 'accessory']));
    for (const cell of cells) limbs.data[cell] = sigmoid(scores.limb - rival + handicap);
  }
  return limbs;
};
