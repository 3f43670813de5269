/** Numbers kept for unordered pairs of pieces. */
export class PairMap {
  private readonly rows = new Map<string, Map<string, number>>();

  get(a: string, b: string): number {
    return this.rows.get(a)?.get(b) ?? 0;
  }

  has(a: string, b: string): boolean {
    return this.rows.get(a)?.has(b) ?? false;
  }

  add(a: string, b: string, amount = 1): void {
    const total = this.get(a, b) + amount;
    this.rows.set(a, (this.rows.get(a) ?? new Map<string, number>()).set(b, total));
    this.rows.set(b, (this.rows.get(b) ?? new Map<string, number>()).set(a, total));
  }
}

export const pairsOf = <T>(items: readonly T[]): [T, T][] => {
  const pairs: [T, T][] = [];
  items.forEach((a, index) => {
    for (const b of items.slice(index + 1)) pairs.push([a, b]);
  });
  return pairs;
};
