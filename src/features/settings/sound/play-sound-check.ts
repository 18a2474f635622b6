import type { DrumVoice } from '@/lib/score/voices';
import { prepareAudio } from '@/player/session/prepare-audio';
import type { AudioOutput } from '@/services/audio/audio-output';
import { useSettingsStore } from '@/stores/settings-store';

const START_DELAY_MS = 100;
const BEAT_DURATION_MS = 500;
const VELOCITY = 100;
const VOICES_BY_BEAT: DrumVoice[][] = [
  ['kick', 'crash'],
  ['snare', 'hihatClosed'],
  ['kick', 'hihatClosed'],
  ['snare', 'hihatClosed'],
];

/** Plays one bar of drums and metronome at the current volumes. With `useKitSounds` it plays only the metronome. */
export async function playSoundCheck(audioOutput: AudioOutput): Promise<void> {
  if (!(await prepareAudio(audioOutput, []))) return;
  audioOutput.stopScheduledSounds();
  const hasDrums = !useSettingsStore.getState().useKitSounds;
  const startMs = audioOutput.getCurrentTimeMs() + START_DELAY_MS;
  VOICES_BY_BEAT.forEach((voices, beatIndex) => {
    const timeMs = startMs + beatIndex * BEAT_DURATION_MS;
    audioOutput.scheduleClick(beatIndex === 0 ? 'accent' : 'beat', timeMs);
    if (hasDrums) voices.forEach((voice) => audioOutput.scheduleDrum(voice, VELOCITY, timeMs));
  });
}
