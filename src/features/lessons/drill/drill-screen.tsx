import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { drillLevelSchema } from '@/lib/progress/drill-progress';
import { ItemStatusScreen } from '@/player/item-status-screen';
import { useRequestedLoop } from '@/player/loop-query';
import { useTake } from '@/stores/takes/use-take';

import { DrillPlayer } from './drill-player';
import { getLoopPlayback } from '../player/exercise-session';

export function DrillScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ level?: string; takeId?: string }>();
  const level = drillLevelSchema.safeParse(Number(parameters.level)).data;
  return parameters.takeId ? (
    <TakeDrill takeId={parameters.takeId} level={level} />
  ) : (
    <DrillPlayer initialLevel={level} />
  );
}

/** Opens the line of a stored take, or a new line when the take cannot be read. */
function TakeDrill({ takeId, level }: { takeId: string; level?: number }): ReactElement {
  const take = useTake(takeId);
  const loop = useRequestedLoop();
  if (take === 'loading') return <ItemStatusScreen state={{ status: 'loading', item: null, progress: 0 }} />;
  if (take === 'failed') return <DrillPlayer initialLevel={level} />;
  return (
    <DrillPlayer
      initialLevel={level}
      playedScore={take.score}
      initialPlayback={loop ? getLoopPlayback(loop) : undefined}
    />
  );
}
