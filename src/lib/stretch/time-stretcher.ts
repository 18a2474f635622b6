import { CROSSFADE_MS, getOffset, type Splice, SplicePlanner } from './splice-planner';
import { convertMsToFrames, overlaySpan, type PcmSource } from '../audio/pcm-source';

/** Rendering reads the source at most this far before and after the positions that it outputs. */
export const STRETCH_MARGINS_MS = { before: 300, after: 1000 };

/** Plays `source` from `startFrame` at `rate` source frames per output frame, at its own pitch. Rate 1 is a copy. */
export class TimeStretcher {
  private readonly source: PcmSource;
  private readonly planner: SplicePlanner | null;
  private readonly fadeFrameCount: number;
  /** The splices whose audio reaches `outputFrame` or later. */
  private readonly splices: Splice[];
  private outputFrame = 0;

  constructor(source: PcmSource, startFrame: number, rate: number) {
    this.source = source;
    this.fadeFrameCount = convertMsToFrames(source, CROSSFADE_MS);
    this.planner = rate === 1 ? null : new SplicePlanner(source, startFrame, rate);
    this.splices = [
      this.planner?.splice ?? { outputFrame: -this.fadeFrameCount, sourceFrame: startFrame - this.fadeFrameCount },
    ];
  }

  /**
   * Does one part of the analysis for the next `frameCount` frames, which `renderFrames` would otherwise do, so that a
   * caller can yield in between. Returns false when none is left.
   */
  analyzeNextBlock(frameCount: number): boolean {
    return this.planner?.analyzeNextBlock(this.outputFrame + frameCount) ?? false;
  }

  /** Fills `channels`, which have equal lengths, with the frames that follow those of the previous call. */
  renderFrames(channels: readonly Float32Array[]): void {
    const { splices, fadeFrameCount } = this;
    const endFrame = this.outputFrame + channels[0].length;
    this.planSplices(endFrame);
    splices.forEach((splice, index) => {
      const nextFrame = splices.at(index + 1)?.outputFrame ?? endFrame;
      this.copySegment(channels, splice, Math.min(endFrame, nextFrame + fadeFrameCount));
    });
    while (splices.length > 1 && splices[1].outputFrame + fadeFrameCount <= endFrame) splices.shift();
    this.outputFrame = endFrame;
  }

  private planSplices(untilFrame: number): void {
    const { planner, splices } = this;
    while (planner && planner.splice.outputFrame < untilFrame) {
      planner.planNextSplice();
      if (getOffset(planner.splice) !== getOffset(splices[splices.length - 1])) splices.push(planner.splice);
    }
  }

  private copySegment(channels: readonly Float32Array[], splice: Splice, endFrame: number): void {
    const isFading = splice.outputFrame + this.fadeFrameCount > this.outputFrame;
    const startFrame = isFading ? splice.outputFrame : this.outputFrame;
    if (startFrame >= endFrame) return;
    channels.forEach((channel, channelIndex) => {
      const samples = this.source.readFrames(channelIndex, startFrame + getOffset(splice), endFrame - startFrame);
      const target = { samples: channel, startFrame: this.outputFrame };
      overlaySpan(target, { samples, startFrame }, isFading ? this.fadeFrameCount : 0);
    });
  }
}
