import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Glow } from '@/components/ui/glow';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useActiveKitSetup } from '@/input/kit/active-kit';
import type { LaneHit } from '@/lib/engine/lane-hit';
import { CALIBRATION_BPM, CALIBRATION_SCORE } from '@/lib/midi/calibration';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { usePracticeSession } from '@/player/session/use-practice-session';

import { TRANSPORT_LABELS } from '../kit-status';
import { CalibrationPanel } from './calibration-panel';
import type { CalibrationMode } from './use-calibration';

const ENGINE_SETTINGS = { isDrumless: true };

const MODE_OPTIONS = [
  { value: 'measure', label: 'Measure' },
  { value: 'try', label: 'Try it' },
] as const;
const SOURCE_OPTIONS = [
  { value: 'kit', label: 'Kit' },
  { value: 'touch', label: 'Touch' },
] as const;

export function CalibrationScreen(): ReactElement {
  const colors = useColors();
  const { isWide, isShort } = useWindowLayout();
  const hasSelectorsInHeader = isWide || isShort;
  const session = usePracticeSession({
    score: CALIBRATION_SCORE,
    notes: CALIBRATION_SCORE.drumParts[0].notes,
    settings: ENGINE_SETTINGS,
  });
  const [mode, setMode] = useState<CalibrationMode>('measure');
  const [preferredSource, setPreferredSource] = useState<LaneHit['source']>('kit');
  const activeKit = useActiveKitSetup();
  const kit = preferredSource === 'kit' ? activeKit : null;
  const inputName = kit ? `${kit.name} · ${TRANSPORT_LABELS[kit.transport]}` : 'Touch pads';

  const selectors = (
    <XStack height={TOUCH_TARGET_SIZE} gap={SPACING.sm}>
      {activeKit && (
        <SegmentedControl
          label="Input"
          options={SOURCE_OPTIONS}
          value={preferredSource}
          onChange={setPreferredSource}
        />
      )}
      <YStack flexGrow={1} flexShrink={1}>
        <SegmentedControl label="Mode" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      </YStack>
    </XStack>
  );
  return (
    <PlayerFrame background={<Glow color={colors.primary} opacity={0.2} x={0.5} y={1} radius={0.7} />}>
      <PlayerHeader title="Latency Calibration" subtitle={`${inputName} · ${CALIBRATION_BPM} BPM`}>
        {hasSelectorsInHeader && selectors}
      </PlayerHeader>
      {!hasSelectorsInHeader && selectors}
      {/* A run belongs to one mode and one input, so a change of either discards it. */}
      <CalibrationPanel key={`${mode}/${inputName}`} session={session} mode={mode} kit={kit} />
    </PlayerFrame>
  );
}
