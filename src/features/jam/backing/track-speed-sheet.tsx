import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/icon';
import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { formatDuration } from '@/lib/format-text';
import { getMarkedLoop, MIN_LOOP_MS } from '@/lib/jam/loop-marks';
import { SPEED_VALUE_WIDTH, SpeedRow } from '@/player/tools/speed-row';

import { updateJamOptions, useJamOptionsStore } from '../jam-stores';
import type { TrackPlayer } from './track-player';

const MARK_STEP_MS = 50;

/** The track's speed and repeat, and fine adjustment of its A/B loop. */
export function TrackSpeedSheet({ player, onClose }: { player: TrackPlayer; onClose: () => void }): ReactElement {
  const rate = useStore(player.store, (state) => state.rate);
  const durationMs = useStore(player.store, (state) => state.durationMs);
  const isTrackLooping = useJamOptionsStore((options) => options.isTrackLooping);
  const loop = getMarkedLoop(useStore(player.store, (state) => state.loopMarks));
  return (
    <Sheet isOpen onClose={onClose} title="Speed and loop">
      <RowGroup footer={loop ? undefined : 'To loop a passage, tap A–B where it starts and again where it ends.'}>
        <SpeedRow subtitle="Same pitch" rate={rate} onChange={(value) => player.updateOptions({ rate: value })} />
        {!loop && (
          <SwitchRow
            title="Repeat the track"
            icon="repeat"
            value={isTrackLooping}
            onChange={(value) => updateJamOptions({ isTrackLooping: value })}
          />
        )}
        {loop && (
          <MarkRow
            title="Loop start"
            icon="play-skip-back"
            value={loop.startMs}
            minimum={0}
            maximum={loop.endMs - MIN_LOOP_MS}
            onChange={(startMs) => player.updateOptions({ loopMarks: { ...loop, startMs } })}
          />
        )}
        {loop && (
          <MarkRow
            title="Loop end"
            icon="play-skip-forward"
            value={loop.endMs}
            minimum={loop.startMs + MIN_LOOP_MS}
            maximum={durationMs}
            onChange={(endMs) => player.updateOptions({ loopMarks: { ...loop, endMs } })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

type MarkRowProps = {
  title: string;
  icon: IconName;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (timeMs: number) => void;
};

function MarkRow({ title, icon, ...stepperProps }: MarkRowProps): ReactElement {
  const valueText = formatMark(stepperProps.value);
  return (
    <Row
      title={title}
      icon={icon}
      trailing={
        <Stepper
          label={title.toLowerCase()}
          valueText={valueText}
          valueWidth={SPEED_VALUE_WIDTH}
          step={MARK_STEP_MS}
          {...stepperProps}
        />
      }
    />
  );
}

/** Formats minutes, seconds and hundredths: "1:05.25". */
function formatMark(timeMs: number): string {
  const hundredths = Math.round(timeMs / 10);
  return `${formatDuration(Math.floor(hundredths / 100) * 1000)}.${String(hundredths % 100).padStart(2, '0')}`;
}
