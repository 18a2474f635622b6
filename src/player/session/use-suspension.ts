import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';

/** Calls `onSuspend` when the app leaves the foreground, the audio is interrupted or the screen loses focus. */
export function useSuspension(onSuspend: () => void): void {
  const { audioOutput } = useServices();
  const isFocused = useIsFocused();
  const handleSuspend = useEffectEvent(onSuspend);
  useEffect(() => {
    if (!isFocused) {
      handleSuspend();
      return undefined;
    }
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleSuspend();
    });
    const unsubscribeInterruptions = audioOutput.subscribeToInterruptions(() => handleSuspend());
    return () => {
      appStateSubscription.remove();
      unsubscribeInterruptions();
    };
  }, [audioOutput, isFocused]);
}
