import type { AndroidKitMidi } from '../../../modules/kit-midi';

type ScanOutcome = 'timeout' | 'stopped';

type AndroidScanner = {
  /** Stops any running scan, then scans for `timeoutMs`. Rejects when Android refuses or aborts the scan. */
  runScan(timeoutMs: number): Promise<ScanOutcome>;
  stopScan(): void;
};

export function createAndroidScanner(kitMidi: AndroidKitMidi): AndroidScanner {
  let finishRunningScan: ((outcome: ScanOutcome | Error) => void) | null = null;

  kitMidi.addListener('onScanFailure', ({ errorCode }) => {
    finishRunningScan?.(new Error(`The Bluetooth scan failed with errorCode ${errorCode}`));
  });

  function stopScan(): void {
    finishRunningScan?.('stopped');
  }

  function runScan(timeoutMs: number): Promise<ScanOutcome> {
    stopScan();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => finishScan('timeout'), timeoutMs);

      function finishScan(outcome: ScanOutcome | Error): void {
        if (finishRunningScan !== finishScan) return;
        finishRunningScan = null;
        clearTimeout(timer);
        kitMidi.stopScan().then(() => (typeof outcome === 'string' ? resolve(outcome) : reject(outcome)), reject);
      }

      finishRunningScan = finishScan;
      kitMidi.startScan().catch(finishScan);
    });
  }

  return { runScan, stopScan };
}
