import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';

import { RudimentPlayer } from './rudiment-player';

export function RudimentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rudiment = RUDIMENTS.find((candidate) => String(candidate.id) === id);
  return rudiment ? <RudimentPlayer key={id} rudiment={rudiment} /> : <NotFoundScreen />;
}
