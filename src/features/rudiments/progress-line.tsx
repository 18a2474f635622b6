import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/lib/format-text';
import { convertRateToBpm } from '@/lib/rudiments/build-rudiment-score';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { useHandBalance } from './live-counters';

/** The tempo, the hits and the hand balance, for which `RudimentStageBar` has no room. */
export function ProgressLine({ session }: { session: PracticeSession }): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const bpm = useSessionState(session, (state) => convertRateToBpm(state.rate));
  const hitCount = useSessionState(session, ({ stats: { counts } }) => counts.perfect + counts.good);
  const handBalance = useHandBalance(session);
  return (
    <XStack
      flexDirection={isTablet || isShort ? 'row' : 'column'}
      alignItems="center"
      justifyContent="space-between"
      columnGap={SPACING.lg}
      paddingHorizontal={SPACING.sm}
    >
      <Text variant={isTablet ? 'header' : 'card'} isNumeric>{`${bpm} BPM · ${formatCount(hitCount, 'hit')}`}</Text>
      <Text
        variant={isTablet ? 'section' : 'caption'}
        weight="medium"
        isMuted
        numberOfLines={1}
        style={{ flexShrink: 1 }}
      >
        {handBalance}
      </Text>
    </XStack>
  );
}
