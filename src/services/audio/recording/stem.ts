import type { BaseAudioContext } from 'react-native-audio-api';

import { type AudioSection, getDecodedStartMs } from '@/lib/audio/audio-sections';
import { convertMsToFrames, type PcmReader, type PcmSpan, readSpans } from '@/lib/audio/pcm-source';
import { findFloorIndex } from '@/lib/binary-search';

import { decodeBytes, getChannels } from '../pcm';

/** Two sections around the playhead, and two around the start of a loop. */
const MAX_DECODED_SECTION_COUNT = 4;
/** A section takes over this long before its start, because a resampler's last frames are inexact. */
const JOIN_LEAD_MS = 10;
/** Hides that separately resampled sections are aligned only to the nearest frame. */
const JOIN_FADE_MS = 4;

/** `channels` is set once decoding has ended. It is empty, and so silent, when that failed. */
type CacheEntry = { promise: Promise<void>; channels?: PcmSpan[] };

/** One file of a recording. It stays encoded, and only the sections that were requested last are held as PCM. */
export class Stem implements PcmReader {
  readonly sampleRate: number;
  readonly frameCount: number;
  /** 0 until a section has been decoded. */
  channelCount = 0;

  private readonly context: BaseAudioContext;
  private sections: readonly AudioSection[];
  private readonly onError: (error: unknown) => void;
  /** By section index, least recently requested first. */
  private readonly cache = new Map<number, CacheEntry>();

  constructor(context: BaseAudioContext, sections: readonly AudioSection[], onError: (error: unknown) => void) {
    this.context = context;
    this.sections = sections;
    this.onError = onError;
    this.sampleRate = context.sampleRate;
    this.frameCount = convertMsToFrames(context, sections.at(-1)?.endMs ?? 0);
  }

  /** Decodes the sections of `[startFrame, endFrame)`, which must be shorter than a section. Never rejects. */
  async loadFrames(startFrame: number, endFrame: number): Promise<void> {
    await Promise.all(this.getSectionIndices(startFrame, endFrame).map((index) => this.requestSection(index)));
  }

  hasFrames(startFrame: number, endFrame: number): boolean {
    return this.getSectionIndices(startFrame, endFrame).every((index) => this.cache.get(index)?.channels);
  }

  /** Frames that are not loaded are silent. */
  readFrames(channelIndex: number, startFrame: number, frameCount: number): Float32Array {
    const spans = this.getSectionIndices(startFrame, startFrame + frameCount).flatMap((index) => {
      const channels = this.cache.get(index)?.channels ?? [];
      return channels.at(channelIndex) ?? channels.at(0) ?? [];
    });
    return readSpans(spans, startFrame, frameCount, convertMsToFrames(this, JOIN_FADE_MS));
  }

  /** Returns the same file with a cache of its own. */
  createReader(): PcmReader {
    return new Stem(this.context, this.sections, this.onError);
  }

  /** Frees the file and its PCM, even while a stream that is fading out still refers to the stem. */
  releaseMemory(): void {
    this.sections = [];
    this.cache.clear();
  }

  private getSectionIndices(startFrame: number, endFrame: number): number[] {
    if (this.sections.length === 0) return [];
    const findIndex = (frame: number): number =>
      findFloorIndex(this.sections, (frame * 1000) / this.sampleRate + JOIN_LEAD_MS, (section) => section.startMs);
    const firstIndex = findIndex(startFrame - convertMsToFrames(this, JOIN_LEAD_MS));
    return Array.from({ length: findIndex(endFrame) - firstIndex + 1 }, (_, offset) => firstIndex + offset);
  }

  private requestSection(index: number): Promise<void> {
    const entry: CacheEntry = this.cache.get(index) ?? {
      promise: this.decodeSection(this.sections[index]).then((channels) => void (entry.channels = channels)),
    };
    this.cache.delete(index);
    this.cache.set(index, entry);
    const [oldestIndex] = this.cache.keys();
    if (this.cache.size > MAX_DECODED_SECTION_COUNT) this.cache.delete(oldestIndex);
    return entry.promise;
  }

  private async decodeSection(section: AudioSection): Promise<PcmSpan[]> {
    try {
      const buffer = await decodeBytes(this.context, section.buildFile());
      const decodedStartFrame = convertMsToFrames(this, getDecodedStartMs(section, buffer.duration * 1000));
      const startFrame = Math.max(0, decodedStartFrame, convertMsToFrames(this, section.startMs - JOIN_LEAD_MS));
      // The copy lets the pre-roll be freed.
      const channels = getChannels(buffer).map((samples) => ({
        samples: samples.slice(startFrame - decodedStartFrame),
        startFrame,
      }));
      this.channelCount ||= channels.length;
      return channels;
    } catch (error) {
      this.onError(error);
      return [];
    }
  }
}
