import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { inputEvents } from '@/input/input-events';
import type { HitSource } from '@/lib/engine/hit-source';
import { useSettingsStore } from '@/stores/settings-store';

import { prepareAudio } from './prepare-audio';

/** Sounds each hit, pedal stroke and choke while the screen is focused, unless the kit makes its own sounds. */
export function useLiveVoices(hitSource: HitSource = inputEvents): void {
  const { audioOutput } = useServices();
  const isFocused = useIsFocused();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  useEffect(() => {
    if (!isFocused || hasOwnKitSounds) return undefined;
    void prepareAudio(audioOutput, []);
    const subscriptions = [
      hitSource.on('hit', ({ voice, velocity }) => audioOutput.playDrum(voice, velocity)),
      hitSource.on('pedal', ({ velocity }) => audioOutput.playDrum('hihatPedal', velocity)),
      hitSource.on('choke', (lane) => audioOutput.chokeCymbal(lane)),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      audioOutput.stopLiveDrums();
    };
  }, [audioOutput, hitSource, isFocused, hasOwnKitSounds]);
}
