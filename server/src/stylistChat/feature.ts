import { randomUUID } from 'node:crypto';
import { chatInputSchema, chatOutputSchema } from '@pleat/core/api/stylistChat';
import { defineAiKind } from '../ai/kind.ts';
import type { Feature } from '../feature.ts';
import { completeOnboardingStep } from '../profile/onboarding.ts';
import { threadRoutes } from './routes.ts';
import { assertOwnThread, saveExchange } from './threads.ts';

const chatKind = defineAiKind({
  name: 'chat',
  queue: 'styling',
  input: chatInputSchema,
  output: chatOutputSchema,
  async admit({ db }, { ownerId, input }) {
    if (input.threadId) await assertOwnThread(db, ownerId, input.threadId, 'write');
  },
  async run(context, run) {
    // The grammar and date libraries are slow to load, so the server starts without them.
    const { converse } = await import('./converse.ts');
    return { threadId: run.input.threadId ?? randomUUID(), turnId: randomUUID(), ...(await converse(context, run)) };
  },
  async commit(tx, exchange) {
    await saveExchange(tx, exchange);
    await completeOnboardingStep(tx, exchange.ownerId, 'chat');
  },
});

export const stylistChatFeature: Feature = {
  routes: threadRoutes,
  aiKinds: [chatKind],
  capabilities: () => ({ chat: 'ready' }),
  start: ({ sentenceModel, log, stopping }) => void sentenceModel.prepare(log, stopping),
  stop: ({ sentenceModel }) => sentenceModel.stop(),
};
