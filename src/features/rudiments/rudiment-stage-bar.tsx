import type { ReactElement } from 'react';

import type { KitGesture } from '@/lib/practice/kit-gestures';
import type { PracticeSession } from '@/player/session/practice-session';
import { StageBar } from '@/player/stage/stage-bar';
import { StageStat } from '@/player/stage/stage-stat';
import type { RecedingControls } from '@/player/stage/use-receding-controls';

import { useLiveCounters } from './live-counters';

type RudimentStageBarProps = { session: PracticeSession; controls: RecedingControls; gestures: readonly KitGesture[] };

/** The stage bar with a rudiment's own figures. */
export function RudimentStageBar(props: RudimentStageBarProps): ReactElement {
  const { session } = props;
  return (
    <StageBar
      {...props}
      leftStat={<Counter session={session} name="onTime" align="left" />}
      rightStat={<Counter session={session} name="streak" align="right" />}
    />
  );
}

type CounterProps = { session: PracticeSession; name: 'onTime' | 'streak'; align: 'left' | 'right' };

function Counter({ session, name, align }: CounterProps): ReactElement {
  return <StageStat {...useLiveCounters(session)[name]} align={align} />;
}
