import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { isJudgedNote } from '@/lib/engine/accepted-lanes';
import { convertToAudioTimeMs } from '@/lib/engine/timeline';
import { LANE_LABELS } from '@/lib/score/lanes';
import { useActiveSessionStore } from '@/player/session/active-session';

import { advanceTime } from './render-app';

export function getActiveSession() {
  return useActiveSessionStore.getState().session;
}

function getPadCenter(name) {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByLabelText(`${name} pad`).props.style);
  return { locationX: left + width / 2, locationY: top + height / 2 };
}

/** Returns a `tapPads` for a series of taps on one layout. It finds each view once, as a query walks the whole tree. */
export function createPadTapper() {
  let surface;
  const padCenters = {};
  return (...names) => {
    surface ??= screen.getByLabelText('Playing surface');
    for (const name of names) padCenters[name] ??= getPadCenter(name);
    const changedTouches = names.map((name) => ({ ...padCenters[name], target: 1, timestamp: performance.now() }));
    fireEvent(surface, 'touchStart', { nativeEvent: { target: 1, changedTouches } });
  };
}

/** Touches the centres of the named pads at the same instant. */
export function tapPads(...names) {
  createPadTapper()(...names);
}

function advanceToTime(timeMs) {
  return act(() => jest.advanceTimersByTimeAsync(Math.max(0, Math.round(timeMs - performance.now()))));
}

/** Waits until running playback has scheduled the segment after its demo and count-in, and returns it. */
export async function waitForPlaySegment() {
  const session = getActiveSession();
  for (;;) {
    const { segments } = session.getTimeline();
    if (segments.length === 0) throw new Error('Playback is not running');
    const segment = segments.find(({ kind }) => kind === 'play');
    if (segment) return segment;
    await advanceToTime(performance.now() + 100);
  }
}

/**
 * Taps every note of running playback on the pads, then waits for the end of the piece or the loop pass.
 * `getErrorMs` returns each hit's timing error, or null to leave the note out.
 */
export async function playAllNotes(getErrorMs: (note, index) => number | null = () => 0) {
  const segment = await waitForPlaySegment();
  const hits = getActiveSession()
    .notes.filter(
      (note) => isJudgedNote(note) && note.timeMs >= segment.scoreStartMs && note.timeMs < segment.scoreEndMs,
    )
    .map((note, index) => ({ note, errorMs: getErrorMs(note, index) }))
    .filter(({ errorMs }) => errorMs !== null)
    .map(({ note, errorMs }) => ({ lane: note.lane, timeMs: convertToAudioTimeMs(segment, note.timeMs) + errorMs }))
    .sort((first, second) => first.timeMs - second.timeMs);
  const tapPad = createPadTapper();
  for (const { lane, timeMs } of hits) {
    await advanceToTime(timeMs);
    tapPad(LANE_LABELS[lane]);
  }
  await advanceToTime(segment.audioEndMs);
  await advanceTime(500);
}
