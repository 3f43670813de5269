/**
 * A string by which edits of one field compare: the later wins, and two from the same millisecond are told apart by a
 * checksum of what they set. So arrival order never decides, and a repeat never beats itself.
 */
export const rankOf = ({ at, value }: { at: string; value: unknown }): string => {
  let checksum = 0;
  for (const character of JSON.stringify(value)) checksum = (checksum * 31 + (character.codePointAt(0) ?? 0)) >>> 0;
  return `${at} ${checksum.toString(36)}`;
};

/** The stamp for an edit made at `now`, moved past every stamp that the edit is known to follow. */
export const stampAfter = (now: Date, ...earlier: (string | null | undefined)[]): string =>
  new Date(Math.max(now.getTime(), ...earlier.map((stamp) => (stamp ? Date.parse(stamp) + 1 : 0)))).toISOString();

/** A stamp from the future counts as now, or a phone with a wrong clock would win every edit until then. */
export const clampStamp = (stamp: string, now: Date, held: string | undefined): string => {
  const latest = stampAfter(now, held);
  return stamp > latest ? latest : stamp;
};
