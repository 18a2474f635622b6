import { findBestJump } from './find-best-jump';
import { MIN_ONSET_GAP_MS, OnsetDetector } from './onset-detector';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';
import { clamp } from '../math';

export const CROSSFADE_MS = 7;
/** The splice that aligns an onset starts at least this long before it, so that its crossfade ends before the attack. */
const MIN_LEAD_MS = CROSSFADE_MS + 3;
/** A longer lead also keeps a soft attack that precedes the onset. It takes at most this share of the gap before it. */
const MAX_LEAD_MS = CROSSFADE_MS + 10;
const MAX_LEAD_SHARE = 0.25;
/** The audio this long after an onset is neither repeated nor skipped, unless the next onset is close. */
const ATTACK_MS = 60;
/** Between onsets, a splice follows once the audio is this far from its ideal position. */
const MAX_DRIFT_MS = 30;
const MIN_JUMP_MS = 20;
const MAX_JUMP_MS = 80;
/** A repeat waits until this much audio after the attack has played, so that the search has a choice. */
const MIN_REPEATABLE_MS = 55;
/** Planning starts this long before the first frame, so that an onset at or just before it is aligned too. */
const PRE_ROLL_MS = 2 * MIN_ONSET_GAP_MS;
/** No segment is longer, which bounds how far ahead onsets must be known. */
const MAX_SEGMENT_MS = 130;
const LOOKAHEAD_MS = MAX_SEGMENT_MS + 2 * MAX_JUMP_MS;
const ONSET_BLOCK_MS = 350;

/** From `outputFrame` until the next splice, the source is copied unchanged from `sourceFrame`. */
export type Splice = { outputFrame: number; sourceFrame: number };

export function getOffset({ outputFrame, sourceFrame }: Splice): number {
  return sourceFrame - outputFrame;
}

/**
 * Plans the splices that play `source` from `startFrame` at `rate`, with output frame 0 at `startFrame`. Each onset is
 * copied once, to exactly its scaled position. The time between two onsets is filled by repeating or skipping audio
 * from between them, so no hit is doubled, lost or early.
 */
export class SplicePlanner {
  /** The latest splice. */
  splice: Splice;

  private readonly source: PcmSource;
  private readonly startFrame: number;
  private readonly rate: number;
  private readonly detector: OnsetDetector;
  /** The detected onsets that have no splice yet. */
  private readonly upcomingOnsets: number[] = [];
  private previousOnset: number;

  constructor(source: PcmSource, startFrame: number, rate: number) {
    this.source = source;
    this.startFrame = startFrame;
    this.rate = rate;
    const sourceFrame = startFrame - this.getFrameCount(PRE_ROLL_MS);
    this.splice = { outputFrame: this.getIdealOutputFrame(sourceFrame), sourceFrame };
    this.previousOnset = sourceFrame;
    this.detector = new OnsetDetector(source, sourceFrame + this.getFrameCount(MIN_ONSET_GAP_MS));
  }

  /** Finds the onsets of one more block that planning up to `outputFrame` needs. Returns false when there is none. */
  analyzeNextBlock(outputFrame: number): boolean {
    const untilFrame = this.startFrame + outputFrame * this.rate + this.getFrameCount(LOOKAHEAD_MS + MAX_JUMP_MS);
    if (this.detector.nextFrame >= untilFrame) return false;
    this.detectNextBlock();
    return true;
  }

  /** Replaces `splice` with the one after it. */
  planNextSplice(): void {
    const { outputFrame, sourceFrame } = this.splice;
    const onset = this.findNextOnset(sourceFrame + this.getFrameCount(LOOKAHEAD_MS));
    const leadFrameCount = this.getLeadFrameCount(onset);
    const anchor = {
      outputFrame: this.getIdealOutputFrame(onset) - leadFrameCount,
      sourceFrame: onset - leadFrameCount,
    };
    const attackFrameCount = Math.min(this.getFrameCount(ATTACK_MS), (anchor.sourceFrame - this.previousOnset) / 2);
    const attackEndFrame = this.previousOnset + Math.round(attackFrameCount);
    const frameCount = Math.min(this.getSegmentFrameCount(attackEndFrame), anchor.sourceFrame - sourceFrame);

    if (outputFrame + frameCount >= anchor.outputFrame) {
      this.splice = anchor;
      this.previousOnset = onset;
      this.upcomingOnsets.shift();
      return;
    }
    const continuation = { outputFrame: outputFrame + frameCount, sourceFrame: sourceFrame + frameCount };
    const jump = this.chooseJump(continuation, attackEndFrame, anchor);
    this.splice = { outputFrame: continuation.outputFrame, sourceFrame: continuation.sourceFrame + jump };
  }

  private getLeadFrameCount(onset: number): number {
    const gapFrameCount = (onset - this.previousOnset) / Math.max(1, this.rate);
    const frameCount = Math.round(MAX_LEAD_SHARE * gapFrameCount);
    return clamp(frameCount, this.getFrameCount(MIN_LEAD_MS), this.getFrameCount(MAX_LEAD_MS));
  }

  /** Returns how long the current splice can play before the drift calls for another. */
  private getSegmentFrameCount(attackEndFrame: number): number {
    const driftPerFrame = Math.abs(1 - this.rate);
    const untilMaxDrift = (this.getFrameCount(MAX_DRIFT_MS) - this.getDrift(this.splice)) / driftPerFrame;
    const earliestFrame = attackEndFrame + (this.rate < 1 ? this.getFrameCount(MIN_REPEATABLE_MS) : 0);
    const frameCount = Math.max(
      untilMaxDrift,
      earliestFrame - this.splice.sourceFrame,
      this.getFrameCount(MIN_JUMP_MS),
    );
    return Math.min(Math.ceil(frameCount), this.getFrameCount(MAX_SEGMENT_MS));
  }

  /** Returns a jump from `continuation` that stays between the previous attack and `anchor`, or 0 when none is needed. */
  private chooseJump(continuation: Splice, attackEndFrame: number, anchor: Splice): number {
    const { sourceFrame } = continuation;
    const hasReachedAnchor = sourceFrame >= anchor.sourceFrame;
    if (!hasReachedAnchor && this.getDrift(continuation) < this.getFrameCount(MAX_DRIFT_MS)) return 0;
    const minDistance = this.getFrameCount(MIN_JUMP_MS);
    const maxDistance = this.getFrameCount(MAX_JUMP_MS);
    if (this.rate < 1 || hasReachedAnchor) {
      const distance = Math.min(maxDistance, sourceFrame - attackEndFrame);
      return findBestJump(this.source, sourceFrame, -distance, -Math.min(minDistance, Math.ceil(distance / 2)));
    }
    const surplus = Number.isFinite(anchor.sourceFrame) ? getOffset(anchor) - getOffset(continuation) : Infinity;
    const distance = Math.min(maxDistance, surplus);
    return distance > minDistance ? findBestJump(this.source, sourceFrame, minDistance, distance) : 0;
  }

  /** Returns how far the source position is from its ideal one, in the direction in which copying moves it. */
  private getDrift({ outputFrame, sourceFrame }: Splice): number {
    return (sourceFrame - this.startFrame - outputFrame * this.rate) * Math.sign(1 - this.rate);
  }

  /** Returns the first onset that has no splice yet, or Infinity when there is none before `untilFrame`. */
  private findNextOnset(untilFrame: number): number {
    while (this.upcomingOnsets.length === 0 && this.detector.nextFrame < untilFrame) this.detectNextBlock();
    const onset = this.upcomingOnsets.at(0) ?? Infinity;
    return onset < untilFrame ? onset : Infinity;
  }

  private detectNextBlock(): void {
    const { detector } = this;
    this.upcomingOnsets.push(...detector.findOnsetsUntil(detector.nextFrame + this.getFrameCount(ONSET_BLOCK_MS)));
  }

  private getIdealOutputFrame(sourceFrame: number): number {
    return Math.round((sourceFrame - this.startFrame) / this.rate);
  }

  private getFrameCount(durationMs: number): number {
    return convertMsToFrames(this.source, durationMs);
  }
}
