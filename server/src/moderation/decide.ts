import { and, eq } from 'drizzle-orm';
import type { Decision, ModeratorAction, Report, ReportDetail, ReportStatus } from '@pleat/core/api/reports';
import { actionsFor } from '@pleat/core/moderation/actions';
import { users } from '../auth/tables.ts';
import type { Db, Tx } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { ApiError } from '../http/errors.ts';
import { announceLookChange } from '../messages/membership.ts';
import { hideMessage } from '../messages/moderation.ts';
import { recheckSockets } from '../messages/signals.ts';
import { outfits } from '../outfits/tables.ts';
import { lockOwner } from '../sync/ownerLock.ts';
import { findReport, readReport } from './queue.ts';
import { moderationActions, reports } from './tables.ts';

const setHidden = async (tx: Tx, { targetType, targetId, subject }: Report, at: Date | null): Promise<void> => {
  if (targetType === 'message') return hideMessage(tx, targetId, at);
  const { version } = await lockOwner(tx, subject.id);
  await tx
    .update(outfits)
    .set({ hiddenAt: at?.toISOString() ?? null, version })
    .where(eq(outfits.id, targetId));
  await announceLookChange(tx, targetId);
};

/** Hiding answers everyone who reported the same thing. */
const hide = async (tx: Tx, report: Report): Promise<void> => {
  const sameTarget = and(eq(reports.targetType, report.targetType), eq(reports.targetId, report.targetId));
  await setHidden(tx, report, new Date());
  await tx
    .update(reports)
    .set({ status: 'actioned' })
    .where(and(sameTarget, eq(reports.status, 'open')));
};

const setSuspended = async (tx: Tx, { subject }: Report, suspended: boolean): Promise<void> => {
  await tx.update(users).set({ suspended }).where(eq(users.id, subject.id));
  await recheckSockets(tx, subject.id);
};

type Outcome = { apply?: (tx: Tx, report: Report) => Promise<void>; status?: ReportStatus };

// A warning is nothing but its record, which the member is shown. Undoing a decision leaves the status as it is.
const outcomes: Record<ModeratorAction, Outcome> = {
  hide: { apply: hide, status: 'actioned' },
  restore: { apply: (tx, report) => setHidden(tx, report, null) },
  warn: { status: 'actioned' },
  suspend: { apply: (tx, report) => setSuspended(tx, report, true), status: 'actioned' },
  lift: { apply: (tx, report) => setSuspended(tx, report, false) },
  dismiss: { status: 'dismissed' },
};

/** The effect, the report's status and the record of who decided commit together. */
export const decide = (db: Db, moderatorId: string, reportId: string, decision: Decision): Promise<ReportDetail> =>
  db.transaction(async (tx) => {
    await takeTurn(tx, 'moderation');
    const report = await findReport(tx, moderatorId, reportId);
    if (!actionsFor(report).includes(decision.action))
      throw new ApiError(409, 'not_applicable', 'That does not apply to this report as it now stands.');

    const { apply, status = report.status } = outcomes[decision.action];
    await apply?.(tx, report);
    await tx.update(reports).set({ status }).where(eq(reports.id, reportId));
    await tx.insert(moderationActions).values({ ...decision, reportId, moderatorId });
    return readReport(tx, moderatorId, reportId);
  });
