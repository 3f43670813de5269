import sharp from 'sharp';
import { plainPhoto } from './apiClient.ts';
import type { TestServer } from './testServer.ts';
import { wardrobeClient } from './wardrobeClient.ts';

/** A block of one colour, clear all round. */
export const plainCutout = async (color: string): Promise<Buffer> =>
  sharp(await plainPhoto(color))
    .ensureAlpha()
    .extend({ top: 10, bottom: 10, left: 10, right: 10, background: '#00000000' })
    .png()
    .toBuffer();

/** A new member with a try-on photo, and a red top that has a cutout. */
export const tryOnClient = async (server: TestServer) => {
  const member = await wardrobeClient(server);
  const newPhoto = async () => member.uploadPhoto(await plainPhoto('#808080', 150, 200), 'tryon');
  const photoUrl = await newPhoto();
  await member.saveProfile({ tryOnPhotoUrl: photoUrl });
  const top = await member.savePiece({ cutoutUrl: await member.uploadPhoto(await plainCutout('#ff0000')) });
  return {
    ...member,
    photoUrl,
    newPhoto,
    top,
    tryOn: (input: object = { pieceIds: [top.id] }) => member.ai('tryon', input),
    history: async (query = '') => (await member.read(`/try-ons${query}`)).items,
  };
};
