/** Average-linkage clustering: joins the two most alike groups for as long as they are more alike than `least`. */
export const groupAlike = <T>(items: T[], likeness: (a: T, b: T) => number, least: number): T[][] => {
  const groups = items.map((item, index) => ({
    index,
    members: [item],
    links: Float32Array.from(items, (other, at) => (at < index ? likeness(item, other) : -Infinity)),
  }));
  for (const group of groups)
    for (const later of groups.slice(group.index + 1)) group.links[later.index] = later.links[group.index] ?? 0;

  // Following nearest neighbours until two are each other's gives the same groups in quadratic time.
  const open = new Set(groups);
  const closed: T[][] = [];
  const chain: typeof groups = [];
  for (let last = groups[0]; last; last = chain.pop() ?? open.values().next().value) {
    let nearest = chain.at(-1);
    let best = nearest ? (last.links[nearest.index] ?? 0) : least;
    for (const other of open) {
      const link = last.links[other.index] ?? 0;
      if (link > best) [nearest, best] = [other, link];
    }
    if (nearest && nearest !== chain.at(-1)) {
      chain.push(last, nearest);
      continue;
    }
    open.delete(last);
    if (!nearest) {
      closed.push(last.members);
      continue;
    }
    const share = last.members.length / nearest.members.push(...last.members);
    for (const other of open) {
      const link = share * (last.links[other.index] ?? 0) + (1 - share) * (nearest.links[other.index] ?? 0);
      other.links[nearest.index] = nearest.links[other.index] = link;
    }
    chain.pop();
  }
  return closed.sort((a, b) => b.length - a.length);
};
