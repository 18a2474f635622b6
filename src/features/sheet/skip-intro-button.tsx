import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { getWrittenBarNumber } from '@/lib/score/written-bars';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

/** A shorter wait is not worth another count-in. */
const MIN_REST_BAR_COUNT = 4;

type SkipIntroButtonProps = { session: PracticeSession; style: StyleProp<ViewStyle> };

/** Offers to seek to the bar before the first note. The run still covers every note, so it can set a best. */
export function SkipIntroButton({ session, style }: SkipIntroButtonProps): ReactElement | null {
  const entryBarIndex = session.notes.at(0)?.bar ?? 0;
  const isVisible = useSessionState(
    session,
    ({ barIndex, loop }) => loop === null && entryBarIndex - barIndex >= MIN_REST_BAR_COUNT,
  );
  if (!isVisible) return null;
  return (
    <View style={style}>
      <Button
        icon="play-forward"
        label={`Skip to the drums at bar ${getWrittenBarNumber(session.score.bars, entryBarIndex)}`}
        onPress={() => session.seekToBar(entryBarIndex - 1)}
      />
    </View>
  );
}
