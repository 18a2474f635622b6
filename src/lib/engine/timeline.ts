import { clamp } from '../math';

export type SegmentKind = 'demo' | 'countIn' | 'play';

/** Maps a span of audio time linearly to a span of score time. */
export type Segment = {
  kind: SegmentKind;
  audioStartMs: number;
  audioEndMs: number;
  /** A count-in precedes its entry point, so its span can be below zero. */
  scoreStartMs: number;
  scoreEndMs: number;
  /** Score milliseconds per audio millisecond; 1 is the written tempo. */
  rate: number;
  /** Increases at each loop wrap. */
  passIndex: number;
  /** A count-in has one segment per one-based beat, so a rate change also applies from its next beat. */
  countIn?: { beat: number; entryMs: number };
};

export type PlaybackPosition = {
  /** Score time of the playhead. It stays at the entry point during a count-in. */
  timeMs: number;
  /** Equals `timeMs`, except that it approaches the entry point during a count-in. */
  scrollTimeMs: number;
  passIndex: number;
};

/** Plain data from which the UI thread computes the position without calling the JavaScript thread. */
export type Timeline = {
  /** Contiguous in audio time; empty while stopped. */
  segments: readonly Segment[];
  stoppedPosition: PlaybackPosition;
};

/** Returns the segment that contains `audioTimeMs`, or the nearest one. `segments` must not be empty. */
export function findSegment(segments: readonly Segment[], audioTimeMs: number): Segment {
  'worklet';
  let index = 0;
  while (index < segments.length - 1 && segments[index].audioEndMs <= audioTimeMs) index++;
  return segments[index];
}

/** Like `convertToScoreTimeMs`, but continues at the segment's rate beyond both of its ends. */
export function extrapolateScoreTimeMs(segment: Segment, audioTimeMs: number): number {
  'worklet';
  return segment.scoreStartMs + (audioTimeMs - segment.audioStartMs) * segment.rate;
}

export function convertToScoreTimeMs(segment: Segment, audioTimeMs: number): number {
  'worklet';
  if (audioTimeMs >= segment.audioEndMs) return segment.scoreEndMs;
  return clamp(extrapolateScoreTimeMs(segment, audioTimeMs), segment.scoreStartMs, segment.scoreEndMs);
}

export function convertToAudioTimeMs(segment: Segment, scoreTimeMs: number): number {
  return segment.audioStartMs + (scoreTimeMs - segment.scoreStartMs) / segment.rate;
}

export function getPlaybackPosition(timeline: Timeline, audioTimeMs: number): PlaybackPosition {
  'worklet';
  if (timeline.segments.length === 0) return timeline.stoppedPosition;
  const segment = findSegment(timeline.segments, audioTimeMs);
  const scrollTimeMs = convertToScoreTimeMs(segment, audioTimeMs);
  const timeMs = segment.countIn?.entryMs ?? scrollTimeMs;
  return { timeMs, scrollTimeMs, passIndex: segment.passIndex };
}
