import { type AttackWindow, findAttackOffset, measureRisesDb, type RiseWindow } from './energy-rises';
import { readStereoFrames } from './read-stereo-frames';
import { convertMsToFrames, type PcmSource } from '../audio/pcm-source';

/** The band is resampled to this interval, which keeps the fundamentals of kicks, toms and snares. */
const SAMPLE_MS = 1.5;
const SAMPLES_PER_HOP = 2;
/** A sample is the mean of this many frames of each channel. Fewer would alias more of the treble into the band. */
const PAIR_COUNT = 4;
/** The filter subtracts the mean of this many samples earlier, which weakens a bass guitar against a snare. */
const FILTER_LAG = 2;
/** The time from an attack to its rise in the filtered samples. */
const FILTER_DELAY_SAMPLE_COUNT = 1.5;

/** The predictor reads this many consecutive samples, of which the latest is `PREDICTION_LAG` before its result. */
const TAP_COUNT = 16;
const PREDICTION_LAG = 3;
/** The step size of the normalised least-mean-squares update. */
const ADAPTATION_RATE = 0.25;
/** Keeps that update finite in silence. */
const MIN_INPUT_ENERGY = 1e-6;
/** This share of the band's energy is added to each error, so that the beating of a held chord makes no rise. */
const ERROR_FLOOR_SHARE = 0.1;
/** The predictor adapts for this many samples before its errors count. */
const WARM_UP_SAMPLE_COUNT = 60;

/** In hops: 9 ms against the 36 ms before, which span the period of a low bass note. */
const HOP_WINDOW: RiseWindow = { levelCount: 3, historyCount: 12 };
/** In samples. */
const ATTACK_WINDOW: AttackWindow = { quietCount: 5, leadCount: 3, loudCount: 6 };

/**
 * Measures where the band below 330 Hz departs from its linear prediction. Held notes are predictable, so this finds a
 * drum that is no louder than the bass guitar. Hops lie on a grid from frame 0.
 */
export class BassBand {
  readonly hopFrameCount: number;

  private readonly source: PcmSource;
  private readonly sampleFrameCount: number;
  private readonly weights = new Float32Array(TAP_COUNT);
  /** The squared prediction errors of the samples before `endSample`, back to the latest hops' history. */
  private errors = new Float32Array(0);
  private endSample: number | null = null;

  constructor(source: PcmSource) {
    this.source = source;
    this.sampleFrameCount = convertMsToFrames(source, SAMPLE_MS);
    this.hopFrameCount = SAMPLES_PER_HOP * this.sampleFrameCount;
  }

  /** Returns the rise at each hop in `[startHop, endHop)`. Neither bound may be below that of the previous call. */
  measureRisesDb(startHop: number, endHop: number): Float32Array {
    const startSample = (startHop - HOP_WINDOW.historyCount) * SAMPLES_PER_HOP;
    const endSample = (endHop + HOP_WINDOW.levelCount - 1) * SAMPLES_PER_HOP;
    const newErrors = this.measureErrors(this.endSample ?? startSample - WARM_UP_SAMPLE_COUNT, endSample);
    const allErrors = new Float32Array(this.errors.length + newErrors.length);
    allErrors.set(this.errors);
    allErrors.set(newErrors, this.errors.length);
    const errors = allErrors.subarray(startSample - endSample);
    this.errors = errors;
    this.endSample = endSample;
    const energies = new Float32Array(errors.length / SAMPLES_PER_HOP);
    for (let hop = 0; hop < energies.length; hop++) energies[hop] = (errors[2 * hop] + errors[2 * hop + 1]) / 2;
    return measureRisesDb(energies, HOP_WINDOW);
  }

  /** Returns the frame at which the attack of the rise at `hop` starts. The latest `measureRisesDb` must cover `hop`. */
  findAttack(hop: number): number {
    const riseSample = hop * SAMPLES_PER_HOP;
    const startSample = riseSample - ATTACK_WINDOW.quietCount - ATTACK_WINDOW.leadCount;
    const offset = findAttackOffset(this.errors.subarray(startSample - (this.endSample ?? 0)), ATTACK_WINDOW);
    return Math.round((riseSample + offset - FILTER_DELAY_SAMPLE_COUNT) * this.sampleFrameCount);
  }

  /** Adapts the predictor to the samples in `[startSample, endSample)` and returns its squared error at each. */
  private measureErrors(startSample: number, endSample: number): Float32Array {
    // Without a JIT, a local is read faster than a module constant.
    const tapCount = TAP_COUNT;
    const { weights } = this;
    const pastCount = tapCount + PREDICTION_LAG;
    const samples = this.readSamples(startSample - pastCount, endSample);
    const errors = new Float32Array(endSample - startSample);
    let inputEnergy = samples.subarray(0, tapCount).reduce((sum, sample) => sum + sample * sample, MIN_INPUT_ENERGY);
    let step = 0;
    for (let index = 0; index < errors.length; index++) {
      let previousInput = samples[index];
      const latestInput = samples[index + tapCount];
      inputEnergy += latestInput * latestInput - previousInput * previousInput;
      let error = samples[index + pastCount];
      // One pass applies the previous sample's update and predicts this one.
      for (let tap = 0, inputIndex = index + 1; tap < tapCount; tap++, inputIndex++) {
        const input = samples[inputIndex];
        error -= (weights[tap] += step * previousInput) * input;
        previousInput = input;
      }
      step = (ADAPTATION_RATE * error) / inputEnergy;
      errors[index] = error * error + (ERROR_FLOOR_SHARE * inputEnergy) / tapCount;
    }
    for (let tap = 0; tap < tapCount; tap++) weights[tap] += step * samples[errors.length + tap];
    return errors;
  }

  /** Returns the filtered samples in `[startSample, endSample)`, from the first two channels. */
  private readSamples(startSample: number, endSample: number): Float32Array {
    const { sampleFrameCount } = this;
    const means = new Float32Array(FILTER_LAG + endSample - startSample);
    const startFrame = (startSample - FILTER_LAG) * sampleFrameCount;
    const [left, right] = readStereoFrames(this.source, startFrame, means.length * sampleFrameCount);
    const stride = Math.floor(sampleFrameCount / (2 * PAIR_COUNT));
    const pairStride = 2 * stride;
    for (let sample = 0; sample < means.length; sample++) {
      const startIndex = sample * sampleFrameCount;
      const endIndex = startIndex + PAIR_COUNT * pairStride;
      let sum = 0;
      for (let index = startIndex; index < endIndex; index += pairStride) sum += left[index] + right[index + stride];
      means[sample] = sum / (2 * PAIR_COUNT);
    }
    return means.subarray(FILTER_LAG).map((mean, index) => (mean - means[index]) / 2);
  }
}
