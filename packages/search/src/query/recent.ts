/** Remembers the values that were used last, up to a count. */
export class Recent<V> {
  private readonly values = new Map<string, V>();
  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  get(key: string): V | undefined {
    return this.values.get(key);
  }

  /** Also makes a value that is already there the newest. */
  set(key: string, value: V): void {
    this.values.delete(key);
    this.values.set(key, value);
    if (this.values.size <= this.capacity) return;
    const [oldest = key] = this.values.keys();
    this.values.delete(oldest);
  }

  clear(): void {
    this.values.clear();
  }
}
