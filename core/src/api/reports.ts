import { z } from 'zod';
import { id, stamp, text } from '../records/fields.ts';
import { pageOf, pageQuery } from './pages.ts';

export const targetTypes = ['outfit', 'message', 'user'] as const;
export type TargetType = (typeof targetTypes)[number];

export const reportStatuses = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof reportStatuses)[number];

/** The reasons that the app offers. The API takes any words. */
export const reportReasons = ['spam', 'nudity', 'harassment', 'hate', 'stolen', 'other'] as const;

export const moderatorActions = ['hide', 'restore', 'warn', 'suspend', 'lift', 'dismiss'] as const;
export type ModeratorAction = (typeof moderatorActions)[number];

export const noteLength = 500;
const note = text(noteLength);

const targetSchema = z.object({ targetType: z.enum(targetTypes), targetId: id });
export type ReportTarget = z.infer<typeof targetSchema>;

export const complaintSchema = z.object({ reason: note.min(1), details: note.default('') });

export const reportRequestSchema = targetSchema.extend(complaintSchema.shape);
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** All that a reporter learns of their report. */
export const receiptSchema = z.object({ id, status: z.enum(reportStatuses) });
export type Receipt = z.infer<typeof receiptSchema>;

/** What the reporter saw: a look's or a member's name, a message's text, and copies of the pictures. */
const snapshotSchema = z.object({ name: z.string(), text: z.string(), imageUrls: z.array(z.string()) });
export type Snapshot = z.infer<typeof snapshotSchema>;

export const reportSchema = targetSchema.extend({
  ...receiptSchema.shape,
  reason: z.string(),
  details: z.string(),
  snapshot: snapshotSchema,
  /** Null once the reporter's account is deleted. */
  reporter: z.object({ id, displayName: z.string() }).nullable(),
  /** The member who answers for what was reported. */
  subject: z.object({ id, displayName: z.string(), suspended: z.boolean() }),
  hidden: z.boolean(),
  createdAt: stamp,
});
export type Report = z.infer<typeof reportSchema>;

export const queueQuery = pageQuery.extend({ status: z.enum(reportStatuses).default('open') });
export type QueueQuery = z.infer<typeof queueQuery>;

export const reportPageSchema = pageOf(reportSchema);

export const reportCountsSchema = z.record(z.enum(reportStatuses), z.int());
export type ReportCounts = z.infer<typeof reportCountsSchema>;

export const decisionSchema = z
  .object({ action: z.enum(moderatorActions), note: note.default('') })
  .refine((sent) => sent.action !== 'warn' || sent.note !== '', {
    path: ['note'],
    error: 'Say what the warning is for',
  });
export type Decision = z.infer<typeof decisionSchema>;

const recordedActionSchema = z.object({
  id,
  reportId: id,
  action: z.enum(moderatorActions),
  note: z.string(),
  moderatorName: z.string().nullable(),
  createdAt: stamp,
});
export type RecordedAction = z.infer<typeof recordedActionSchema>;

/** `history` holds the newest decisions on any report about the same member. */
export const reportDetailSchema = reportSchema.extend({ history: z.array(recordedActionSchema) });
export type ReportDetail = z.infer<typeof reportDetailSchema>;

/** What a member is told of a decision. It names neither the reporter nor the moderator. */
const noticeSchema = z.object({
  id,
  action: z.enum(moderatorActions),
  targetType: z.enum(targetTypes),
  /** The name or the text of what was reported. */
  about: z.string(),
  note: z.string(),
  createdAt: stamp,
});
export type ModerationNotice = z.infer<typeof noticeSchema>;

export const noticePageSchema = pageOf(noticeSchema);
