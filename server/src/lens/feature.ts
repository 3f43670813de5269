import { lensInputSchema, lensOutputSchema } from '@pleat/core/api/lens';
import { defineAiKind } from '../ai/kind.ts';
import type { Feature } from '../feature.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { assertOwnMedia } from '../media/ownership.ts';
import { readBatch } from './batch.ts';
import { dropProposal, forgetAcceptedProposals, imagesAwaitingReview } from './proposals.ts';
import { assertLensReady } from './readPhoto.ts';

const lens = defineAiKind({
  name: 'lens',
  queue: 'vision',
  input: lensInputSchema,
  output: lensOutputSchema,
  admit: async (context, { ownerId, input }) => {
    const fields = input.imageUrls.map((url, index) => [`imageUrls.${index}`, url] as const);
    await assertOwnMedia(context.db, ownerId, Object.fromEntries(fields));
    assertLensReady(context);
  },
  run: readBatch,
});

export const lensFeature: Feature = {
  aiKinds: [lens],
  routes: (app, { db }) => {
    app.delete('/lens/proposals/:id', { schema: { params: idParams, response: noContent } }, async (request, reply) => {
      await dropProposal(db, request.member.id, request.params.id);
      return reply.code(204).send();
    });
  },
  capabilities: ({ vision }) => ({ lens: vision.status().state }),
  progress: ({ vision }) => ({ lens: vision.status().progress }),
  mediaInUse: [imagesAwaitingReview],
  jobs: { forgetAcceptedProposals },
  cron: { forgetAcceptedProposals: '40 2 * * *' },
  start: ({ vision, log, stopping }) => void vision.prepare(log, stopping),
  stop: ({ vision }) => vision.stop(),
};
