import { getBaseName, getParentPath, removeExtension } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import { createLibraryItem, getItemId, LIBRARY_LIMITS, type LibraryItem } from '@/lib/library/library-item';
import { mergeByTitle } from '@/lib/library/query-items';
import { RETRY_REVISION } from '@/lib/library/revision';
import { createTimeSlicer } from '@/lib/task';
import { writeLog } from '@/logging/logger';
import type { ReadableDirectory } from '@/services/files/file-store';

import { type ItemDetails, readItemDetails } from './read-item-details';
import { type Candidate, walkLibrary } from './walk-library';
import { describeLoadError, LIBRARY_MESSAGES } from '../describe-load-error';

const REPORT_INTERVAL_MS = 500;
/** New items are reported once they are this share of the list, because each report sorts and renders it. */
const REPORT_GROWTH_RATIO = 0.5;

export type ScanOptions = {
  signal?: AbortSignal;
  /** Called for the first changed item and then at intervals. `items` still includes every previous item. */
  onProgress?: (progress: number, items: readonly LibraryItem[]) => void;
};

export type ScanResult = {
  /** `partial` means that some entries could not be read, and `full` that the item limit was reached. */
  status: 'complete' | 'partial' | 'full' | 'cancelled';
  /** Sorted by title. It is `previousItems` itself when nothing changed. */
  items: readonly LibraryItem[];
};

class LibraryScan {
  private readonly directory: ReadableDirectory;
  private readonly options: ScanOptions;
  private readonly previousItemsByPath = new Map<string, LibraryItem>();
  private readonly pendingItemsByPath = new Map<string, LibraryItem>();
  private readonly foundPaths = new Set<string>();
  private readonly unreadablePaths = new Set<string>();
  private readonly startedAt = new Date().toISOString();
  private readonly yieldWhenDue = createTimeSlicer();
  private items: readonly LibraryItem[];
  private hasReportedItem = false;
  private lastReportMs = performance.now();

  constructor(directory: ReadableDirectory, previousItems: readonly LibraryItem[], options: ScanOptions) {
    this.directory = directory;
    this.items = previousItems;
    this.options = options;
    for (const item of previousItems) this.previousItemsByPath.set(item.path, item);
  }

  async runScan(): Promise<ScanResult> {
    for await (const event of walkLibrary(this.directory)) {
      await this.yieldWhenDue();
      if (this.options.signal?.aborted) break;
      if (event.type === 'unreadable') this.markUnreadable(event.path, event.error);
      if (event.type === 'candidate') await this.scanCandidate(event.candidate);
      await this.yieldWhenDue();
      if (this.isOverItemLimit()) return { status: 'full', items: await this.removeMissingItems() };
      await this.reportProgress(event.progress);
    }
    if (this.options.signal?.aborted) return { status: 'cancelled', items: await this.mergePendingItems() };
    return { status: this.unreadablePaths.size > 0 ? 'partial' : 'complete', items: await this.removeMissingItems() };
  }

  private isOverItemLimit(): boolean {
    return this.foundPaths.size > LIBRARY_LIMITS.itemCount;
  }

  private async scanCandidate(candidate: Candidate): Promise<void> {
    const { signal } = this.options;
    const previousItem = this.previousItemsByPath.get(candidate.path);
    this.foundPaths.add(candidate.path);
    if (this.isOverItemLimit()) {
      this.addItem({ ...candidate, revision: RETRY_REVISION }, { parseError: LIBRARY_MESSAGES.itemCount });
      return;
    }
    if (previousItem?.revision === candidate.revision) return;
    try {
      const details = await readItemDetails(this.directory, candidate, { signal });
      if (details) this.addItem(candidate, details);
      else this.foundPaths.delete(candidate.path);
    } catch (error) {
      if (signal?.aborted) return;
      this.markUnreadable(candidate.path, error);
      if (previousItem) return;
      this.addItem({ ...candidate, revision: RETRY_REVISION }, { parseError: describeLoadError(error) });
    }
  }

  private addItem({ path, kind, format, revision, isDirectory }: Candidate, details: ItemDetails): void {
    const id = getItemId(path);
    const name = getBaseName(path);
    const title = details.title || (isDirectory ? name : removeExtension(name));
    const addedAt = this.previousItemsByPath.get(path)?.addedAt ?? this.startedAt;
    const defaults = { stems: [], difficulties: [], fingerprint: id };
    const item = createLibraryItem({ id, kind, path, format, ...defaults, ...details, title, addedAt, revision });
    this.pendingItemsByPath.set(path, item);
  }

  private markUnreadable(path: string, error: unknown): void {
    this.unreadablePaths.add(path);
    writeLog('error', 'library', `Reading "${path}" failed: ${getErrorMessage(error)}`);
  }

  private isUnreadable(path: string): boolean {
    return path !== '' && (this.unreadablePaths.has(path) || this.isUnreadable(getParentPath(path)));
  }

  private async reportProgress(progress: number): Promise<void> {
    const hasFirstItem = !this.hasReportedItem && this.pendingItemsByPath.size > 0;
    if (!hasFirstItem && performance.now() - this.lastReportMs < REPORT_INTERVAL_MS) return;
    this.hasReportedItem ||= hasFirstItem;
    const hasGrown = this.pendingItemsByPath.size >= this.items.length * REPORT_GROWTH_RATIO;
    if (hasFirstItem || hasGrown) await this.mergePendingItems();
    this.options.onProgress?.(progress, this.items);
    this.lastReportMs = performance.now();
  }

  private async mergePendingItems(): Promise<readonly LibraryItem[]> {
    if (this.pendingItemsByPath.size > 0) {
      const unchangedItems = this.items.filter((item) => !this.pendingItemsByPath.has(item.path));
      this.items = mergeByTitle(unchangedItems, [...this.pendingItemsByPath.values()]);
      this.pendingItemsByPath.clear();
      await this.yieldWhenDue();
    }
    return this.items;
  }

  /** An item at or under an unreadable path may still exist, so it stays. */
  private async removeMissingItems(): Promise<readonly LibraryItem[]> {
    const items = await this.mergePendingItems();
    const remainingItems = items.filter(({ path }) => this.foundPaths.has(path) || this.isUnreadable(path));
    return remainingItems.length === items.length ? items : remainingItems;
  }
}

/**
 * Updates `previousItems`, which are sorted by title, from the files in `directory`. Parses only what changed.
 * Rejects only when the root cannot be listed.
 */
export function scanLibrary(
  directory: ReadableDirectory,
  previousItems: readonly LibraryItem[],
  options: ScanOptions = {},
): Promise<ScanResult> {
  return new LibraryScan(directory, previousItems, options).runScan();
}
