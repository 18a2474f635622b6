import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';

type SkipOutroButtonProps = { session: PracticeSession; style?: StyleProp<ViewStyle> };

/** Offers the results once the last note is judged and a long outro remains. */
export function SkipOutroButton({ session, style }: SkipOutroButtonProps): ReactElement | null {
  const isOutro = useSessionState(session, (state) => state.isOutro);
  if (!isOutro) return null;
  return (
    <View style={style}>
      <Button icon="play-forward" label="Skip to results" onPress={() => session.finishRun()} />
    </View>
  );
}
