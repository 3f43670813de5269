import { weekInputSchema, weekOutputSchema } from '@pleat/core/api/stylist';
import { weekSteps } from '@pleat/core/stylist/week';
import { inTurns } from '../ai/inTurns.ts';
import { defineAiKind } from '../ai/kind.ts';
import { assertCanDress, loadStylist } from './wardrobe.ts';
import { withWhereabouts } from './whereabouts.ts';

export const weekKind = defineAiKind({
  name: 'week',
  queue: 'styling',
  input: weekInputSchema,
  output: weekOutputSchema,
  admit: async ({ db }, { ownerId }) => assertCanDress(await loadStylist(db, ownerId)),
  async run(context, { ownerId, input, signal }) {
    const stylist = await loadStylist(context.db, ownerId);
    const days = await Promise.all(
      input.days.map((day) => withWhereabouts(context, ownerId, stylist, { ...day, wholeCloset: true })),
    );
    return inTurns(weekSteps(stylist, { ...input, days }), signal);
  },
});
