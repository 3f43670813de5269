import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { limits } from '@pleat/core/limits';
import { users } from '@pleat/server/auth/tables';
import { products } from '@pleat/server/catalog/tables';
import { seed } from '../../../dev/seed/seed.ts';
import { furnishLinks } from '../../support/linkedRecords.ts';
import type { TestServer } from '../../support/testServer.ts';

const words = ' from the little shop by the harbour in Saint-Jean-de-Luz';

/** A member's name is padded with one unbroken word, which is the hardest to fit. */
const names = [
  ['pieces', 'name', limits.nameLength, words],
  ['pieces', 'brand', limits.nameLength, words],
  ['outfits', 'name', limits.nameLength, words],
  ['trips', 'name', limits.nameLength, words],
  ['trips', 'destination', 70, words],
  ['trip_events', 'title', limits.nameLength, words],
  ['packing_items', 'label', limits.nameLength, words],
  ['profiles', 'home_city', 70, words],
  ['profiles', 'display_name', 30, 'Wolfeschlegelsteinhausen'],
  ['products', 'title', 100, words],
  ['products', 'store_name', 40, words],
];

/** Pads every name on the server to its full length. */
export const lengthenNames = async ({ db }: TestServer) => {
  for (const [table, column, length, padding] of names) {
    await db.execute(sql.raw(`update ${table} set ${column} = trim(rpad(${column}, ${length}, '${padding}'))`));
  }
};

/** The womenswear sample as a moderator, among the other samples, with something in every list. */
export const furnishAccount = async (server: TestServer) => {
  await seed(server.context);
  const member = await server.signIn({ email: 'womenswear@pleat.test' });
  await server.db.update(users).set({ role: 'moderator' }).where(eq(users.id, member.user.id));
  const listAt = async (path: string) => (await member.get(path)).body.items;

  const [[look], [chat], [report]] = await Promise.all(['/explore', '/conversations', '/reports'].map(listAt));
  const idOf = async (path: string, name: string) => (await listAt(path)).find((item) => item.name === name).id;
  const pieceIds = [await idOf('/pieces', 'Breton top'), await idOf('/pieces', 'Pleated midi skirt')];
  const ids = await furnishLinks(server, member);

  await member.put(`/saved-looks/${look.id}`, {});
  await member.put(`/blocks/${(await server.signIn()).user.id}`, {});
  await member.put(`/feedback/${randomUUID()}`, { kind: 'banned', pieceIds, updatedAt: new Date() });
  for (const { id } of await server.db.select().from(products).limit(3)) await member.put(`/shop/favorites/${id}`, {});

  return {
    member,
    ids: {
      ...ids,
      pieces: pieceIds[0],
      outfits: await idOf('/outfits', 'Walk in the rain'),
      explore: look.id,
      members: look.author.id,
      messages: chat.id,
      reports: report.id,
    },
  };
};
