import { assertNotAborted, type TaskOptions } from '@/lib/task';

import { decodeStem, DurationLimitError } from './decode-stem';
import { Mixdown, MIXDOWN_PLAYBACK_GAIN } from './mixdown';
import type { RecordingTrack } from './recording-player';
import type { AudioHost, ReportWarning } from '../audio-host';
import type { StemFile } from '../audio-output';
import type { Clip } from '../pcm';

const STEREO_FRAME_BYTE_COUNT = 2 * Float32Array.BYTES_PER_ELEMENT;
/** The mixdown and one stem are needed however long the recording is. */
const MIN_TRACK_CAPACITY = 2;

type Stem = {
  file: StemFile;
  gain: number;
  /** The gain at which the mixdown contains this stem. */
  mixedGain: number;
  /** The PCM of a resident stem, which plays at `gain - mixedGain`. */
  clip: Clip | null;
  isUndecodable: boolean;
};

/**
 * Holds the stems of one recording within `host.maxRecordingByteCount`. As many stems as fit stay
 * resident, so that their gains change at no cost; the others are evicted into a mixdown.
 * Calls of `loadStems` and `loadChangedStems` must not overlap.
 */
export class StemMixer {
  /** Length of the longest decoded stem. */
  frameCount = 0;

  private readonly host: AudioHost;
  private readonly reportWarning: ReportWarning;
  private readonly releaseController = new AbortController();
  private stems: Stem[];
  private mixdown: Mixdown;

  constructor(host: AudioHost, files: readonly StemFile[], reportWarning: ReportWarning) {
    this.host = host;
    this.reportWarning = reportWarning;
    this.stems = files.map((file) => ({ file, gain: file.gain, mixedGain: 0, clip: null, isUndecodable: false }));
    this.mixdown = new Mixdown(host);
  }

  getTracks(): RecordingTrack[] {
    return [
      { clips: this.mixdown.chunks, gain: MIXDOWN_PLAYBACK_GAIN },
      ...this.stems.map(({ clip, gain, mixedGain }) => ({ clips: clip ? [clip] : [], gain: gain - mixedGain })),
    ];
  }

  getUndecodableNames(): string[] {
    return this.stems.filter((stem) => stem.isUndecodable).map((stem) => stem.file.name);
  }

  setGains(gains: readonly number[]): void {
    this.stems.forEach((stem, index) => {
      stem.gain = gains[index] ?? stem.gain;
    });
  }

  async loadStems(options: TaskOptions): Promise<void> {
    assertNotAborted(this.releaseController.signal);
    await this.decodeStems(this.stems, options);
  }

  /** Decodes the evicted stems whose gain differs from their gain in the mixdown. */
  loadChangedStems(options: TaskOptions): Promise<void> {
    const changedStems = this.stems.filter((stem) => !stem.clip && !stem.isUndecodable && stem.gain !== stem.mixedGain);
    return this.decodeStems(changedStems, options);
  }

  /** Frees the PCM and aborts any load. */
  releaseBuffers(): void {
    this.releaseController.abort();
    this.stems = [];
    this.mixdown = new Mixdown(this.host);
  }

  private async decodeStems(stems: readonly Stem[], { signal, onProgress }: TaskOptions): Promise<void> {
    const signals = [signal, this.releaseController.signal];
    for (const [index, stem] of stems.entries()) {
      signals.forEach(assertNotAborted);
      await this.evictStems(1);
      // The evictions that later stems need run in parallel with this decode.
      await Promise.all([this.evictStems(stems.length - index), this.loadStem(stem)]);
      signals.forEach(assertNotAborted);
      onProgress?.((index + 1) / stems.length);
    }
  }

  private async loadStem(stem: Stem): Promise<void> {
    try {
      stem.clip = await decodeStem(this.host.context, stem.file);
      this.frameCount = Math.max(this.frameCount, stem.clip.endFrame);
    } catch (error) {
      if (error instanceof DurationLimitError) throw error;
      stem.isUndecodable = true;
      this.reportWarning(`Decoding ${stem.file.name}`, error);
    }
  }

  /** Moves resident stems into the mixdown until `incomingCount` more fit, or none is left. */
  private async evictStems(incomingCount: number): Promise<void> {
    const residentStems = this.stems.filter((stem) => stem.clip);
    const excessCount = residentStems.length + incomingCount - this.getResidentCapacity();
    for (const stem of residentStems.slice(0, Math.max(0, excessCount))) await this.evictStem(stem);
  }

  private async evictStem(stem: Stem): Promise<void> {
    const { clip, gain, mixedGain } = stem;
    if (clip && gain !== mixedGain) await this.mixdown.addClip(clip, gain - mixedGain, this.releaseController.signal);
    stem.mixedGain = gain;
    stem.clip = null;
  }

  private getResidentCapacity(): number {
    const trackByteCount = this.frameCount * STEREO_FRAME_BYTE_COUNT;
    const trackCapacity = Math.max(MIN_TRACK_CAPACITY, Math.floor(this.host.maxRecordingByteCount / trackByteCount));
    const needsMixdown = this.stems.length > trackCapacity;
    return needsMixdown ? trackCapacity - 1 : trackCapacity;
  }
}
