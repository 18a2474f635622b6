import type { AudioBuffer } from 'react-native-audio-api';

import { getSampleCount, getSampleFileName, type SampleSetName } from '@/lib/audio/sample-sets';

import type { AudioHost, ReportWarning } from './audio-host';
import type { SoundPack } from './audio-output';
import { decodeBytes, getChannels } from './pcm';

/** Decodes sample sets on demand, from the sound pack when there is one. */
export class SampleBank {
  private readonly host: AudioHost;
  private readonly reportWarning: ReportWarning;
  private readonly sampleSets = new Map<SampleSetName, AudioBuffer[]>();
  private readonly loadPromises = new Map<SampleSetName, Promise<void>>();
  private soundPack: SoundPack | null = null;

  constructor(host: AudioHost, reportWarning: ReportWarning) {
    this.host = host;
    this.reportWarning = reportWarning;
  }

  /** Returns an empty list until the set is loaded. */
  getSamples(name: SampleSetName): readonly AudioBuffer[] {
    return this.sampleSets.get(name) ?? [];
  }

  async loadSampleSets(names: readonly SampleSetName[]): Promise<void> {
    for (const name of names) {
      if (!this.loadPromises.has(name)) this.loadPromises.set(name, this.loadSampleSet(name));
    }
    await Promise.all(names.map((name) => this.loadPromises.get(name)));
  }

  /** Reloads the sets that are in use. Their previous samples play until then. */
  async setSoundPack(soundPack: SoundPack | null): Promise<void> {
    if (soundPack === this.soundPack) return;
    this.soundPack = soundPack;
    const names = [...this.loadPromises.keys()];
    this.loadPromises.clear();
    await this.loadSampleSets(names);
  }

  private async loadSampleSet(name: SampleSetName): Promise<void> {
    const { soundPack } = this;
    try {
      const packSamples = soundPack && (await this.decodePackSamples(soundPack, name));
      const samples = packSamples ?? (await this.decodeSamples(name, await this.host.readBundledSamples(name)));
      if (soundPack === this.soundPack) this.sampleSets.set(name, samples);
      else await this.loadSampleSets([name]);
    } catch (error) {
      this.loadPromises.delete(name);
      throw error;
    }
  }

  private async decodePackSamples(soundPack: SoundPack, name: SampleSetName): Promise<AudioBuffer[] | null> {
    const fileName = getSampleFileName(name);
    try {
      return await this.decodeSamples(name, await soundPack.readSample(fileName));
    } catch (error) {
      this.reportWarning(`Loading sound pack file ${fileName}`, error);
      return null;
    }
  }

  private async decodeSamples(name: SampleSetName, bytes: Uint8Array): Promise<AudioBuffer[]> {
    const { context } = this.host;
    const channels = getChannels(await decodeBytes(context, bytes));
    const sampleCount = getSampleCount(name);
    const frameCount = Math.round(channels[0].length / sampleCount);
    return Array.from({ length: sampleCount }, (_, index) => {
      const sample = context.createBuffer(channels.length, frameCount, context.sampleRate);
      getChannels(sample).forEach((channel, channelIndex) => {
        channel.set(channels[channelIndex].subarray(index * frameCount, (index + 1) * frameCount));
      });
      return sample;
    });
  }
}
