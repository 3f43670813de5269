import { omit } from 'es-toolkit';
import { likeliest } from '../naming/chances.ts';
import { kindOf } from '../naming/kind.ts';
import type { Networks } from '../networks/networks.ts';
import { areaOf, averaged, grown, hardened, type Mask, maskOfCells, within, without } from '../pixels/mask.ts';
import type { Raster } from '../pixels/raster.ts';
import { outlineOf } from './outline.ts';
import type { Person } from './person.ts';
import { partsOf, type Role } from './roles.ts';
import { type Found, isolated, textureOf } from './view.ts';

/** What a person wears and carries, largest first. */
export const findWorn = async (
  networks: Networks,
  photo: Raster,
  { view, shape: person }: Person,
): Promise<Found[]> => {
  const parts = await partsOf(view, await networks.siglip(view.picture));
  const body = hardened(averaged(person.mask, view.patches), 0.3);
  const regionOf = (role: Role, ruledOut: Role[] = []): Mask => {
    const cells = parts.flatMap(({ cells, scores }) =>
      likeliest(omit(scores, ruledOut) as typeof scores)[0] === role ? cells : [],
    );
    return within(maskOfCells(body, cells), role === 'bag' ? grown(body, 4) : body);
  };
  const ruledOut: Role[] = areaOf(regionOf('dress')) > areaOf(regionOf('bottom')) ? ['top', 'bottom'] : ['dress'];
  const head = grown(await outlineOf(view.outliner, regionOf('head')), 1);

  const found: Found[] = [];
  for (const category of ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'bag'] as const) {
    const region = regionOf(category, ruledOut);
    if (areaOf(region) < areaOf(body) * 0.02) continue;
    const shape = { frame: view.frame, mask: without(await outlineOf(view.outliner, region), head) };
    const { meaning } = await networks.siglip(await isolated(photo, shape));
    found.push({
      shape,
      meaning,
      kind: kindOf(meaning, { category, confidence: 0.7 }),
      texture: textureOf(view, shape.mask),
    });
  }
  return found.sort((a, b) => areaOf(b.shape.mask) - areaOf(a.shape.mask));
};
