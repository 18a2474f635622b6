import { convertMsToFrames, type PcmReader } from './pcm-source';
import { ONSET_MARGIN_MS, OnsetDetector } from '../stretch/onset-detector';

/** The time that one waveform level covers. */
export const LEVEL_DURATION_MS = 10;

const LEVELS_PER_CHUNK = 200;
/** A level is estimated from every eighth frame. */
const FRAME_STRIDE = 8;
const MAX_SNAP_DISTANCE_MS = 100;

/** Yields the RMS levels of the first channel, one per `LEVEL_DURATION_MS`, in consecutive chunks. */
export async function* readWaveformChunks(reader: PcmReader): AsyncGenerator<Float32Array> {
  const getLevelFrame = (levelIndex: number): number => convertMsToFrames(reader, levelIndex * LEVEL_DURATION_MS);
  const levelCount = Math.floor((reader.frameCount * 1000) / (reader.sampleRate * LEVEL_DURATION_MS));
  for (let firstIndex = 0; firstIndex < levelCount; firstIndex += LEVELS_PER_CHUNK) {
    const levels = new Float32Array(Math.min(LEVELS_PER_CHUNK, levelCount - firstIndex));
    const startFrame = getLevelFrame(firstIndex);
    const endFrame = getLevelFrame(firstIndex + levels.length);
    await reader.loadFrames(startFrame, endFrame);
    const samples = reader.readFrames(0, startFrame, endFrame - startFrame);
    const getOffset = (index: number): number => getLevelFrame(firstIndex + index) - startFrame;
    yield levels.map((_, index) => measureLevel(samples, getOffset(index), getOffset(index + 1)));
  }
}

function measureLevel(samples: Float32Array, startIndex: number, endIndex: number): number {
  let energy = 0;
  for (let index = startIndex; index < endIndex; index += FRAME_STRIDE) energy += samples[index] * samples[index];
  return Math.sqrt(energy / Math.ceil((endIndex - startIndex) / FRAME_STRIDE));
}

/** Returns the time of the onset nearest to `timeMs`, or `timeMs` when none is within `MAX_SNAP_DISTANCE_MS`. */
export async function snapToOnset(reader: PcmReader, timeMs: number): Promise<number> {
  const getFrame = (offsetMs: number): number => convertMsToFrames(reader, timeMs + offsetMs);
  const loadDistanceMs = MAX_SNAP_DISTANCE_MS + ONSET_MARGIN_MS;
  await reader.loadFrames(getFrame(-loadDistanceMs), getFrame(loadDistanceMs));
  const onsetTimesMs = new OnsetDetector(reader, getFrame(-MAX_SNAP_DISTANCE_MS))
    .findOnsetsUntil(getFrame(MAX_SNAP_DISTANCE_MS))
    .map((frame) => (frame * 1000) / reader.sampleRate)
    .sort((first, second) => Math.abs(first - timeMs) - Math.abs(second - timeMs));
  return onsetTimesMs.at(0) ?? timeMs;
}
