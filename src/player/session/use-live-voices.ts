import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-services';
import { inputEvents } from '@/input/input-events';
import { useSettingsStore } from '@/stores/settings-store';

import { prepareAudio } from './prepare-audio';

/** Sounds each hit, pedal stroke and choke while the screen is focused, unless the kit makes its own sounds. */
export function useLiveVoices(): void {
  const { audioOutput } = useServices();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  useFocusEffect(
    useCallback(() => {
      if (hasOwnKitSounds) return undefined;
      void prepareAudio(audioOutput, []);
      const subscriptions = [
        inputEvents.on('hit', ({ voice, velocity }) => audioOutput.playDrum(voice, velocity)),
        inputEvents.on('pedal', (velocity) => audioOutput.playDrum('hihatPedal', velocity)),
        inputEvents.on('choke', (lane) => audioOutput.chokeCymbal(lane)),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        audioOutput.stopLiveDrums();
      };
    }, [audioOutput, hasOwnKitSounds]),
  );
}
