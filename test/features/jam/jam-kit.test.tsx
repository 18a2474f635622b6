import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PadView } from '@/player/pads/pad-view';
import { updatePlayerOptions } from '@/stores/player-options-store';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { useResumeStore } from '@/stores/resume-store';

import { hitKit, plugKit } from '../../support/kit';
import { tapPads } from '../../support/play-pads';
import { advanceTime, pressButton, pressControl, renderApp, restartApp } from '../../support/render-app';

function getPadFrame(name) {
  const { left, top, width } = StyleSheet.flatten(screen.getByLabelText(`${name} pad`).props.style);
  return { left: Math.round(left), top: Math.round(top), width: Math.round(width) };
}

function runPadAction(name, actionName) {
  fireEvent(screen.getByRole('radio', { name: `${name} pad` }), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getLitPadLabels() {
  const { pads, hitLevels } = screen.UNSAFE_getByType(PadView).props;
  return pads.filter((pad) => hitLevels.get()[pad.id] > 0).map((pad) => pad.label);
}

async function openEditor() {
  const services = await renderApp('/play/jam');
  await pressButton('Edit kit');
  return services;
}

describe('playing', () => {
  test('simultaneous touches sound each pad', async () => {
    const { audioOutput } = await renderApp('/play/jam');
    tapPads('Kick', 'Open hat');
    expect(audioOutput.playDrum.mock.calls).toEqual([
      ['kick', 127],
      ['hihatOpen', 127],
    ]);
  });

  test('a strike on the rim is a ghost note', async () => {
    const { audioOutput } = await renderApp('/play/jam');
    const { left, top, width } = getPadFrame('Snare');
    const changedTouches = [{ locationX: left + width / 2, locationY: top + width + 2, target: 1, timestamp: 0 }];
    fireEvent(screen.getByLabelText('Playing surface'), 'touchStart', { nativeEvent: { target: 1, changedTouches } });
    expect(audioOutput.playDrum).toHaveBeenCalledWith('snare', 45);
  });

  test.each([
    ['hihatClosed', 'Hi-hat'],
    ['rideBell', 'Ride'],
  ])('a kit hit of %s lights the %s pad', async (voice, expectedLabel) => {
    const services = await renderApp('/play/jam');
    await plugKit(services);
    await hitKit(services, voice);
    await advanceTime(60);
    expect(getLitPadLabels()).toEqual([expectedLabel]);
  });

  test('leaving records the playing time once', async () => {
    await renderApp('/play/jam');
    tapPads('Kick');
    await advanceTime(2000);
    tapPads('Snare');
    await pressButton('Close player');
    expect(useHistoryStore.getState().practiceMsByKind).toEqual({ jam: 2000 });
  });

  test('an interruption silences ringing pads', async () => {
    const { audioOutput } = await renderApp('/play/jam');
    act(() => audioOutput.emitInterruption());
    expect(audioOutput.stopLiveDrums).toHaveBeenCalled();
  });

  test('Jam becomes the resume activity', async () => {
    await renderApp('/play/jam');
    expect(useResumeStore.getState().activity).toEqual({ kind: 'jam', backingSource: 'none' });
  });
});

describe('editing with a screen reader', () => {
  test('a moved and resized pad is restored after a restart', async () => {
    const services = await openEditor();
    const { left, top, width } = getPadFrame('Snare');
    runPadAction('Snare', 'moveUp');
    runPadAction('Snare', 'shrink');
    await restartApp(services, '/play/jam');
    expect(getPadFrame('Snare')).toEqual({ left: left + 10, top: top - 10, width: width - 20 });
  });

  test('a pad does not shrink below 44 points', async () => {
    await openEditor();
    for (let step = 0; step < 12; step++) runPadAction('Snare', 'shrink');
    expect(getPadFrame('Snare').width).toBe(44);
  });

  test('a pad plays its assigned voice', async () => {
    const { audioOutput } = await openEditor();
    runPadAction('Snare', 'activate');
    await pressButton('Sound');
    await pressControl('radio', 'Side stick');
    await pressButton('Done');
    tapPads('Side stick');
    expect(audioOutput.playDrum).toHaveBeenLastCalledWith('sideStick', 127);
  });

  test('an added pad is selected', async () => {
    await openEditor();
    await pressButton('Add pad');
    await pressControl('radio', 'Ride bell');
    expect(screen.getByRole('radio', { name: 'Ride bell pad' })).toBeChecked();
  });

  test('Undo restores a removed pad', async () => {
    await openEditor();
    const expectedFrame = getPadFrame('Crash');
    runPadAction('Crash', 'activate');
    await pressButton('Remove');
    expect(screen.queryByLabelText('Crash pad')).toBeNull();
    await pressButton('Undo');
    expect(getPadFrame('Crash')).toEqual(expectedFrame);
  });

  test('the last pad cannot be removed', async () => {
    await openEditor();
    await pressButton('Presets');
    await pressControl('radio', 'Compact');
    for (const name of ['Crash', 'Ride', 'Hi-hat', 'Kick', 'Snare']) {
      runPadAction(name, 'activate');
      await pressButton('Remove');
    }
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  test('choosing the same preset again discards the edits', async () => {
    await openEditor();
    await pressButton('Presets');
    await pressControl('radio', 'Compact');
    const expectedFrame = getPadFrame('Hi-hat');
    runPadAction('Hi-hat', 'moveLeft');
    await pressButton('Presets');
    await pressControl('radio', 'Compact');
    expect(getPadFrame('Hi-hat')).toEqual(expectedFrame);
  });

  test('the left-handed setting puts the hi-hat right of the snare', async () => {
    await openEditor();
    act(() => updatePlayerOptions({ isLeftHanded: true }));
    expect(getPadFrame('Hi-hat').left).toBeGreaterThan(getPadFrame('Snare').left);
  });

  test('a pad of a left-handed kit moves in the direction chosen', async () => {
    await openEditor();
    act(() => updatePlayerOptions({ isLeftHanded: true }));
    const initialLeft = getPadFrame('Snare').left;
    runPadAction('Snare', 'moveLeft');
    expect(getPadFrame('Snare').left).toBeLessThan(initialLeft);
  });
});
