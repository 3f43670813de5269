export type Stamped = { at: string; value: unknown };

/** The later edit wins. Two from the same millisecond are told apart by value, so arrival order never decides. */
export const beats = (edit: Stamped, held: Stamped): boolean =>
  edit.at === held.at ? JSON.stringify(edit.value) > JSON.stringify(held.value) : edit.at > held.at;

/** The stamp for an edit made at `now`, moved past every stamp that the edit is known to follow. */
export const stampAfter = (now: Date, ...earlier: (string | null | undefined)[]): string =>
  new Date(Math.max(now.getTime(), ...earlier.map((stamp) => (stamp ? Date.parse(stamp) + 1 : 0)))).toISOString();

/** A stamp from the future counts as now, or a phone with a wrong clock would win every edit until then. */
export const clampStamp = (stamp: string, now: Date, held: string | undefined): string => {
  const latest = stampAfter(now, held);
  return stamp > latest ? latest : stamp;
};
