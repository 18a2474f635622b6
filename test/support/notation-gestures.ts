import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { drawSheet } from '@/player/notation/draw-sheet';

import { advanceTime } from './render-app';

const GESTURE_END_DELAY_MS = 100;

/** Returns what the sheet's canvas draws now. */
export function getSheetDrawing() {
  const { scene, frame } = screen.UNSAFE_getByProps({ draw: drawSheet }).props;
  return { scene, frame: frame.get() };
}

/** Converts a point in staff spaces on the page to points in the view. */
export function convertToViewPoint({ x, y }) {
  const { scene, frame } = getSheetDrawing();
  return { x: scene.margin + x * scene.staffSpace, y: (y - frame.scrollY) * scene.staffSpace };
}

/** Returns the centre of a bar in or near the viewport. `barNumber` is one-based. */
export function getBarCenter(barNumber) {
  const system = getSheetDrawing().scene.systems.find(({ bars }) =>
    bars.some(({ barIndex }) => barIndex === barNumber - 1),
  );
  if (!system) throw new Error(`barNumber ${barNumber} is not near the viewport`);
  const { staffY, scale } = system.frame;
  const { left, right } = system.bars.find(({ barIndex }) => barIndex === barNumber - 1);
  return convertToViewPoint({ x: ((left + right) / 2) * scale, y: staffY });
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(GESTURE_END_DELAY_MS);
}

/** Touches `origin`, starts moving towards `via` and releases at `target`. */
export function dragOnSheet(origin, via, target, velocityY = 0) {
  const end = { ...target, translationX: target.x - origin.x, translationY: target.y - origin.y, velocityY };
  return fireGesture('sheet-pan', [
    { state: State.BEGAN, ...origin },
    { state: State.ACTIVE, ...via },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
}

/** Drags sideways from one bar and on to another. Bar numbers are one-based. */
export function dragLoop(firstBarNumber, lastBarNumber) {
  const origin = getBarCenter(firstBarNumber);
  return dragOnSheet(origin, { x: origin.x + 12, y: origin.y }, getBarCenter(lastBarNumber));
}

export function tapBar(barNumber) {
  return fireGesture('sheet-tap', [getBarCenter(barNumber)]);
}

export function pinchSheet(scale) {
  return fireGesture('sheet-pinch', [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { scale },
    { state: State.END, scale },
  ]);
}
