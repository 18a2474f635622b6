import type { AudioNode } from 'react-native-audio-api';

import { createPromiseQueue } from '@/lib/promise-queue';
import type { TaskOptions } from '@/lib/task';

import { DurationLimitError } from './decode-stem';
import { RecordingPlayer, type RecordingTrack } from './recording-player';
import { StemMixer } from './stem-mixer';
import type { AudioHost, ReportWarning } from '../audio-host';
import type { Recording, RecordingResult, StemFile } from '../audio-output';

/** Owns the one loaded recording and its players. */
export class RecordingController {
  /** Plays the engine's spans. */
  readonly player: RecordingPlayer;

  /** Plays the spans of `Recording.scheduleSpan`, which the engine cannot cancel. */
  private readonly independentPlayer: RecordingPlayer;
  private readonly host: AudioHost;
  private readonly reportWarning: ReportWarning;
  private mixer: StemMixer | null = null;
  private volume = 1;
  /** A native decode cannot be cancelled, so operations run in sequence to stay within the memory budget. */
  private readonly enqueueOperation = createPromiseQueue();

  constructor(host: AudioHost, destination: AudioNode, reportWarning: ReportWarning) {
    this.host = host;
    this.reportWarning = reportWarning;
    const getTracks = (): readonly RecordingTrack[] => this.mixer?.getTracks() ?? [];
    this.player = new RecordingPlayer(host.context, destination, getTracks);
    this.independentPlayer = new RecordingPlayer(host.context, destination, getTracks);
  }

  async loadRecording(files: readonly StemFile[], options: TaskOptions = {}): Promise<RecordingResult> {
    if (this.mixer) this.releaseMixer(this.mixer);
    const mixer = new StemMixer(this.host, files, this.reportWarning);
    this.mixer = mixer;
    try {
      await this.enqueueOperation(() => mixer.loadStems(options));
    } catch (error) {
      this.releaseMixer(mixer);
      if (error instanceof DurationLimitError) return { status: 'tooLong' };
      throw error;
    }
    const undecodableNames = mixer.getUndecodableNames();
    if (mixer.frameCount === 0) return { status: 'undecodable', undecodableNames };
    this.setVolume(mixer, 1);
    return { status: 'loaded', recording: this.createRecording(mixer), undecodableNames };
  }

  private createRecording(mixer: StemMixer): Recording {
    return {
      durationMs: (mixer.frameCount * 1000) / this.host.context.sampleRate,
      setGains: (gains, options = {}) => this.setGains(mixer, gains, options),
      setVolume: (volume) => this.setVolume(mixer, volume),
      scheduleSpan: (span) => {
        if (mixer === this.mixer) this.independentPlayer.scheduleSpan(span);
      },
      endSpans: (timeMs) => {
        if (mixer === this.mixer) this.independentPlayer.endSpans(timeMs);
      },
      releaseBuffers: () => this.releaseMixer(mixer),
    };
  }

  private async setGains(mixer: StemMixer, gains: readonly number[], options: TaskOptions): Promise<void> {
    mixer.setGains(gains);
    this.setVolume(mixer, this.volume);
    try {
      await this.enqueueOperation(() => mixer.loadChangedStems(options));
    } catch (error) {
      if (mixer === this.mixer) throw error;
    } finally {
      this.setVolume(mixer, this.volume);
    }
  }

  private setVolume(mixer: StemMixer, volume: number): void {
    if (mixer !== this.mixer) return;
    this.volume = volume;
    this.player.applyGains(volume);
    this.independentPlayer.applyGains(volume);
  }

  private releaseMixer(mixer: StemMixer): void {
    if (mixer !== this.mixer) return;
    this.player.stopSpans();
    this.independentPlayer.stopSpans();
    mixer.releaseBuffers();
    this.mixer = null;
  }
}
