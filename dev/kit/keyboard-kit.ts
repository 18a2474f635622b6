import type { DrumVoice } from '@/lib/score/voices';

import type { FakeMidiInput } from './fake-midi-input';

export const KEY_VOICES: Partial<Record<string, DrumVoice>> = {
  KeyA: 'crash',
  KeyS: 'hihatClosed',
  KeyD: 'snare',
  KeyF: 'kick',
  KeyJ: 'tom1',
  KeyK: 'tom2',
  KeyL: 'tom3',
  Semicolon: 'ride',
  KeyW: 'hihatOpen',
  KeyX: 'hihatPedal',
  KeyE: 'sideStick',
  KeyP: 'rideBell',
};

export const KEYBOARD_HELP =
  'Keys: A crash, S hi-hat, D snare, F kick, J K L toms, ; ride, W open hi-hat, X pedal, E cross-stick, P bell. Shift plays a ghost note.';

const GHOST_VELOCITY = 30;

/** Plays the fake kit from the browser's keyboard. Returns the function that stops it. */
export function listenToKeyboard(midiInput: FakeMidiInput): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const voice = KEY_VOICES[event.code];
    const isShortcut = event.metaKey || event.ctrlKey || event.altKey;
    if (!voice || event.repeat || isShortcut || event.target instanceof HTMLInputElement) return;
    midiInput.playVoice(voice, { timestampMs: event.timeStamp, velocity: event.shiftKey ? GHOST_VELOCITY : undefined });
  }

  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
