import { z } from 'zod';
import type { ChatInput, ChatOutput } from '@pleat/core/api/stylistChat';
import { text } from '@pleat/core/records/fields';
import type { Garment } from '@pleat/core/stylist/garment';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { AiRun } from '../../ai/kind.ts';
import { findSession } from '../../ai/sessions.ts';
import type { Context } from '../../context.ts';
import { meantBy } from '../matching.ts';
import { findMentions } from '../reader/mentions.ts';
import { parseMessage } from '../reader/message.ts';
import type { Proposal } from '../replies/proposal.ts';
import { failureOf } from './client.ts';

const answer = z.object({ reply: text(600).min(10) });

const instructions = `You are a wardrobe app's stylist. A look has been chosen from the member's own closet.
Answer with a JSON object whose one field, "reply", presents it in two or three friendly sentences of plain text.
Use only the pieces and reasons given, and name no other clothes. Speak of clothes, never of bodies.`;

/** Time kept back to save the reply before the session's deadline. */
const reserveMs = 2000;

const speaksOnlyOf = (worn: Garment[], reply: string): boolean =>
  findMentions(
    parseMessage(
      reply,
      worn.map(({ piece }) => piece.name),
    ),
  ).every(({ value }) => meantBy(worn, value).length > 0);

/** The language model's words for a look. Null keeps the built-in words: a slow wording must not cost the look. */
export const wordWithModel = async (
  { chatModel, db, log }: Context,
  stylist: Stylist,
  { look, opening }: Proposal,
  { sessionId, signal, input: { text: message } }: AiRun<ChatInput, ChatOutput>,
): Promise<string | null> => {
  if (!chatModel) return null;
  const patienceMs = ((await findSession(db, sessionId))?.msLeft ?? 0) - reserveMs;
  if (patienceMs <= 0) return null;

  const worn = stylist.garments(look.pieceIds);
  const input = { message, summary: opening, pieces: worn.map(({ piece }) => piece.name), reasons: look.reasons };
  const impatience = new AbortController();
  const timer = setTimeout(() => impatience.abort(), patienceMs);
  try {
    const { reply } = await chatModel(
      { name: 'reply', instructions, input, answer },
      AbortSignal.any([signal, impatience.signal]),
    );
    return speaksOnlyOf(worn, reply) ? reply : null;
  } catch (error) {
    signal.throwIfAborted();
    log.warn(failureOf(error), 'The chat model gave no usable wording, so the built-in one was sent');
    return null;
  } finally {
    clearTimeout(timer);
  }
};
