import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { AiHistory, AiKindName, AiSession } from '@pleat/core/api/ai';
import type { Context } from '../context.ts';
import type { Db, Queries } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { failOverdue, msToDeadline } from './deadline.ts';
import type { AiKind } from './kind.ts';
import { type AiSessionRow, aiSessions } from './tables.ts';

export type TimedSession = AiSessionRow & { msLeft: number };

const pageSize = 30;

/** The live event that tells of a change to the session. */
export const sessionTopic = (id: string): string => `ai:${id}`;

export const allKinds = ({ features }: Context): AiKind[] => features.flatMap((feature) => feature.aiKinds ?? []);

export const kindOf = (context: Context, session: AiSessionRow): AiKind => {
  const kind = allKinds(context).find(({ name }) => name === session.kind);
  if (!kind) throw notFound();
  return kind;
};

export const showSession = ({ id, kind, status, output, progress, error, createdAt }: AiSessionRow): AiSession => ({
  id,
  kind,
  status,
  output: output ?? undefined,
  progress: progress ?? undefined,
  error: error ?? undefined,
  createdAt: createdAt.toISOString(),
});

/** The session as it stands, its deadline applied. */
export const findSession = async (db: Queries, id: string): Promise<TimedSession | undefined> => {
  const [session] = await db
    .select({ ...getTableColumns(aiSessions), msLeft: msToDeadline })
    .from(aiSessions)
    .where(eq(aiSessions.id, id));
  if (session?.status !== 'pending' || session.msLeft > 0) return session;
  await failOverdue(db, session.ownerId);
  return findSession(db, id);
};

/** Newest first. The cursor is the id of the last session seen. */
export const listSessions = async (
  db: Db,
  ownerId: string,
  { kind, cursor }: { kind?: AiKindName; cursor?: string },
): Promise<AiHistory> => {
  await failOverdue(db, ownerId);
  const { id, createdAt } = aiSessions;
  const own = eq(aiSessions.ownerId, ownerId);
  const older = cursor
    ? sql`(${createdAt}, ${id}) < ${db
        .select({ createdAt, id })
        .from(aiSessions)
        .where(and(own, eq(id, cursor)))}`
    : undefined;
  const rows = await db
    .select()
    .from(aiSessions)
    .where(and(own, kind && eq(aiSessions.kind, kind), older))
    .orderBy(desc(createdAt), desc(id))
    .limit(pageSize + 1);
  const items = rows.slice(0, pageSize).map((row) => ({ ...showSession(row), input: row.input }));
  return { items, nextCursor: rows.length > pageSize ? (items.at(-1)?.id ?? null) : null };
};
