import { z } from 'zod';
import { limits } from '../limits.ts';
import { id, mediaUrl, text } from '../records/fields.ts';
import { errorSchema } from './errors.ts';
import { messageSchema } from './messages.ts';

/** Room for the longest message with every character escaped. */
export const frameBytes = 32 * 1024;

export const heartbeatMs = 25_000;

/** The session has ended, or its member is suspended. */
export const accessEndedCode = 4401;

const sendSchema = z
  .object({
    type: z.literal('message.send'),
    conversationId: id,
    /** With it, sending again is harmless. */
    clientId: id.optional(),
    text: text(limits.messageLength).default(''),
    imageUrl: mediaUrl.nullish(),
    outfitId: id.nullish(),
  })
  .refine((sent) => sent.text !== '' || !!sent.imageUrl || !!sent.outfitId, {
    path: ['text'],
    error: 'A message needs text, a photo or an outfit',
  });
export type SendEvent = z.infer<typeof sendSchema>;

export const clientEventSchema = z.discriminatedUnion('type', [
  sendSchema,
  z.object({ type: z.literal('read'), conversationId: id, seq: z.int32().min(0).optional() }),
  z.object({ type: z.literal('typing'), conversationId: id }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  messageSchema.extend({ type: z.literal('message.new') }),
  z.object({ type: z.literal('read'), conversationId: id, userId: id, seq: z.int() }),
  z.object({ type: z.literal('typing'), conversationId: id, userId: id }),
  z.object({ type: z.literal('conversation.changed'), conversationId: id }),
  errorSchema.extend({ type: z.literal('error'), status: z.int(), clientId: id.optional() }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
