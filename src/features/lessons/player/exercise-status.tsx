import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useColors } from '@/hooks/use-colors';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { TimingMeter } from '@/player/timing-meter';

/** The early/late meter, or what the player is doing while timing is not judged. */
export function ExerciseStatus({ session }: { session: PracticeSession }): ReactElement {
  const colors = useColors();
  const isDemo = useSessionState(session, (state) => state.status === 'demo');
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  if (!isDemo && !isStepMode) return <TimingMeter session={session} />;
  return (
    <YStack height={40} alignItems="center" justifyContent="center">
      <Badge
        label={isDemo ? 'Just listen for now' : 'One note at a time'}
        icon={isDemo ? 'ear' : 'footsteps'}
        color={colors.primary}
      />
    </YStack>
  );
}
