import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { START_DELAY_MS } from '@/lib/engine/practice-engine';

import { createFakeAudioBytes } from '../../support/fake-audio-output';
import { VIDEO_LOAD_DURATION_MS } from '../../support/fake-video-embed';
import { renderSong } from '../../support/game';
import { renderAppWithFiles } from '../../support/library';
import { tapPads } from '../../support/play-pads';
import { adjustSlider, advanceTime, pressButton, pressControl, renderApp, restartApp } from '../../support/render-app';

const TRACK_DURATION_MS = 4000;
const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const SUSPENSIONS = [
  ['backgrounding', () => act(() => appStateListeners.forEach((listener) => listener('background')))],
  ['an interruption', (audioOutput) => act(() => audioOutput.emitInterruption())],
  ['leaving', () => pressButton('Close player')],
];

async function chooseSource(name) {
  await pressButton('Backing');
  await pressControl('radio', name);
}

async function openTrack(bytes = createFakeAudioBytes(TRACK_DURATION_MS)) {
  const services = await renderAppWithFiles('/play/jam', { 'Blues.mp3': bytes });
  await chooseSource('Local audio file');
  await pressControl('radio', 'Blues');
  return services;
}

async function submitLink(text) {
  await chooseSource('Video link');
  fireEvent.changeText(screen.getByLabelText('Link to a video'), text);
  await pressButton('Load video');
  await advanceTime(VIDEO_LOAD_DURATION_MS);
}

function getIntervalsMs(sounds) {
  return sounds.slice(1).map((sound, index) => Math.round(sound.timeMs - sounds[index].timeMs));
}

describe('backing track', () => {
  test('an empty library offers an import', async () => {
    await renderApp('/play/jam');
    await chooseSource('Local audio file');
    expect(screen.getByText('No backing tracks yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import files' })).toBeEnabled();
  });

  test.each([
    ['an undecodable', 'not audio', /can’t be played/],
    ['a 21-minute', createFakeAudioBytes(21 * 60_000), /limit of 20 minutes/],
  ])('%s file shows the reason', async (_, bytes, expectedMessage) => {
    await openTrack(bytes);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('playback continues while the user looks at the video tab', async () => {
    await openTrack();
    await pressButton('Play track');
    await chooseSource('Video link');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Pause track' })).toBeOnTheScreen();
  });

  test('a deleted file is reported as missing', async () => {
    const services = await openTrack();
    await services.fileStore.libraryDirectory.deleteEntry('Blues.mp3');
    await restartApp(services, '/play/jam');
    expect(screen.getByText(/no longer in the app folder/)).toBeOnTheScreen();
  });

  test('playback stops and rewinds at the end', async () => {
    await openTrack();
    await pressButton('Play track');
    await advanceTime(TRACK_DURATION_MS + 500);
    expect(screen.getByRole('button', { name: 'Play track' })).toBeOnTheScreen();
    expect(screen.getByText('0:00 / 0:04')).toBeOnTheScreen();
  });

  test('seeking continues from the new position', async () => {
    const { audioOutput } = await openTrack();
    await pressButton('Play track');
    await adjustSlider('Track position', 3);
    expect(audioOutput.getRecordingSpans()).toMatchObject([{ positionMs: 3000, durationMs: 1000 }]);
  });

  async function toggleRepeat() {
    await pressButton('Speed: 100 %');
    await pressControl('switch', 'Repeat the track');
    await pressButton('Close');
  }

  test('Repeat loops the whole track', async () => {
    const { audioOutput } = await openTrack();
    await toggleRepeat();
    await pressButton('Play track');
    await advanceTime(2 * TRACK_DURATION_MS + 1500);
    expect(audioOutput.getRecordingSpans()).toMatchObject([{ loop: { startMs: 0, endMs: TRACK_DURATION_MS } }]);
    expect(screen.getByText('0:01 / 0:04')).toBeOnTheScreen();
  });

  test('turning Repeat off plays on to the end of the track', async () => {
    const { audioOutput } = await openTrack();
    await toggleRepeat();
    await pressButton('Play track');
    await advanceTime(TRACK_DURATION_MS + 1000);
    await toggleRepeat();
    expect(audioOutput.getRecordingSpans()[1]).toMatchObject({ positionMs: 1000, durationMs: 3000, loop: undefined });
  });

  test('a change of speed continues from the same position', async () => {
    const { audioOutput } = await openTrack();
    await pressButton('Play track');
    await advanceTime(1000);
    await pressButton('Speed: 100 %');
    await pressButton('Decrease speed');
    const [first, second] = audioOutput.getRecordingSpans();
    expect(second).toMatchObject({ timeMs: first.timeMs + first.durationMs, positionMs: first.durationMs, rate: 0.95 });
  });

  test('marking A and B while playing returns to A and loops the passage', async () => {
    const { audioOutput } = await openTrack();
    await pressButton('Play track');
    await advanceTime(1000 + START_DELAY_MS);
    await pressControl('switch', 'A–B loop');
    await advanceTime(1500);
    await pressControl('switch', 'Set B, the end of the loop');
    expect(audioOutput.getRecordingSpans().at(-1)).toMatchObject({
      positionMs: 1000,
      loop: { startMs: 1000, endMs: 2500 },
    });
  });

  test('a song plays without its drum stem', async () => {
    const { audioOutput } = await renderSong('/play/jam');
    await chooseSource('Local audio file');
    await pressControl('radio', 'Backbeat');
    expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.ogg': 1 });
  });

  test('the track and its volume are restored after a restart', async () => {
    const services = await openTrack();
    await adjustSlider('Track volume', -6);
    await restartApp(services, '/play/jam');
    expect(services.audioOutput.getLoadedRecording().volume).toBe(0.5);
  });

  test.each(SUSPENSIONS)('%s silences the track and the metronome and releases the buffers', async (_, suspendJam) => {
    const { audioOutput } = await openTrack();
    await pressButton('Play track');
    await pressControl('switch', 'Metronome');
    await advanceTime(1000);
    await suspendJam(audioOutput);
    await advanceTime(2000);
    expect(audioOutput.getLoadedRecording()).toBeNull();
    expect(audioOutput.getRecordingSpans()[0].durationMs).toBeLessThan(1000);
    expect(audioOutput.getSounds('click')).toHaveLength(2);
  });

  test('Play after an interruption reloads the track at the same position', async () => {
    const { audioOutput } = await openTrack();
    await pressButton('Play track');
    await advanceTime(1500);
    act(() => audioOutput.emitInterruption());
    await pressButton('Play track');
    const [firstSpan, secondSpan] = audioOutput.getRecordingSpans();
    expect(secondSpan.positionMs).toBe(firstSpan.durationMs);
  });
});

describe('metronome', () => {
  test('it clicks at the tapped tempo', async () => {
    const { audioOutput } = await renderApp('/play/jam');
    await pressButton('Metronome options');
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
      await pressButton('Tap tempo');
      await advanceTime(400);
    }
    await pressButton('Close');
    await pressControl('switch', 'Metronome');
    await advanceTime(2000);
    expect(screen.getByText('150 BPM')).toBeOnTheScreen();
    expect(new Set(getIntervalsMs(audioOutput.getSounds('click')))).toEqual(new Set([400]));
  });

  test('starting, retiming and stopping it does not affect the track', async () => {
    const { audioOutput } = await openTrack();
    await pressButton('Play track');
    await pressControl('switch', 'Metronome');
    await advanceTime(1000);
    await pressButton('Increase tempo');
    await pressControl('switch', 'Metronome');
    expect(audioOutput.getRecordingSpans()).toMatchObject([{ positionMs: 0, durationMs: TRACK_DURATION_MS }]);
  });

  test('playing, seeking and pausing the track drops no click', async () => {
    const { audioOutput } = await openTrack();
    await pressControl('switch', 'Metronome');
    await pressButton('Play track');
    await advanceTime(1000);
    await adjustSlider('Track position', 1);
    await pressButton('Pause track');
    await advanceTime(2000);
    expect(getIntervalsMs(audioOutput.getSounds('click')).slice(0, 5)).toEqual([600, 600, 600, 600, 600]);
  });
});

describe('video', () => {
  test('a link loads as https: while the pads keep sounding', async () => {
    const { audioOutput } = await renderApp('/play/jam');
    await submitLink('  http://video.example/watch ');
    tapPads('Snare');
    expect(screen.getByLabelText('Video page')).toHaveTextContent('https://video.example/watch');
    expect(audioOutput.playDrum).toHaveBeenCalledWith('snare', 127);
  });

  test('text that is not a web link is refused with a reason', async () => {
    await renderApp('/play/jam');
    await submitLink('file:///video.mp4');
    expect(screen.getByText(/Only web links work here/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Video page')).toBeNull();
  });

  test('Retry loads the page after "Needs internet"', async () => {
    const { videoEmbed } = await renderApp('/play/jam');
    videoEmbed.setOnline(false);
    await submitLink('video.example');
    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    videoEmbed.setOnline(true);
    await pressButton('Retry');
    await advanceTime(VIDEO_LOAD_DURATION_MS);
    expect(screen.getByLabelText('Video page')).toBeOnTheScreen();
  });

  test('enlarging the page keeps it loaded', async () => {
    await renderApp('/play/jam');
    await submitLink('video.example');
    const page = screen.getByLabelText('Video page');
    await pressButton('Enlarge video');
    expect(screen.getByRole('button', { name: 'Shrink video' })).toBeOnTheScreen();
    expect(page).toBeOnTheScreen();
  });

  test('the output mixes with other audio only while a video is chosen', async () => {
    const { audioOutput } = await renderApp('/play/jam');
    await submitLink('video.example');
    await chooseSource('None');
    expect(audioOutput.setMixingWithOthers.mock.calls).toEqual([[true], [false]]);
  });

  test.each(SUSPENSIONS)('%s unloads the page', async (_, suspendJam) => {
    const { audioOutput } = await renderApp('/play/jam');
    await submitLink('video.example');
    await suspendJam(audioOutput);
    expect(screen.queryByLabelText('Video page')).toBeNull();
  });
});
