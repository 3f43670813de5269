import { and, count, desc, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Page } from '@pleat/core/api/pages';
import type { QueueQuery, Report, ReportCounts, ReportDetail } from '@pleat/core/api/reports';
import { users } from '../auth/tables.ts';
import type { Queries } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { notFound } from '../http/errors.ts';
import { messages } from '../messages/tables.ts';
import { outfits } from '../outfits/tables.ts';
import { profiles } from '../profile/tables.ts';
import { moderationActions, reports } from './tables.ts';

const historyLength = 100;

const reporters = alias(profiles, 'reporters');

/** Nobody judges a report about themselves, or learns who made it. */
const openTo = (moderatorId: string): SQL => ne(reports.subjectId, moderatorId);

const findReports = (
  db: Queries,
  moderatorId: string,
  where: SQL | undefined,
  limit: number,
): Promise<(Report & { at: string })[]> =>
  db
    .select({
      ...getTableColumns(reports),
      at: reports.createdAt,
      reporter: { id: reporters.id, displayName: reporters.displayName },
      subject: { id: users.id, displayName: profiles.displayName, suspended: users.suspended },
      hidden: sql<boolean>`coalesce(${outfits.hiddenAt}, ${messages.hiddenAt}) is not null`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.subjectId))
    .innerJoin(profiles, eq(profiles.id, reports.subjectId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(outfits, and(eq(reports.targetType, 'outfit'), eq(outfits.id, reports.targetId)))
    .leftJoin(messages, and(eq(reports.targetType, 'message'), eq(messages.id, reports.targetId)))
    .where(and(openTo(moderatorId), where))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(limit);

export const listReports = async (db: Queries, moderatorId: string, query: QueueQuery): Promise<Page<Report>> => {
  const where = and(eq(reports.status, query.status), pastCursor(reports.createdAt, reports.id, query));
  return toPage(await findReports(db, moderatorId, where, query.limit + 1), query);
};

export const countReports = async (db: Queries, moderatorId: string): Promise<ReportCounts> => {
  const rows = await db
    .select({ status: reports.status, total: count() })
    .from(reports)
    .where(openTo(moderatorId))
    .groupBy(reports.status);
  return { open: 0, actioned: 0, dismissed: 0, ...Object.fromEntries(rows.map((row) => [row.status, row.total])) };
};

export const findReport = async (db: Queries, moderatorId: string, id: string): Promise<Report> => {
  const [report] = await findReports(db, moderatorId, eq(reports.id, id), 1);
  if (!report) throw notFound();
  return report;
};

export const readReport = async (db: Queries, moderatorId: string, id: string): Promise<ReportDetail> => {
  const report = await findReport(db, moderatorId, id);
  const history = await db
    .select({ ...getTableColumns(moderationActions), moderatorName: profiles.displayName })
    .from(moderationActions)
    .innerJoin(reports, eq(reports.id, moderationActions.reportId))
    .leftJoin(profiles, eq(profiles.id, moderationActions.moderatorId))
    .where(eq(reports.subjectId, report.subject.id))
    .orderBy(desc(moderationActions.createdAt))
    .limit(historyLength);
  return { ...report, history };
};
