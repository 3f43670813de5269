import { and, eq, inArray, or } from 'drizzle-orm';
import { aiSessions } from '../../ai/tables.ts';
import { hashSecret } from '../../auth/secrets.ts';
import { identities, loginCodes, sessions, users } from '../../auth/tables.ts';
import type { Db, Tx } from '../../db/database.ts';
import { addJob } from '../../jobs/addJob.ts';
import { announceChange } from '../../messages/membership.ts';
import { recheckSockets } from '../../messages/signals.ts';
import { conversationMembers, conversations, messages } from '../../messages/tables.ts';
import { reports } from '../../moderation/tables.ts';
import { profiles } from '../../profile/tables.ts';
import { forgetWardrobe } from '../../stylist/wardrobe.ts';
import { lockOwner } from '../../sync/ownerLock.ts';
import { tripMembers } from '../../trips/tables.ts';
import { discardImport } from '../import/imports.ts';
import { closedAccounts, endedSessions, imports } from '../tables.ts';
import { forgetTraces } from './traces.ts';

/** Ends every session and frees the member's addresses. Gives what else they are known by. */
const endAccess = async (tx: Tx, userId: string): Promise<string[]> => {
  const ways = await tx.delete(identities).where(eq(identities.userId, userId)).returning();
  const addresses = ways.map(({ subject }) => subject);
  await tx.delete(loginCodes).where(inArray(loginCodes.address, addresses));

  const ended = await tx.delete(sessions).where(eq(sessions.userId, userId)).returning();
  if (ended.length > 0) await tx.insert(endedSessions).values(ended.map(({ tokenHash }) => ({ tokenHash })));
  await recheckSockets(tx, userId);
  return [...addresses.map(hashSecret), ...ended.map(({ id }) => id)];
};

/** Direct chats and those of the member's own trips go whole. From others' trips, what the member wrote goes. */
const leaveConversations = async (tx: Tx, userId: string): Promise<void> => {
  const touched = await tx
    .select({ id: conversationMembers.conversationId })
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, userId))
    .union(tx.select({ id: messages.conversationId }).from(messages).where(eq(messages.senderId, userId)));
  for (const { id } of touched) await announceChange(tx, id);
  await tx.delete(conversations).where(or(eq(conversations.firstId, userId), eq(conversations.secondId, userId)));
  await tx.delete(conversationMembers).where(eq(conversationMembers.userId, userId));
  await tx.delete(messages).where(eq(messages.senderId, userId));
  await tx.delete(tripMembers).where(eq(tripMembers.userId, userId));
};

/** Once this commits, nobody can reach the account or see anything of it. A job erases the rest. */
export const closeAccount = (db: Db, userId: string): Promise<void> =>
  db.transaction(async (tx) => {
    await discardImport(tx, eq(imports.ownerId, userId));
    // Whatever shows a member's looks, trips or images asks whether they are suspended, and needs their profile.
    const { rowCount } = await tx.update(users).set({ suspended: true }).where(eq(users.id, userId));
    if (rowCount === 0) return;
    await lockOwner(tx, userId);
    await tx.delete(profiles).where(eq(profiles.id, userId));
    await tx.delete(reports).where(eq(reports.subjectId, userId));
    await leaveConversations(tx, userId);

    const waiting = await tx
      .delete(aiSessions)
      .where(and(eq(aiSessions.ownerId, userId), eq(aiSessions.status, 'pending')))
      .returning({ id: aiSessions.id });
    await forgetTraces(tx, [userId, ...(await endAccess(tx, userId)), ...waiting.map(({ id }) => id)]);
    forgetWardrobe(userId);

    await tx.insert(closedAccounts).values({ userId }).onConflictDoNothing();
    await addJob(tx, 'eraseClosedAccounts', {});
  });
