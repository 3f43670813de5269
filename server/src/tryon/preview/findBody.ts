import { findPerson, showsPerson } from '../../lens/finding/person.ts';
import { viewOf } from '../../lens/finding/view.ts';
import type { Networks } from '../../lens/networks/networks.ts';
import { decodePhoto } from '../../lens/pixels/pictures.ts';
import { wholeBox } from '../../lens/pixels/raster.ts';
import { boundsOf } from '../../lens/pixels/shape.ts';
import { type Body, bodyVersion } from './body.ts';
import type { Refusal } from './preview.ts';

export const findBody = async (networks: Networks, file: Buffer): Promise<Body | Refusal> => {
  const photo = await decodePhoto(file);
  const view = await viewOf(networks, photo, wholeBox);
  const person =
    (await showsPerson(networks, view, await networks.siglip(photo))) && (await findPerson(networks, view));
  return person ? { version: bodyVersion, frame: boundsOf(person.shape) } : { refusal: 'no_person' };
};
