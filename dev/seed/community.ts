import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { arrange } from '@pleat/core/canvas/layouts';
import { stampAfter } from '@pleat/core/sync/stamps';
import { follows, publications } from '@pleat/server/community/tables';
import type { Context } from '@pleat/server/context';
import { recordsWhere } from '@pleat/server/sync/read';
import { saveEdit, writeAs } from '@pleat/server/sync/write';
import { signInWithoutCode } from '../server/testLogin.ts';
import { addSamplePieces } from './fillAccount.ts';
import { type SampleAuthor, sampleAuthors } from './sampleAuthors.ts';

const hoursApart = 7;

/** Publishes an author's looks and gives them their followers. An author who has any outfit is left alone. */
export const seedAuthor = async (context: Context, author: SampleAuthor, followerIds: string[]): Promise<void> => {
  const { handle, wearPreference, looks } = author;
  const { user } = await signInWithoutCode(context.db, { email: `${handle}@pleat.test`, displayName: handle });
  if ((await recordsWhere(context.db, 'outfit', user.id, undefined)).length > 0) return;

  const worn = looks.flatMap(([, , , pieceNames]) => pieceNames.split(', '));
  const closet = await addSamplePieces(
    context,
    user.id,
    author.closet.filter(({ name }) => worn.includes(name)),
  );

  await writeAs(context, user.id, async (writing) => {
    for (const [round, [name, occasion, styleTags, pieceNames]] of looks.entries()) {
      const items = arrange(closet.filter((piece) => pieceNames.split(', ').includes(piece.name)));
      const fields = { name, occasion, styleTags, wearPreference, items, visibility: 'public' as const };
      const { id } = await saveEdit(writing, 'outfit', { id: randomUUID(), updatedAt: stampAfter(new Date()), fields });

      // The authors take turns in the feed, over the last few days.
      const place = round * sampleAuthors.length + sampleAuthors.indexOf(author);
      const publishedAt = dayjs()
        .subtract(place * hoursApart, 'hour')
        .toISOString();
      await writing.tx.update(publications).set({ publishedAt }).where(eq(publications.outfitId, id));
    }
    for (const followerId of followerIds) {
      await writing.tx.insert(follows).values({ followerId, followeeId: user.id }).onConflictDoNothing();
    }
  });
};
