import { act, fireEvent, screen } from '@testing-library/react-native';

import { assignKitNote, markKitPadMissing } from '@/features/kit/edit-kit';
import { suggestProfile } from '@/lib/midi/built-in-profiles';
import { findKnownKit, getKitProfile } from '@/stores/kits/known-kits-store';

import { plugKit, renderAppWithKit, sendKitBytes, sendKitStroke, unplugKit } from '../../support/kit';
import { advanceTime, pressButton, pressControl } from '../../support/render-app';

const SNARE_NOTES = [37, 38, 40];

function getListedNotes(laneLabel) {
  const pattern = new RegExp(`^Remove note (\\d+) from ${laneLabel}$`);
  return screen.getAllByLabelText(pattern).map((chip) => Number(pattern.exec(chip.props.accessibilityLabel)[1]));
}

async function startLearning(laneLabel) {
  const services = await renderAppWithKit('/kit/mapping');
  await pressButton(`Learn ${laneLabel}`);
  return services;
}

describe('module picker', () => {
  test('offers 18 profiles and Custom', async () => {
    await renderAppWithKit('/kit/module');
    expect(screen.getAllByRole('radio')).toHaveLength(19);
  });

  test('selects the suggested profile', async () => {
    await renderAppWithKit('/kit/module');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Roland TD-17');
  });

  test('a second kit gets a custom profile of its own', async () => {
    const services = await renderAppWithKit('/kit/module');
    await pressControl('radio', 'Custom');
    await unplugKit(services);
    await plugKit(services, 'DTX502');
    await pressControl('radio', 'Custom');
    act(() => assignKitNote('DTX502', 38, { lane: 'ride', zone: 'bow' }));
    const profiles = ['TD-17', 'DTX502'].map((name) => getKitProfile(findKnownKit(name)));
    expect(profiles.map(({ name, mapping }) => [name, mapping[38]])).toEqual([
      ['Custom TD-17', 'snare'],
      ['Custom DTX502', 'ride'],
    ]);
  });

  test('a custom profile can be renamed', async () => {
    await renderAppWithKit('/kit/module');
    await pressControl('radio', 'Custom');
    await pressButton('Rename this profile');
    fireEvent.changeText(screen.getByLabelText('Profile name'), ' Garage ');
    await pressButton('Save');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Garage');
  });

  test('a selected profile maps the next hit', async () => {
    const services = await renderAppWithKit('/kit/module');
    await pressControl('radio', 'Yamaha DTXPLORER');
    await sendKitBytes(services, '99 21 64');
    expect(services.audioOutput.playDrum.mock.calls).toEqual([['kick', 100]]);
  });
});

describe('Learn', () => {
  test('adds a note and keeps the other notes of the lane', async () => {
    await sendKitStroke(await startLearning('Snare'), '99 1B 64');
    expect(getListedNotes('Snare')).toEqual([27, ...SNARE_NOTES]);
  });

  test('edits a custom copy of a built-in profile', async () => {
    await sendKitStroke(await startLearning('Snare'), '99 1B 64');
    expect(screen.getByText('TD-17 · Custom TD-17 profile')).toBeOnTheScreen();
    expect(suggestProfile('TD-17').mapping[27]).toBeUndefined();
  });

  test('moves a note from another lane', async () => {
    await sendKitStroke(await startLearning('Snare'), '99 30 64');
    expect(getListedNotes('Tom 1')).toEqual([50]);
  });

  test('takes the loudest note of a stroke with crosstalk', async () => {
    await sendKitStroke(await startLearning('Snare'), '99 30 20 1B 64');
    expect(getListedNotes('Snare')).toEqual([27, ...SNARE_NOTES]);
  });

  test('does not take the closing pedal for a hi-hat stroke', async () => {
    await sendKitStroke(await startLearning('Hi-hat'), '99 2C 50 2E 30');
    expect(screen.getByText('Hit the closed hi-hat')).toBeOnTheScreen();
  });

  test('assigns the selected zone', async () => {
    const services = await startLearning('Hi-hat');
    await pressControl('radio', 'Pedal');
    await sendKitStroke(services, '99 15 50');
    expect(screen.getByText('21 · Pedal')).toBeOnTheScreen();
  });

  test('reassigns a stick note that was learned as the pedal', async () => {
    const services = await startLearning('Hi-hat');
    act(() => assignKitNote('TD-17', 42, { lane: 'hihat', zone: 'pedal' }));
    await sendKitStroke(services, '99 2A 64');
    expect(screen.getByText('42 · Closed')).toBeOnTheScreen();
  });

  test('offers to reassign any other pedal note', async () => {
    await sendKitStroke(await startLearning('Hi-hat'), '99 2C 64');
    await pressButton('Assign note 44');
    expect(screen.getByText('44 · Closed')).toBeOnTheScreen();
  });

  test('restores a pad that was marked as missing', async () => {
    const services = await startLearning('Tom 3');
    act(() => markKitPadMissing('TD-17', { lane: 'tom3' }));
    await sendKitStroke(services, '99 2B 64');
    expect(screen.queryByText('Played on Tom 2')).toBeNull();
  });

  test('ignores a second device', async () => {
    const services = await startLearning('Snare');
    await plugKit(services, 'DTX502');
    await sendKitStroke(services, '99 1B 64', { deviceName: 'DTX502' });
    expect(screen.getByText('Hit the snare')).toBeOnTheScreen();
  });

  test('is cancelled by unplugging the kit', async () => {
    const services = await startLearning('Snare');
    await sendKitBytes(services, '99 1B 64');
    await unplugKit(services);
    await advanceTime(1000);
    expect(screen.getByText('Connect your kit to carry on')).toBeOnTheScreen();

    await plugKit(services);
    await sendKitStroke(services, '99 1B 64');
    expect(getListedNotes('Snare')).toEqual(SNARE_NOTES);
  });
});

test('a removed note no longer plays', async () => {
  const services = await renderAppWithKit('/kit/mapping');
  await pressButton('Remove note 40 from Snare');
  await sendKitBytes(services, '99 28 64');
  expect(getListedNotes('Snare')).toEqual([37, 38]);
  expect(services.audioOutput.playDrum).not.toHaveBeenCalled();
});

test('a double tap removes one note', async () => {
  await renderAppWithKit('/kit/mapping');
  await pressButton('Remove note 37 from Snare');
  await advanceTime(200);
  await pressButton('Remove note 38 from Snare');
  expect(getListedNotes('Snare')).toEqual([38, 40]);
});

test('Undo restores a removed note', async () => {
  await renderAppWithKit('/kit/mapping');
  await pressButton('Remove note 37 from Snare');
  await pressButton('Undo');
  expect(getListedNotes('Snare')).toEqual(SNARE_NOTES);
});

test('an unmapped note is offered for assignment', async () => {
  await sendKitBytes(await renderAppWithKit('/kit/mapping'), '99 1B 64');
  await pressButton('Assign note 27');
  await pressButton('Crash edge');
  expect(getListedNotes('Crash')).toContain(27);
  expect(screen.queryByText(/has no lane yet/)).toBeNull();
});

test('editing a second built-in profile keeps the first custom copy', async () => {
  await renderAppWithKit('/kit');
  await pressButton('Drum module');
  await pressControl('radio', 'Custom');
  await pressControl('radio', 'Roland TD-27');
  await pressButton('Back');
  await pressButton('Pad mapping');
  await pressButton('Remove note 40 from Snare');
  const { customProfiles } = findKnownKit('TD-17');
  expect(customProfiles.map(({ name, mapping }) => [name, mapping[40]])).toEqual([
    ['Custom TD-17', 'snare'],
    ['Custom TD-17 (2)', undefined],
  ]);
});

test('deleting a custom profile returns to the suggested one', async () => {
  await renderAppWithKit('/kit/mapping');
  await pressButton('Remove note 40 from Snare');
  await pressButton('Delete this profile');
  expect(getListedNotes('Snare')).toEqual(SNARE_NOTES);
});
