import { islandsOf, type Mask, maskOfCells } from '../pixels/mask.ts';
import { groupAlike } from './grouping.ts';
import type { Marks } from './patchHead.ts';
import { sameGarment } from './patchInputs.ts';

export const tune = { link: 0.3, least: 5, share: 0.1 };

/** A rough mask for each garment, largest first. */
export const regionsOf = ({ clothing, tags }: Marks): Mask[] => {
  const groups = groupAlike(islandsOf(clothing).flat(), (a, b) => sameGarment(tags[a] ?? [], tags[b] ?? []), tune.link);
  const largest = groups[0]?.length ?? 0;
  return groups
    .filter(({ length }) => length >= Math.max(tune.least, largest * tune.share))
    .map((cells) => maskOfCells(clothing, cells));
};
