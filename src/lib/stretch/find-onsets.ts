import {
  findAttackIndex,
  findRiseHops,
  HISTORY_HOP_COUNT,
  HOP_MS,
  LEVEL_HOP_COUNT,
  MIN_RISE_RATIO,
} from './energy-rises';
import { findBassOnsets } from './find-bass-onsets';
import { readStereoFrames } from './read-stereo-frames';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';

/** Hits that are closer than this, such as a tight flam, are one onset. */
export const MIN_ONSET_GAP_MS = 25;
/** The bass of a hit builds up for this long, which is not another onset. */
const BASS_RISE_MS = 50;
/** A rise is measured again against this many levels before it. */
const CONFIRMATION_LEVEL_COUNT = 4;

/** The time after a rise in which its exact start is sought, and the resolution of that search. */
const ATTACK_MS = 12;
const ATTACK_HOP_MS = 0.25;

/** The second difference over `spacingMs` is the band's filter. It is evaluated once per `strideMs`. */
type Band = { spacingMs: number; strideMs: number; sharpHistoryHopCount?: number };

/**
 * Cymbals and stick noise, whose shorter history separates the strokes of a roll; then drum bodies. An earlier band
 * locates an onset more exactly, and both do so more exactly than `findBassOnsets`.
 */
const BANDS: readonly Band[] = [
  { spacingMs: 0.02, strideMs: 1 / 6, sharpHistoryHopCount: 12 },
  { spacingMs: 1 / 3, strideMs: 1 / 3 },
];

/**
 * Returns the frames in `[startFrame, endFrame)` at which a hit or note starts, in ascending order. It reads up to
 * 150 ms beyond both ends.
 */
export function findOnsets(source: PcmSource, startFrame: number, endFrame: number): number[] {
  const gapFrameCount = convertMsToFrames(source, MIN_ONSET_GAP_MS);
  const marginFrameCount = gapFrameCount + convertMsToFrames(source, ATTACK_MS);
  const onsets: number[] = [];
  const isNew = (frame: number, minDelayFrameCount = gapFrameCount): boolean =>
    onsets.every((onset) => frame >= onset + minDelayFrameCount || frame <= onset - gapFrameCount);
  for (const band of BANDS) {
    for (const riseFrame of findRises(source, band, startFrame - marginFrameCount, endFrame + marginFrameCount)) {
      if (!isNew(riseFrame) || !isRiseConfirmed(source, band, riseFrame)) continue;
      const onset = findAttackStart(source, band, riseFrame);
      if (isNew(onset)) onsets.push(onset);
    }
  }
  for (const onset of findBassOnsets(source, startFrame, endFrame)) {
    if (isNew(onset, convertMsToFrames(source, BASS_RISE_MS))) onsets.push(onset);
  }
  return onsets.filter((onset) => onset >= startFrame && onset < endFrame).sort((first, second) => first - second);
}

/** Returns the first frame of each hop whose level exceeds all recent ones. Hops lie on a grid from frame 0. */
function findRises(source: PcmSource, band: Band, startFrame: number, endFrame: number): number[] {
  const hopFrameCount = convertMsToFrames(source, HOP_MS);
  const firstFrame = (Math.floor(startFrame / hopFrameCount) - HISTORY_HOP_COUNT) * hopFrameCount;
  const hopCount = Math.ceil((endFrame - firstFrame) / hopFrameCount);
  const energies = measureEnergies(source, band, firstFrame, hopFrameCount, hopCount + LEVEL_HOP_COUNT);
  return findRiseHops(energies, HISTORY_HOP_COUNT, hopCount, band.sharpHistoryHopCount).map(
    (hop) => firstFrame + hop * hopFrameCount,
  );
}

/** A stride above the band's spacing meets the edges of a buzzy tone only at times, so its rise is measured again. */
function isRiseConfirmed(source: PcmSource, band: Band, riseFrame: number): boolean {
  if (band.strideMs <= band.spacingMs) return true;
  const levelFrameCount = convertMsToFrames(source, HOP_MS * LEVEL_HOP_COUNT);
  const denseBand = { ...band, strideMs: 2 * band.spacingMs };
  const firstFrame = riseFrame - CONFIRMATION_LEVEL_COUNT * levelFrameCount;
  const levels = measureEnergies(source, denseBand, firstFrame, levelFrameCount, CONFIRMATION_LEVEL_COUNT + 1);
  return levels
    .subarray(0, CONFIRMATION_LEVEL_COUNT)
    .every((level) => level * MIN_RISE_RATIO < levels[CONFIRMATION_LEVEL_COUNT]);
}

/** Returns the frame that best divides the time around a rise into a quiet part and a loud part. */
function findAttackStart(source: PcmSource, band: Band, riseFrame: number): number {
  const hopFrameCount = convertMsToFrames(source, ATTACK_HOP_MS);
  const quietHopCount = (2 * HOP_MS) / ATTACK_HOP_MS;
  const firstFrame = riseFrame - quietHopCount * hopFrameCount;
  const attackBand = { ...band, strideMs: Math.min(band.strideMs, ATTACK_HOP_MS) / 2 };
  const hopCount = quietHopCount + ATTACK_MS / ATTACK_HOP_MS;
  const energies = measureEnergies(source, attackBand, firstFrame, hopFrameCount, hopCount);
  return firstFrame + findAttackIndex(energies, quietHopCount) * hopFrameCount;
}

/** Returns the mean energy of `band` in each hop. It reads the first two channels in turn. */
function measureEnergies(
  source: PcmSource,
  band: Band,
  startFrame: number,
  hopFrameCount: number,
  hopCount: number,
): Float32Array {
  const spacing = Math.max(1, convertMsToFrames(source, band.spacingMs));
  const stride = Math.max(1, convertMsToFrames(source, band.strideMs));
  const pointCount = Math.ceil(hopFrameCount / stride);
  const span = 2 * spacing;
  const frameCount = span + hopCount * hopFrameCount;
  let [channel, otherChannel] = readStereoFrames(source, startFrame - span, frameCount);
  const energies = new Float32Array(hopCount);
  for (let hop = 0; hop < hopCount; hop++) {
    const endIndex = (hop + 1) * hopFrameCount;
    let energy = 0;
    for (let index = hop * hopFrameCount; index < endIndex; index += stride) {
      const difference = channel[index] + channel[index + span] - 2 * channel[index + spacing];
      energy += difference * difference;
      const previousChannel = channel;
      channel = otherChannel;
      otherChannel = previousChannel;
    }
    energies[hop] = energy / pointCount;
  }
  return energies;
}
