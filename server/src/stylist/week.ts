import { weekInputSchema, weekOutputSchema } from '@pleat/core/api/stylist';
import { planWeek } from '@pleat/core/stylist/week';
import { defineAiKind } from '../ai/kind.ts';
import { assertCanDress, loadStylist } from './wardrobe.ts';
import { withWhereabouts } from './whereabouts.ts';

export const weekKind = defineAiKind({
  name: 'week',
  queue: 'styling',
  input: weekInputSchema,
  output: weekOutputSchema,
  admit: async ({ db }, { ownerId }) => assertCanDress(await loadStylist(db, ownerId)),
  async run(context, { ownerId, input }) {
    const stylist = await loadStylist(context.db, ownerId);
    const days = await Promise.all(
      input.days.map((day) => withWhereabouts(context, ownerId, stylist, { ...day, wholeCloset: true })),
    );
    return planWeek(stylist, { ...input, days });
  },
});
