import type { Wish } from '@pleat/core/api/stylistChat';
import type { Conditions, Occasion } from '@pleat/core/vocabulary/terms';

export const stylingGoals = ['outfit', 'swap', 'another'] as const;

export const closetTopics = [
  'owned',
  'dirty',
  'clean',
  'most_worn',
  'least_worn',
  'never_worn',
  'last_worn',
  'cost_per_wear',
  'price',
  'colors',
  'newest',
] as const;
export type ClosetTopic = (typeof closetTopics)[number];

export const otherGoals = ['greeting', 'thanks', 'why', 'forecast', 'off_topic'] as const;

export const goals = [...stylingGoals, ...closetTopics, ...otherGoals] as const;
export type Goal = (typeof goals)[number];

export type Intent = (typeof stylingGoals)[number] | 'closet_question' | 'other';

export const isClosetTopic = (goal: Goal): goal is ClosetTopic => closetTopics.some((topic) => topic === goal);

export const intentOf = (goal: Goal): Intent =>
  stylingGoals.find((styling) => styling === goal) ?? (isClosetTopic(goal) ? 'closet_question' : 'other');

export const nudges = ['dressier', 'plainer', 'warmer', 'lighter', 'bolder', 'quieter'] as const;
export type Nudge = (typeof nudges)[number];

/** What one message says. Null and empty mean that it does not say. */
export type Reading = {
  goal: Goal;
  sure: boolean;
  occasion: Occasion | null;
  day: string | null;
  /** A date such as 3/4, which is March in one country and April in another. */
  unclearDay: string | null;
  place: string | null;
  conditions: Conditions[];
  celsius: number | null;
  nudge: Nudge | null;
  include: Wish[];
  exclude: Wish[];
  /** Pieces of the current look that the next one holds too. */
  keep: Wish[];
  /** The piece to replace. */
  swap: Wish | null;
  /** Further pieces to replace, in turn. */
  alsoSwap?: Wish[];
  /** The pieces turned down should go with nothing in their place: "lose the scarf". */
  takesOff: boolean;
};

export const blankReading = (goal: Goal): Reading => ({
  goal,
  sure: true,
  occasion: null,
  day: null,
  unclearDay: null,
  place: null,
  conditions: [],
  celsius: null,
  nudge: null,
  include: [],
  exclude: [],
  keep: [],
  swap: null,
  takesOff: false,
});

export type ReadingContext = { today: string; temperatureUnit: 'C' | 'F'; pieceNames: string[] };
