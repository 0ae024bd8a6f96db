/** A count per key, zero by default. */
export class Tally<Key> {
  private readonly counts = new Map<Key, number>();

  /** Counts each occurrence in `keys`. */
  constructor(keys: Key[] = []) {
    keys.forEach((key) => this.addCount(key));
  }

  getCount(key: Key): number {
    return this.counts.get(key) ?? 0;
  }

  addCount(key: Key, count = 1): void {
    this.counts.set(key, this.getCount(key) + count);
  }

  /** Subtracts up to `maximumCount` without going below zero, and returns the amount subtracted. */
  consumeCount(key: Key, maximumCount: number): number {
    const consumedCount = Math.min(this.getCount(key), maximumCount);
    this.addCount(key, -consumedCount);
    return consumedCount;
  }

  listCounts(): [Key, number][] {
    return [...this.counts];
  }
}
