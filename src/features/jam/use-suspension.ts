import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';

/** Calls `onSuspend` when the app enters the background, the audio is interrupted or the screen loses focus. */
export function useSuspension(onSuspend: () => void): void {
  const { audioOutput } = useServices();
  const navigation = useNavigation();
  const handleSuspend = useEffectEvent(onSuspend);
  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleSuspend();
    });
    const subscriptions = [
      () => appStateSubscription.remove(),
      audioOutput.subscribeToInterruptions(() => handleSuspend()),
      navigation.addListener('blur', () => handleSuspend()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [audioOutput, navigation]);
}
