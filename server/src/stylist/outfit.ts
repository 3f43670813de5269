import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { outfitInputSchema, outfitOutputSchema, type OutfitInput } from '@pleat/core/api/stylist';
import { suggestLooks } from '@pleat/core/stylist/looks';
import { say } from '@pleat/core/stylist/say';
import { defineAiKind } from '../ai/kind.ts';
import { aiSessions } from '../ai/tables.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { assertCanDress, loadStylist } from './wardrobe.ts';
import { withWhereabouts } from './whereabouts.ts';

/** The answers to this very request in the past hour: asking again means wanting something else. */
const earlierLooks = async (db: Db, ownerId: string, input: OutfitInput): Promise<string[][]> => {
  const sessions = await db
    .select({ output: aiSessions.output })
    .from(aiSessions)
    .where(
      and(
        eq(aiSessions.ownerId, ownerId),
        gt(aiSessions.createdAt, sql`now() - interval '1 hour'`),
        eq(aiSessions.kind, 'outfit'),
        eq(aiSessions.status, 'done'),
        sql`${aiSessions.input}::jsonb = ${JSON.stringify(input)}::jsonb`,
      ),
    )
    .orderBy(desc(aiSessions.createdAt));
  return sessions.flatMap(({ output }) => outfitOutputSchema.parse(output).looks.map((look) => look.pieceIds));
};

export const outfitKind = defineAiKind({
  name: 'outfit',
  queue: 'styling',
  input: outfitInputSchema,
  output: outfitOutputSchema,
  admit: async ({ db }, { ownerId }) => assertCanDress(await loadStylist(db, ownerId)),
  async run(context, { ownerId, input }) {
    const stylist = await loadStylist(context.db, ownerId);
    assertCanDress(stylist);
    const [brief, shown] = await Promise.all([
      withWhereabouts(context, ownerId, stylist, input),
      input.shown ?? earlierLooks(context.db, ownerId, input),
    ]);
    const looks = suggestLooks(stylist, { ...brief, shown });
    if (looks.length === 0) throw new ApiError(422, 'no_look', say('missing.ruledOut'));
    return { looks, weather: brief.weather };
  },
});
