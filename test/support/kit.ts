import { act } from '@testing-library/react-native';

import { STROKE_DURATION_MS } from '@/input/kit/use-struck-note';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { getGestureLanes, type KitGesture } from '@/lib/practice/kit-gestures';
import { type DrumVoice, getDrumVoice } from '@/lib/score/voices';

import { getActiveSession } from './play-pads';
import { advanceTime, renderApp } from './render-app';
import { parseHexBytes } from '../../dev/kit/parse-hex-bytes';
import { replayActiveSession } from '../../dev/kit/replay-active-session';
import type { ReplayOptions } from '../../dev/kit/replay-notes';

const POLL_INTERVAL_MS = 250;

let stopReplay;

/** Plugs in a USB kit, "TD-17" by default, and waits until the app has connected it. */
export async function plugKit({ midiInput }, deviceName?: string) {
  await act(async () => midiInput.plugDevice(deviceName));
  await advanceTime(0);
}

/** Starts the app at `url` with the kit connected, and returns the services. */
export async function renderAppWithKit(url: string, options?) {
  const services = await renderApp(url, options);
  await plugKit(services);
  return services;
}

export async function unplugKit({ midiInput }, deviceName?: string) {
  await act(async () => midiInput.unplugDevice(deviceName));
  await advanceTime(0);
}

/** Strikes `voices` at the same instant. The retrigger filter drops a repeat of a lane within 15 ms. */
export async function hitKit({ midiInput }, ...voices: DrumVoice[]) {
  act(() => voices.forEach((voice) => midiInput.playVoice(voice)));
  await advanceTime(0);
}

/** Sends `hexText`, such as "99 26 64". `options` are `deviceName`, `timestampMs` and `receivedAtMs`. */
export async function sendKitBytes({ midiInput }, hexText: string, options = {}) {
  act(() => midiInput.sendBytes(parseHexBytes(hexText), options));
  await advanceTime(0);
}

/** Sends `hexText` and waits until Learn or the pad check has treated it as one stroke. */
export async function sendKitStroke(services, hexText: string, options = {}) {
  await sendKitBytes(services, hexText, options);
  await advanceTime(STROKE_DURATION_MS);
}

/** Plugs in the kit and makes it play along with every run until the test ends. A second call replaces the options. */
export async function startKitReplay(services, options?: ReplayOptions) {
  await plugKit(services);
  stopKitReplay();
  stopReplay = replayActiveSession(services.midiInput, options);
}

export function stopKitReplay() {
  stopReplay?.();
}

afterEach(stopKitReplay);

/** Advances the clock until running playback finishes or pauses. */
export async function waitForRunEnd(timeoutMs = 300_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (isRunningStatus(getActiveSession().getState().status)) {
    if (performance.now() > deadlineMs) throw new Error(`Playback is still running after timeoutMs ${timeoutMs}`);
    await advanceTime(POLL_INTERVAL_MS);
  }
  // Worklets queued in the last fake tick are due 1 ms later, and must run before those of an unmount.
  await advanceTime(1);
}

/** Rests, plays the four pads of `gesture` and rests until it takes effect. */
export async function playKitGesture(services, gesture: KitGesture) {
  await advanceTime(1000);
  for (const lane of getGestureLanes(gesture, {})) {
    await hitKit(services, getDrumVoice(lane));
    await advanceTime(300);
  }
  await advanceTime(400);
}
