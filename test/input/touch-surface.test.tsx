import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TouchSurface } from '@/input/touch-surface';

function renderSurface(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onTouch = jest.fn();
  render(<TouchSurface onTouch={onTouch} />);
  return onTouch;
}

function startTouch(nativeEvent) {
  fireEvent(screen.getByLabelText('Playing surface'), 'touchStart', { nativeEvent });
}

afterEach(() => jest.restoreAllMocks());

test('on Android, a later finger with the stale location of the first is reported where it landed', () => {
  const onTouch = renderSurface('android');
  startTouch({ touches: [{}], pageX: 110, pageY: 320, locationX: 10, locationY: 20, timestamp: 1 });
  startTouch({ touches: [{}, {}], pageX: 600, pageY: 400, locationX: 10, locationY: 20, timestamp: 2 });
  expect(onTouch).toHaveBeenLastCalledWith({ x: 500, y: 100, timestampMs: 2 });
});

test('on iOS, a simultaneous touch on another view is ignored', () => {
  const onTouch = renderSurface('ios');
  const changedTouches = [1, 2].map((target) => ({ target, locationX: 10 * target, locationY: 0, timestamp: 5 }));
  startTouch({ target: 1, changedTouches });
  expect(onTouch.mock.calls).toEqual([[{ x: 10, y: 0, timestampMs: 5 }]]);
});
