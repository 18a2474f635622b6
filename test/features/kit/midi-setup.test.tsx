import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { LANE_IDS } from '@/lib/score/lanes';
import { findKnownKit, updateKitTiming, updateKnownKit } from '@/stores/kits/known-kits-store';
import { useSettingsStore } from '@/stores/settings-store';

import { DISCOVERY_DELAY_MS, SCAN_DURATION_MS } from '../../../dev/kit/fake-midi-input';
import { createTestServices } from '../../support/create-test-services';
import { hitKit, plugKit, renderAppWithKit, sendKitBytes } from '../../support/kit';
import {
  adjustSlider,
  advanceTime,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/render-app';

const SCAN_BUTTON = 'Scan for Bluetooth kits';

function renderSetup(fakeState = {}) {
  const services = createTestServices();
  services.midiInput.store.setState(fakeState);
  return renderApp('/kit', { services });
}

describe('inputs', () => {
  test('a plugged kit replaces the no-devices state', async () => {
    const services = await renderSetup();
    expect(screen.getByText('No MIDI devices')).toBeOnTheScreen();
    await plugKit(services);
    expect(screen.getByText('USB · Connected')).toBeOnTheScreen();
    expect(screen.queryByText('No MIDI devices')).toBeNull();
  });

  test('the rows that need a kit appear when one is plugged in', async () => {
    const services = await renderSetup();
    expect(screen.queryByRole('button', { name: 'Pad mapping' })).toBeNull();
    await plugKit(services);
    expect(screen.getByRole('button', { name: 'Pad mapping' })).toBeOnTheScreen();
  });

  test('a disconnected kit stays listed and is silent', async () => {
    const services = await renderAppWithKit('/kit');
    await pressButton('Disconnect TD-17');
    await hitKit(services, 'snare');
    expect(screen.getByText('USB · Not connected')).toBeOnTheScreen();
    expect(services.audioOutput.playDrum).not.toHaveBeenCalled();
  });

  test('a failed connection is explained and can be retried', async () => {
    const services = await renderSetup({ isFailing: true });
    await plugKit(services);
    expect(screen.getByText(/Couldn’t connect to TD-17/)).toBeOnTheScreen();
    services.midiInput.store.setState({ isFailing: false });
    await pressButton('Connect TD-17');
    expect(screen.getByText('USB · Connected')).toBeOnTheScreen();
  });

  test('the user chooses which of two kits to set up', async () => {
    await plugKit(await renderAppWithKit('/kit'), 'DTX502');
    await pressControl('radio', 'DTX502');
    expect(screen.getByRole('button', { name: 'Drum module' })).toHaveTextContent(/Yamaha DTX502/);
  });

  test('the setup card leaves Home once MIDI Setup has shown a kit', async () => {
    await renderAppWithKit('/');
    await pressButton('Set up my kit');
    await pressButton('Back');
    expect(screen.queryByRole('button', { name: 'Set up my kit' })).toBeNull();
  });

  test('the setup card names a kit that is already connected', async () => {
    await renderAppWithKit('/');
    expect(screen.getByText('TD-17 is connected')).toBeOnTheScreen();
  });
});

describe('forgetting a kit', () => {
  async function removeAdjustedKit() {
    await renderAppWithKit('/kit');
    act(() => updateKnownKit('TD-17', { missingLanes: ['tom3'] }));
    await pressButton('Forget TD-17');
  }

  test('clears its settings', async () => {
    await removeAdjustedKit();
    await pressButton('Connect TD-17');
    expect(findKnownKit('TD-17').missingLanes).toEqual([]);
  });

  test('can be undone', async () => {
    await removeAdjustedKit();
    await pressButton('Undo');
    expect(screen.getByText('USB · Connected')).toBeOnTheScreen();
    expect(findKnownKit('TD-17').missingLanes).toEqual(['tom3']);
  });
});

describe('status', () => {
  const READY_TEXT = 'Checked, calibrated and ready to play.';

  async function renderCheckedKit() {
    await renderAppWithKit('/kit');
    act(() => updateKnownKit('TD-17', { checkedLanes: [...LANE_IDS] }));
  }

  test('a nudged offset is not called a calibration', async () => {
    await renderCheckedKit();
    await pressButton('Calibrate');
    await pressButton('Increase offset');
    await pressButton('Close player');
    expect(screen.getByText('+1 ms by hand')).toBeOnTheScreen();
    expect(screen.queryByText(READY_TEXT)).toBeNull();
  });

  test('a new module asks for a new pad check', async () => {
    await renderCheckedKit();
    act(() => updateKitTiming({ name: 'TD-17', transport: 'usb' }, { isCalibrated: true }));
    expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
    await pressButton('Drum module');
    await pressControl('radio', 'Yamaha DTX502');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Check my pads' })).toBeOnTheScreen();
  });
});

describe('Bluetooth', () => {
  test('a scan finds a kit that the user connects', async () => {
    await renderSetup();
    await pressButton(SCAN_BUTTON);
    expect(screen.getByText('Looking for kits nearby…')).toBeOnTheScreen();
    await advanceTime(DISCOVERY_DELAY_MS);
    await pressButton('Connect EFNOTE 5');
    expect(screen.getByText('Bluetooth · Connected')).toBeOnTheScreen();
  });

  test('a scan can be stopped', async () => {
    await renderSetup();
    await pressButton(SCAN_BUTTON);
    await pressButton('Stop scanning');
    expect(screen.getByRole('button', { name: SCAN_BUTTON })).toBeEnabled();
    expect(screen.queryByText(/No Bluetooth kit found/)).toBeNull();
  });

  test.each([
    [{ isBluetoothKitInRange: false }, /No Bluetooth kit found/],
    [{ isFailing: true }, /The scan didn’t work/],
  ])('a scan with %j says %s', async (fakeState, message) => {
    await renderSetup(fakeState);
    await pressButton(SCAN_BUTTON);
    await advanceTime(SCAN_DURATION_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  describe.each([
    ['denied', /needs Bluetooth permission/],
    ['off', /Switch Bluetooth on/],
    ['unsupported', /Not available on this device/],
  ])('in the state %s', (bluetoothState, reason) => {
    beforeEach(async () => plugKit(await renderSetup({ bluetoothState })));

    test('the scan is disabled with a reason', () => {
      expect(screen.getByRole('button', { name: SCAN_BUTTON })).toBeDisabled();
      expect(screen.getByText(reason)).toBeOnTheScreen();
    });

    test('a USB kit connects', () => {
      expect(screen.getByText('USB · Connected')).toBeOnTheScreen();
    });
  });

  test('switching Bluetooth on enables the scan', async () => {
    const { midiInput } = await renderSetup({ bluetoothState: 'off' });
    act(() => midiInput.store.setState({ bluetoothState: 'ready' }));
    expect(screen.getByRole('button', { name: SCAN_BUTTON })).toBeEnabled();
  });
});

describe('monitor and trigger filters', () => {
  function getMonitorRows() {
    return screen.getAllByLabelText(/^Note \d+, lane/).map((row) => row.props['aria-label']);
  }

  test('the monitor gives the reason for each note that is not a hit', async () => {
    await sendKitBytes(await renderAppWithKit('/kit'), '99 26 64 26 1E 30 09 2C 50 1B 64 F8 FE');
    expect(getMonitorRows()).toEqual([
      'Note 27, lane None, velocity 100: Not assigned',
      'Note 44, lane Hi-hat, velocity 80: Pedal, not a hit',
      'Note 48, lane Tom 1, velocity 9: Too soft',
      'Note 38, lane Snare, velocity 30: Double trigger',
      'Note 38, lane Snare, velocity 100: Hit',
    ]);
  });

  test('the monitor keeps only the latest notes', async () => {
    await sendKitBytes(await renderAppWithKit('/kit'), '99 26 64 '.repeat(50));
    expect(getMonitorRows()).toHaveLength(6);
  });

  describe('after a phone that has received an unmapped note rotates', () => {
    beforeEach(async () => {
      const services = await renderApp('/kit', { window: PHONE_WINDOW });
      await plugKit(services);
      await sendKitBytes(services, '99 1B 64');
    });

    function rotatePhone() {
      const window = { ...PHONE_WINDOW, width: PHONE_WINDOW.height, height: PHONE_WINDOW.width };
      act(() => Dimensions.set({ window, screen: window }));
    }

    test('the monitor keeps its notes', () => {
      rotatePhone();
      expect(getMonitorRows()).toEqual(['Note 27, lane None, velocity 100: Not assigned']);
    });

    test('the assignment sheet stays open', async () => {
      await pressButton('Assign note 27');
      rotatePhone();
      expect(screen.getByText('What should note 27 play?')).toBeOnTheScreen();
    });
  });

  test('a minimum velocity applies to its lane only', async () => {
    const services = await renderAppWithKit('/kit/triggers');
    await pressControl('radio', 'Kick');
    await adjustSlider('Minimum velocity', 2);
    await sendKitBytes(services, '99 24 10 26 10');
    expect(getMonitorRows()).toEqual([
      'Note 38, lane Snare, velocity 16: Hit',
      'Note 36, lane Kick, velocity 16: Too soft',
    ]);
  });

  test('a reset restores the default filters', async () => {
    await renderAppWithKit('/kit/triggers');
    await adjustSlider('Retrigger interval', 2);
    expect(screen.getByText('17 ms')).toBeOnTheScreen();
    await pressButton('Reset all filters');
    expect(screen.getByText('15 ms')).toBeOnTheScreen();
  });

  test('a reset restores the closed pedal position', async () => {
    await renderAppWithKit('/kit/triggers');
    await pressControl('radio', 'Hi-hat');
    await adjustSlider('Closed pedal position', -2);
    await pressButton('Reset all filters');
    expect(screen.getByText('75')).toBeOnTheScreen();
  });

  test('the closed pedal position changes the hi-hat voice', async () => {
    const services = await renderAppWithKit('/kit/triggers');
    await pressControl('radio', 'Hi-hat');
    await adjustSlider('Closed pedal position', -2);
    await sendKitBytes(services, 'B9 04 49 99 2E 60');
    expect(services.audioOutput.playDrum.mock.calls).toEqual([['hihatClosed', 96]]);
  });
});

describe('own kit sounds', () => {
  test('the switch mutes the drum voices', async () => {
    const services = await renderAppWithKit('/kit');
    await pressControl('switch', 'Use own kit sounds');
    await hitKit(services, 'snare', 'hihatPedal');
    expect(useSettingsStore.getState().useKitSounds).toBe(true);
    expect(services.audioOutput.playDrum).not.toHaveBeenCalled();
  });

  test('the test sound is four clicks, also after a second press', async () => {
    const { audioOutput } = await renderApp('/kit/sounds');
    await pressButton('Play test sound');
    await pressButton('Play test sound');
    expect(audioOutput.sounds.map(({ kind }) => kind)).toEqual(['accent', 'beat', 'beat', 'beat']);
  });
});
