import type { Look } from '@pleat/core/api/stylist';
import type { Understood } from '@pleat/core/api/stylistChat';
import type { Stylist } from '@pleat/core/stylist/stylist';

/** A look, and what it was made for. */
type Offer = { look: Look; understood: Understood };

/** Where a thread stands when a message arrives. */
export type Conversation = {
  ownerId: string;
  stylist: Stylist;
  today: string;
  /** The look under discussion. */
  current: Offer | null;
  /** The thread's looks so far, latest first. */
  offers: Offer[];
};
