import type { TestServer } from './testServer.ts';
import { wardrobeClient } from './wardrobeClient.ts';

/** A new member with one piece, who can publish looks of it. */
export const author = async (server: TestServer, hints = {}) => {
  const member = await wardrobeClient(server, hints);
  const piece = await member.savePiece();
  return {
    ...member,
    piece,
    /** Gives the look as others see it. */
    publish: async (fields = {}, pieces = [piece]) => {
      const { id } = await member.saveOutfit(pieces, { visibility: 'public', ...fields });
      return member.read(`/explore/${id}`);
    },
    idsAt: async (path: string) => (await member.read(path)).items.map((item) => item.id),
  };
};
