import { z } from 'zod';
import { id, stamp } from '../records/fields.ts';
import { publicMemberSchema } from './members.ts';
import { pageOf } from './pages.ts';

export const conversationKinds = ['direct', 'trip'] as const;
export type ConversationKind = (typeof conversationKinds)[number];

/** Unread messages are counted up to here. */
export const mostUnread = 99;

export const messageSchema = z.object({
  id,
  conversationId: id,
  /** Its place in the conversation, from 1. */
  seq: z.int(),
  clientId: id,
  sender: publicMemberSchema,
  text: z.string(),
  imageUrl: z.string().nullable(),
  outfitId: id.nullable(),
  /** Null beside an `outfitId` when the look is no longer available. */
  look: z.object({ name: z.string(), coverUrl: z.string(), public: z.boolean() }).nullable(),
  /** A moderator removed it, and it has no content. */
  hidden: z.boolean(),
  createdAt: stamp,
});
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = pageOf(messageSchema);

export const historyQuery = z.object({
  /** Pages run back from the newest message, or forward from the oldest. Each lists its messages oldest first. */
  direction: z.enum(['back', 'forward']).default('back'),
  /** The `seq` to go on from, which is itself left out. */
  cursor: z.coerce.number().pipe(z.int32().min(0)).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(40),
});
export type HistoryQuery = z.infer<typeof historyQuery>;

export const conversationSchema = z.object({
  id,
  kind: z.enum(conversationKinds),
  tripId: id.nullable(),
  title: z.string(),
  /** Everyone in it but the viewer, and how far each has read. */
  others: z.array(publicMemberSchema.extend({ readSeq: z.int() })),
  lastMessage: messageSchema.nullable(),
  unread: z.int(),
  /** A block or a suspension keeps the two from writing to each other. */
  closed: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationPageSchema = pageOf(conversationSchema);

export const directRequestSchema = z.object({ memberId: id });

export const unreadSchema = z.object({ unread: z.int() });
