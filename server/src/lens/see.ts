import { floor } from 'es-toolkit/compat';
import { findLaidOut } from './finding/laidOut.ts';
import { findPerson, showsPerson } from './finding/person.ts';
import { type Found, viewOf } from './finding/view.ts';
import { findWorn } from './finding/worn.ts';
import { describe } from './naming/describe.ts';
import { paletteOf } from './naming/palette.ts';
import type { Networks } from './networks/networks.ts';
import { cropOf, cutoutOf, decodePhoto, type Photo } from './pixels/pictures.ts';
import { type Box, wholeBox } from './pixels/raster.ts';
import { boundsOf } from './pixels/shape.ts';
import type { SeenItem, Sighting, VisionRequest } from './sighting.ts';
import { signatureOf } from './signature.ts';

const itemOf = async (photo: Photo, found: Found, fromPerson: boolean, pictures: boolean): Promise<SeenItem> => {
  const { shape, kind, meaning } = found;
  const palette = paletteOf(photo, shape);
  return {
    ...describe(kind, meaning, palette),
    box: boundsOf(shape).map((fraction) => floor(fraction, 4)) as Box,
    fromPerson,
    shape,
    signature: signatureOf(found, palette),
    pictures: pictures
      ? { crop: await cropOf(photo, shape), cutout: await cutoutOf(photo, shape, fromPerson) }
      : undefined,
  };
};

/** Everything that the lens reads from one photo. */
export const see = async (networks: Networks, { photo: file, pictures, only }: VisionRequest): Promise<Sighting> => {
  const photo = await decodePhoto(file);
  const glance = await networks.siglip(photo);
  const view = await viewOf(networks, photo, wholeBox);

  const person = (await showsPerson(networks, view, glance)) ? await findPerson(networks, view) : undefined;
  const found = person ? await findWorn(networks, photo, person) : await findLaidOut(networks, photo, view, glance);
  const wanted = only ? [...found.filter(({ kind }) => kind.category === only), ...found].slice(0, 1) : found;

  return {
    items: await Promise.all(wanted.map((item) => itemOf(photo, item, Boolean(person), pictures))),
    person: person?.shape ?? null,
  };
};
