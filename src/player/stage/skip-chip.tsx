import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';

import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

export type SkipAction = { label: string; onPress: () => void };

/** Returns the action that opens the results once the last note is judged and a long outro remains. */
export function useOutroSkip(session: PracticeSession): SkipAction | null {
  const isOutro = useSessionState(session, (state) => state.isOutro);
  return isOutro ? { label: 'Skip to results', onPress: () => session.finishRun() } : null;
}

type SkipChipProps = { action: SkipAction; isCompact: boolean };

export function SkipChip({ action: { label, onPress }, isCompact }: SkipChipProps): ReactElement {
  const colors = useColors();
  return (
    <Chip
      icon="play-forward"
      iconColor={colors.primary}
      label={isCompact ? 'Skip' : label}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
