export type ShareSheet = {
  /**
   * Offers the plain-text file at `fileUri` to other apps. It resolves when the sheet closes, also after a
   * cancellation; the receiving app can read the file later than that.
   */
  shareTextFile(fileUri: string, title: string): Promise<void>;
};
