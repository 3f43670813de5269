import { createStylist, type Stylist } from '@pleat/core/stylist/stylist';
import { useDerived } from './useDerived.ts';
import { useProfile, useRecords } from './useRecords.ts';

/** The same stylist that the server runs, over the records on this phone. */
export const useStylist = (): Stylist => {
  const pieces = useRecords('piece');
  const outfits = useRecords('outfit');
  const plan = useRecords('plan');
  const feedback = useRecords('feedback');
  const profile = useProfile();
  return useDerived(createStylist, { pieces, outfits, plan, feedback, profile });
};
