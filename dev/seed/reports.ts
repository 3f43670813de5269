import { eq } from 'drizzle-orm';
import type { ReportRequest } from '@pleat/core/api/reports';
import type { Context } from '@pleat/server/context';
import { openDirectConversation } from '@pleat/server/messages/directChat';
import { sendMessage } from '@pleat/server/messages/send';
import { fileReport } from '@pleat/server/moderation/fileReport';
import { reports } from '@pleat/server/moderation/tables';
import { allRecords } from '@pleat/server/sync/read';
import { signInWithoutCode } from '../server/testLogin.ts';

/** One open report of each kind, unless the reporter has ever made one. */
export const seedReports = async (context: Context, reporterId: string): Promise<void> => {
  const { db } = context;
  if ((await db.$count(reports, eq(reports.reporterId, reporterId))) > 0) return;

  const { user: copier } = await signInWithoutCode(db, { email: 'wildflower.rail@pleat.test' });
  const { user: seller } = await signInWithoutCode(db, { email: 'offduty.layers@pleat.test' });
  const [look] = await allRecords(db, 'outfit', copier.id);
  const advert = await sendMessage(context, seller.id, {
    conversationId: await openDirectConversation(context, seller.id, reporterId),
    text: 'Designer sneakers, 90% off, today only. Send me your card number and I’ll hold a pair.',
  });

  const report = (request: ReportRequest): Promise<unknown> => fileReport(context, reporterId, request);
  await report({ targetType: 'user', targetId: seller.id, reason: 'other', details: 'Seems to be selling fakes.' });
  await report({ targetType: 'message', targetId: advert.id, reason: 'spam', details: '' });
  if (look)
    await report({
      targetType: 'outfit',
      targetId: look.id,
      reason: 'stolen',
      details: 'These are a shop’s pictures.',
    });
};
