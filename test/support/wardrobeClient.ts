import { randomUUID } from 'node:crypto';
import { requestFor } from '@pleat/core/sync/write';
import type { TestServer } from './testServer.ts';
import { itemsOf, minute } from './wardrobe.ts';

/** A new member who writes through the API with the smallest bodies it takes, each a minute after the last. */
export const wardrobeClient = async (server: TestServer, hints = {}) => {
  const member = await server.signIn(hints);
  const imageUrl = await member.uploadPhoto();
  let minutes = 0;

  const write = (path, fields) => member.put(path, { updatedAt: minute(minutes++), ...fields });
  const saved = async (path, fields) => {
    const { status, body } = await write(path, fields);
    if (status !== 200) throw new Error(`${path} answered ${status}: ${body.message}`);
    return body;
  };
  const shirt = { name: 'Shirt', category: 'top', imageUrl };
  const day = { date: '2026-01-01', occasion: 'casual', status: 'planned' };

  return {
    ...member,
    shirt,
    day,
    write,
    read: async (path) => (await member.get(path)).body,
    savePiece: ({ id = randomUUID(), ...fields } = {}) => saved(`/pieces/${id}`, { ...shirt, ...fields }),
    saveOutfit: (pieces, { id = randomUUID(), ...fields } = {}) =>
      saved(`/outfits/${id}`, { name: 'Look', items: itemsOf(pieces.map((piece) => piece.id)), ...fields }),
    savePlan: ({ id = randomUUID(), ...fields }) => saved(`/plan/${id}`, { ...day, ...fields }),
    saveProfile: (fields) => saved(`/profile/${member.user.id}`, fields),
    sendWrite: (queued) => {
      const { method, url, body } = requestFor(queued);
      return member.send(method, url, body);
    },
  };
};
