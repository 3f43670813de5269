import { pieceDefaults } from '@pleat/core/records/piece';
import { describeName } from '@pleat/core/vocabulary/wording';
import { isEqual, pick } from 'es-toolkit';
import type { Proposal } from '../services/lens/proposal.ts';
import { type PieceDraft, type PieceForm, usePieceForm } from './usePieceForm.ts';
import { useProfile } from './useRecords.ts';

const groups = [['category', 'subcategory'], ['colors'], ['pattern'], ['material']] as const;
type Implied = Pick<PieceDraft, (typeof groups)[number][number]>;

const impliedBy = (name: string): Implied => {
  const { category = null, subcategory = null, colors, pattern = null, material = null } = describeName(name);
  return { category, subcategory, colors, pattern, material };
};

/** The form of a new piece. Typing "Navy linen shirt" fills the fields that neither the lens nor the member has set. */
export const useProposalForm = ({ fields }: Proposal): PieceForm => {
  const initial = { ...pieceDefaults, ...fields, currency: useProfile().currency };
  const form = usePieceForm(initial);

  const fieldsFollowingName = (): (keyof Implied)[] => {
    const [blank, implied] = [impliedBy(''), impliedBy(form.draft.name)];
    return groups
      .filter((group) => {
        const same = (a: Implied, b: Implied): boolean => group.every((field) => isEqual(a[field], b[field]));
        return same(initial, blank) && (same(form.draft, blank) || same(form.draft, implied));
      })
      .flat();
  };

  return {
    ...form,
    change: (changes) =>
      form.change(
        changes.name === undefined ? changes : { ...pick(impliedBy(changes.name), fieldsFollowingName()), ...changes },
      ),
  };
};
