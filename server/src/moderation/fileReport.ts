import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Receipt, ReportRequest } from '@pleat/core/api/reports';
import type { Context } from '../context.ts';
import { takeTurn } from '../db/locks.ts';
import { invalid } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { copyForModerators } from './images.ts';
import { reports } from './tables.ts';
import { targetSeenBy } from './targets.ts';

const filings: RateLimit = { name: 'report', points: 30, seconds: 3600, message: 'You can send 30 reports an hour.' };

/** The same complaint about the same content is one report for as long as it is open. */
export const fileReport = async (context: Context, reporterId: string, request: ReportRequest): Promise<Receipt> => {
  const { subjectId, ...seen } = await targetSeenBy(context.db, reporterId, request);
  if (subjectId === reporterId) throw invalid('targetId', 'You cannot report yourself.');
  await spend(context, filings, reporterId);
  const copies = await Promise.all(seen.imageUrls.map((url) => copyForModerators(context, url)));
  const snapshot = { ...seen, imageUrls: compact(copies) };

  return context.db.transaction(async (tx) => {
    await takeTurn(tx, 'report', reporterId);
    const [earlier] = await tx
      .select({ id: reports.id })
      .from(reports)
      .where(
        and(
          eq(reports.reporterId, reporterId),
          eq(reports.targetId, request.targetId),
          eq(reports.reason, request.reason),
          eq(reports.details, request.details),
          eq(reports.snapshot, snapshot),
          eq(reports.status, 'open'),
        ),
      );
    const id = earlier?.id ?? randomUUID();
    if (!earlier) await tx.insert(reports).values({ ...request, id, reporterId, subjectId, snapshot });
    return { id, status: 'open' };
  });
};
