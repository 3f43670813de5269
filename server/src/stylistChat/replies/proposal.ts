import type { Look } from '@pleat/core/api/stylist';
import type { ChatReply, Understood } from '@pleat/core/api/stylistChat';
import { bullets, paragraphs, plain } from './markdown.ts';

/** A look that is yet to be put into words. `opening` and `remarks` are plain text. */
export type Proposal = { look: Look; understood: Understood; opening: string; remarks: string[] };

/** A language model's words take the place of the opening and the reasons, but never of a warning. */
export const wordProposal = (
  { look, understood, opening, remarks }: Proposal,
  modelWords: string | null,
): ChatReply => ({
  text: paragraphs(
    modelWords ? plain(modelWords) : paragraphs(`**${plain(opening)}**`, bullets(look.reasons.slice(0, 2).map(plain))),
    plain([...remarks, ...look.notes].join(' ')),
  ),
  look,
  understood,
  suggestions: understood.occasion ? ['Make it dressier', 'More casual'] : ['For work', 'For a date', 'For a party'],
});
