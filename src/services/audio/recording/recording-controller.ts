import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { createPromiseQueue } from '@/lib/promise-queue';
import { assertNotAborted, type TaskOptions } from '@/lib/task';

import { loadStems } from './load-stems';
import { RecordingStream } from './recording-stream';
import type { Stem } from './stem';
import type { ReportWarning } from '../audio-host';
import type { Recording, RecordingResult, StemFile } from '../audio-output';
import { TrackBuses } from '../bus';

/** Owns the one loaded recording. */
export class RecordingController {
  readonly engineStream: RecordingStream;

  /** Plays the spans of `Recording.scheduleSpan`, which the engine cannot cancel. */
  private readonly independentStream: RecordingStream;
  private readonly context: BaseAudioContext;
  private readonly stemBuses: TrackBuses;
  private readonly reportWarning: ReportWarning;
  /** A file read cannot be cancelled, so loads run in sequence to stay within the memory limit. */
  private readonly enqueueLoad = createPromiseQueue();
  /** Aborted when the current recording, loading or loaded, is released. */
  private releaseController = new AbortController();
  private stems: readonly (Stem | null)[] = [];

  constructor(context: BaseAudioContext, destination: AudioNode, reportWarning: ReportWarning) {
    this.context = context;
    this.reportWarning = reportWarning;
    this.stemBuses = new TrackBuses(context, destination);
    this.engineStream = new RecordingStream(context, this.stemBuses, () => this.stems);
    this.independentStream = new RecordingStream(context, this.stemBuses, () => this.stems);
  }

  async loadRecording(files: readonly StemFile[], { signal, onProgress }: TaskOptions = {}): Promise<RecordingResult> {
    this.releaseRecording();
    const releaseSignal = this.releaseController.signal;
    const assertActive = (): void => [signal, releaseSignal].forEach(assertNotAborted);
    const { context, reportWarning } = this;
    const stems = await this.enqueueLoad(() => loadStems(files, { context, reportWarning, assertActive, onProgress }));
    assertActive();
    if (!Array.isArray(stems)) return { status: stems };
    const undecodableNames = files.filter((_, index) => !stems[index]).map((file) => file.name);
    if (undecodableNames.length === files.length) return { status: 'undecodable', undecodableNames };
    this.stems = stems;
    return { status: 'loaded', recording: this.createRecording(files, releaseSignal), undecodableNames };
  }

  private createRecording(files: readonly StemFile[], releaseSignal: AbortSignal): Recording {
    let gains: readonly number[] = files.map((file) => file.gain);
    let volume = 1;
    const [firstStem] = this.stems.filter((stem) => stem !== null);
    const applyGains = (): void => {
      if (!releaseSignal.aborted) this.stemBuses.setGains(gains.map((gain) => gain * volume));
    };
    applyGains();
    return {
      durationMs: (Math.max(...this.stems.map((stem) => stem?.frameCount ?? 0)) * 1000) / this.context.sampleRate,
      setGains(newGains) {
        gains = newGains;
        applyGains();
      },
      setVolume(newVolume) {
        volume = newVolume;
        applyGains();
      },
      scheduleSpan: (span) => {
        if (!releaseSignal.aborted) this.independentStream.scheduleSpan(span);
      },
      endSpans: (timeMs) => {
        if (!releaseSignal.aborted) this.independentStream.endSpans(timeMs);
      },
      createReader: () => firstStem.createReader(),
      releaseBuffers: () => {
        if (!releaseSignal.aborted) this.releaseRecording();
      },
    };
  }

  private releaseRecording(): void {
    this.releaseController.abort();
    this.releaseController = new AbortController();
    this.engineStream.stopSpans();
    this.independentStream.stopSpans();
    for (const stem of this.stems) stem?.releaseMemory();
    this.stems = [];
  }
}
