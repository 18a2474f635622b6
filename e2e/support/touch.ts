import type { Locator, Page } from '@playwright/test';

type AudioProbe = { firstSoundMs: number | null; getClockOffsetMs: () => number };

declare global {
  var audioProbe: AudioProbe;
}

/** Records the audio time of the first scheduled sound, which is the first count-in click. Call it before `goto`. */
export async function installAudioProbe(page: Page) {
  await page.addInitScript(() => {
    let samples: { systemTimeMs: number; offsetMs: number }[] = [];
    // The audio clock advances in bursts, so the largest recent offset is the accurate one.
    window.audioProbe = {
      firstSoundMs: null,
      getClockOffsetMs: () => Math.max(...samples.map(({ offsetMs }) => offsetMs)),
    };

    function sampleClock(context: BaseAudioContext) {
      const audioTimeMs = context.currentTime * 1000;
      const systemTimeMs = performance.now();
      samples = samples.filter((sample) => systemTimeMs - sample.systemTimeMs < 1000);
      samples.push({ systemTimeMs, offsetMs: audioTimeMs - systemTimeMs });
    }

    const startSource = AudioBufferSourceNode.prototype.start;
    AudioBufferSourceNode.prototype.start = function (startSeconds = 0, ...rest) {
      if (audioProbe.firstSoundMs === null && startSeconds > 0) {
        audioProbe.firstSoundMs = startSeconds * 1000;
        sampleClock(this.context);
        setInterval(() => sampleClock(this.context), 25);
      }
      startSource.call(this, startSeconds, ...rest);
    };
  });
}

/** Returns the Unix time of the first scheduled sound. It moves when a loaded machine delays the audio clock. */
export async function getFirstSoundTimeMs(page: Page): Promise<number> {
  const handle = await page.waitForFunction(
    () => audioProbe.firstSoundMs && performance.timeOrigin + audioProbe.firstSoundMs - audioProbe.getClockOffsetMs(),
  );
  return handle.jsonValue();
}

/** Sends at once one trusted touch on `target` for each Unix time in `timestampsMs`, stamped with that time. */
export async function sendTouches(target: Locator, timestampsMs: number[]) {
  const { x, y, width, height } = await target.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const session = await target.page().context().newCDPSession(target.page());
  await Promise.all(
    timestampsMs.flatMap((timestampMs) => [
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp: timestampMs / 1000 }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestampMs / 1000 }),
    ]),
  );
}
