import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AudioBufferSourceNode, GainNode, OfflineAudioContext } from 'node-web-audio-api';

import { getSampleFileName } from '@/lib/audio/sample-sets';
import { PracticeEngine } from '@/lib/engine/practice-engine';
import { createAudioOutput } from '@/services/audio/create-audio-output';

import { createSignal } from './audio-signals';

const UPDATE_INTERVAL_MS = 20;
const DECODE_CHECK_INTERVAL_MS = 100;

/** The output level of a full-scale signal at master volume 1. */
export const FULL_SCALE = 0.5;

export async function readBundledSamples(name) {
  return readFileSync(path.join(__dirname, '../../assets/sounds', getSampleFileName(name)));
}

/** Keeps its buffer for the deferred rendering, and accepts the repeated `stop` calls that node-web-audio-api rejects. */
class DeferredSourceNode extends AudioBufferSourceNode {
  stop(seconds) {
    this.stopSeconds = seconds;
  }

  applyLastStop() {
    if (this.stopSeconds !== undefined) super.stop(this.stopSeconds);
  }

  get buffer() {
    return super.buffer;
  }

  set buffer(buffer) {
    if (buffer) super.buffer = buffer;
  }
}

/**
 * The graph renders only after the simulated time has passed, so `disconnect` is recorded as muting at the
 * simulated time. Returns the nodes that are still connected.
 */
function deferDisconnections(context) {
  const nodes = new Set();
  function trackNode(node, muteNode) {
    nodes.add(node);
    node.disconnect = () => {
      muteNode(context.currentTime);
      nodes.delete(node);
    };
    return node;
  }
  context.createGain = () => {
    const node = new GainNode(context);
    return trackNode(node, (seconds) => node.gain.cancelScheduledValues(seconds).setValueAtTime(0, seconds));
  };
  context.createBufferSource = jest.fn(() => {
    const node = new DeferredSourceNode(context);
    return trackNode(node, (seconds) => node.stop(Math.min(seconds, node.stopSeconds ?? seconds)));
  });
  return nodes;
}

/** Returns a function that resolves once no decode is running. */
function trackDecodes(context) {
  const decodes = [];
  const decodeAudioData = context.decodeAudioData.bind(context);
  context.decodeAudioData = jest.fn((input) => {
    decodes.push(decodeAudioData(input));
    return decodes.at(-1);
  });
  return async function waitForDecodes() {
    while (decodes.length > 0) {
      await Promise.allSettled(decodes.splice(0));
      await new Promise(setImmediate);
    }
  };
}

/** Runs the real audio graph on an offline context whose clock follows Jest's fake timers, starting at 0. */
export function createOfflineAudio({ durationMs = 2000, sampleRate = 48_000, ...hostOverrides } = {}) {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'setImmediate'] });
  jest.clearAllTimers();
  const context = new OfflineAudioContext(2, (durationMs * sampleRate) / 1000, sampleRate);
  Object.defineProperty(context, 'currentTime', { get: () => Date.now() / 1000 });
  const connectedNodes = deferDisconnections(context);
  const host = {
    context,
    session: { activateSession: jest.fn(async () => undefined), isRunning: jest.fn(() => true) },
    readBundledSamples: jest.fn(readBundledSamples),
    ...hostOverrides,
  };
  const output = createAudioOutput(host);
  const advanceTo = (timeMs) => jest.advanceTimersByTime(timeMs - Date.now());
  const waitForDecodes = trackDecodes(context);

  async function playTo(timeMs) {
    while (Date.now() < timeMs) {
      await waitForDecodes();
      advanceTo(Math.min(timeMs, Date.now() + DECODE_CHECK_INTERVAL_MS));
    }
  }

  return {
    host,
    output,
    connectedNodes,
    advanceTo,
    /** Like `advanceTo`, but lets the sections of a recording decode on the way. */
    playTo,
    /** Advances the audio clock without running JavaScript timers. */
    stallFor: (stallMs) => jest.setSystemTime(Date.now() + stallMs),
    createEngine(score, settings = {}) {
      const { notes } = score.drumParts[0];
      const engine = new PracticeEngine({ score, notes, output, settings, getSystemTimeMs: () => Date.now() });
      setInterval(() => engine.updatePlayback(), UPDATE_INTERVAL_MS);
      return engine;
    },
    /** Runs to the end and returns the left channel. */
    async renderSignal() {
      await playTo(durationMs);
      for (const { value: source } of context.createBufferSource.mock.results) source.applyLastStop();
      const buffer = await context.startRendering();
      const samples = new Float32Array(buffer.length);
      buffer.copyFromChannel(samples, 0);
      return createSignal(samples, sampleRate);
    },
  };
}
