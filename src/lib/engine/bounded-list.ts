/** Keeps the latest entries, at least `capacity` of them. Older ones are discarded in batches. */
export class BoundedList<Entry> {
  readonly entries: Entry[] = [];
  isTruncated = false;

  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  addEntry(entry: Entry): void {
    if (this.entries.push(entry) <= 1.25 * this.capacity) return;
    this.entries.splice(0, this.entries.length - this.capacity);
    this.isTruncated = true;
  }
}
