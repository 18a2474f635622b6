/** `totalByteCount` is null when the server sends no Content-Length. */
export type DownloadProgress = { receivedByteCount: number; totalByteCount: number | null };

type DownloadOptions = { onProgress: (progress: DownloadProgress) => void; signal: AbortSignal };

export type DownloadSource = {
  /**
   * Streams the response to a GET of `url` into the file at `targetUri`, which it replaces.
   * Rejects on a non-2xx status, a broken transfer or a failed write, and with an `AbortError` when `signal` aborts.
   * A rejected download can leave a partial file.
   */
  downloadFile(url: string, targetUri: string, options: DownloadOptions): Promise<void>;
};
