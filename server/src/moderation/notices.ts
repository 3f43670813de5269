import { and, desc, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import type { ModerationNotice } from '@pleat/core/api/reports';
import { toldActions } from '@pleat/core/moderation/actions';
import { assertMayChange } from '../access/gate.ts';
import type { Db } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { moderationActions as actions, reports } from './tables.ts';

const unacknowledged = and(inArray(actions.action, toldActions), isNull(actions.acknowledgedAt));

export const listNotices = async (db: Db, memberId: string, query: PageQuery): Promise<Page<ModerationNotice>> => {
  const rows = await db
    .select({ ...getTableColumns(actions), targetType: reports.targetType, snapshot: reports.snapshot })
    .from(actions)
    .innerJoin(reports, eq(reports.id, actions.reportId))
    .where(and(eq(reports.subjectId, memberId), unacknowledged, pastCursor(actions.createdAt, actions.id, query)))
    .orderBy(desc(actions.createdAt), desc(actions.id))
    .limit(query.limit + 1);
  return toPage(
    rows.map(({ snapshot, ...row }) => ({ ...row, about: snapshot.text || snapshot.name, at: row.createdAt })),
    query,
  );
};

export const acknowledgeNotice = async (db: Db, memberId: string, id: string): Promise<void> => {
  const [notice] = await db
    .select({ ownerId: reports.subjectId })
    .from(actions)
    .innerJoin(reports, eq(reports.id, actions.reportId))
    .where(and(eq(actions.id, id), unacknowledged));
  if (!notice) return;
  assertMayChange(memberId, notice);
  await db.update(actions).set({ acknowledgedAt: new Date() }).where(eq(actions.id, id));
};
