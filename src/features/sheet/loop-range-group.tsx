import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import {
  type BeatPosition,
  createLoop,
  getBeatNumber,
  getBeatStartsMs,
  getLastBeat,
  getLoopStart,
  getNextBeat,
  type Loop,
} from '@/lib/score/loop';
import type { Score } from '@/lib/score/score';
import { formatBarLabel, getBarLabel } from '@/lib/score/written-bars';

type LoopRangeGroupProps = { score: Score; loop: Loop; onChange: (loop: Loop) => void };

/** Edits the first and last bar and beat of `loop`. Changing a bar selects whole bars again. */
export function LoopRangeGroup({ score, loop, onChange }: LoopRangeGroupProps): ReactElement {
  const { startBar, endBar } = loop;
  const firstBeat = getLoopStart(loop);
  const lastBeat = getLastBeat(score, loop);
  const isOneBar = endBar - startBar === 1;
  const changeBeats = (first: BeatPosition, last: BeatPosition): void =>
    onChange(createLoop(first, getNextBeat(score, last)));

  function renderBarRow(title: string, barIndex: number, onSelect: (barIndex: number) => void): ReactElement {
    const stepper = (
      <Stepper
        label={title.toLowerCase()}
        value={barIndex}
        valueText={formatBarLabel(getBarLabel(score.bars, barIndex))}
        minimum={0}
        maximum={score.bars.length - 1}
        onChange={onSelect}
      />
    );
    return <Row title={title} trailing={stepper} />;
  }

  function renderBeatRow(
    title: string,
    beat: BeatPosition,
    limits: { minimum?: number; maximum?: number },
    onSelect: (beat: BeatPosition) => void,
  ): ReactElement {
    const stepper = (
      <Stepper
        label={title.toLowerCase()}
        value={beat.beatIndex}
        valueText={String(getBeatNumber(score, beat))}
        minimum={limits.minimum ?? 0}
        maximum={limits.maximum ?? getBeatStartsMs(score, beat.barIndex).length - 1}
        onChange={(beatIndex) => onSelect({ ...beat, beatIndex })}
      />
    );
    return <Row title={title} trailing={stepper} />;
  }

  return (
    <RowGroup footer="You can also drag sideways over the bars in the notation, then move A and B to a beat.">
      {renderBarRow('First bar', startBar, (barIndex) =>
        onChange({ startBar: barIndex, endBar: Math.max(barIndex + 1, endBar) }),
      )}
      {renderBarRow('Last bar', endBar - 1, (barIndex) =>
        onChange({ startBar: Math.min(barIndex, startBar), endBar: barIndex + 1 }),
      )}
      {renderBeatRow('Start on beat', firstBeat, isOneBar ? { maximum: lastBeat.beatIndex } : {}, (beat) =>
        changeBeats(beat, lastBeat),
      )}
      {renderBeatRow('End after beat', lastBeat, isOneBar ? { minimum: firstBeat.beatIndex } : {}, (beat) =>
        changeBeats(firstBeat, beat),
      )}
    </RowGroup>
  );
}
