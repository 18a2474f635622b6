import { type ReactElement, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { buildGrooveScore } from '@/lib/groove/build-groove-score';
import type { Groove } from '@/lib/groove/groove';
import { NotationPreview } from '@/player/notation/notation-preview';

type GrooveNotationProps = {
  groove: Groove;
  startBar?: number;
  barCount: number;
  label?: string;
  style: StyleProp<ViewStyle>;
};

/** Engraves only the bars that it shows, so its cost does not grow with the groove. */
export function GrooveNotation({ groove, startBar = 0, barCount, label, style }: GrooveNotationProps): ReactElement {
  const score = useMemo(
    () => buildGrooveScore({ ...groove, bars: groove.bars.slice(startBar, startBar + barCount) }),
    [groove, startBar, barCount],
  );
  const labels = score.drumParts[0].notes.some(({ hand }) => hand) ? 'sticking' : undefined;
  return <NotationPreview score={score} barCount={score.bars.length} labels={labels} label={label} style={style} />;
}
