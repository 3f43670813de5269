import type { Look } from '@pleat/core/api/stylist';
import type { Understood } from '@pleat/core/api/stylistChat';
import type { Stylist } from '@pleat/core/stylist/stylist';

/** Where a thread stands when a message arrives. */
export type Conversation = {
  stylist: Stylist;
  today: string;
  /** The look under discussion, and what it was made for. */
  current: { look: Look; understood: Understood } | null;
  /** The thread's looks so far. */
  shown: string[][];
};
