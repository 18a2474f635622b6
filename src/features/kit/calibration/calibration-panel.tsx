import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigate-back';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { CountInOverlay } from '@/player/count-in-overlay';
import { KitPads } from '@/player/pads/kit-pads';
import { useSessionState } from '@/player/session/use-practice-session';
import { MAX_LATENCY_MS } from '@/storage/definitions/settings';
import { useSettingsStore } from '@/stores/settings-store';

import { formatOffset } from '../format-offset';
import { CalibrationCard } from './calibration-card';
import { getCalibrationPrompt } from './get-calibration-prompt';
import { type CalibrationOptions, useCalibration } from './use-calibration';

export function CalibrationPanel(options: CalibrationOptions): ReactElement {
  const { session, mode, kit } = options;
  const { isShort, isTablet } = useWindowLayout();
  const { offsets, result, latencyMs, saveLatency, startRun } = useCalibration(options);
  const isRunning = useSessionState(session, (state) => state.isStarting || isRunningStatus(state.status));
  // The flag outlasts a reconnection, which remounts this panel with a kit and no paused run.
  const isKitLost = useSessionState(session, (state) => state.isKitLost && (!kit || state.status === 'paused'));
  const isClickMuted = useSettingsStore((settings) => settings.masterVolume === 0 || settings.metronomeVolume === 0);
  const hasPadColumn = isShort && !kit;
  const plottedOffsets =
    mode === 'try' ? offsets.map((offset) => ({ ...offset, offsetMs: offset.offsetMs - latencyMs })) : offsets;

  function renderButtons(): ReactElement {
    if (isRunning)
      return <Button label="Stop" icon="stop" variant="secondary" onPress={() => session.resetPlayback()} />;
    if (result?.status !== 'measured')
      return <Button label={result ? 'Again' : 'Start'} icon={result ? 'refresh' : 'play'} onPress={startRun} />;
    return (
      <>
        <IconButton icon="refresh" label="Again" onPress={startRun} />
        <Button label="Done" onPress={navigateBack} />
      </>
    );
  }

  return (
    <YStack flex={1} flexDirection={hasPadColumn ? 'row' : 'column'} gap={SPACING.md}>
      <CalibrationCard
        prompt={getCalibrationPrompt({ mode, isKitInput: kit !== null, result, isKitLost, isClickMuted })}
        offsets={plottedOffsets}
        isGraded={mode === 'try'}
        isWide={isTablet || (isShort && !hasPadColumn)}
      >
        <CountInOverlay session={session} />
      </CalibrationCard>
      <YStack justifyContent="center" gap={SPACING.sm} {...(!isShort && !kit && { flexGrow: 1, flexBasis: 0 })}>
        {!kit && <KitPads session={session} style={{ flex: 1 }} />}
        <FrostedPanel
          alignSelf="center"
          gap={isTablet ? SPACING.lg : SPACING.sm}
          padding={SPACING.sm}
          borderRadius={RADIUS.pill}
        >
          {isTablet && (
            <Text weight="semibold" isMuted style={{ marginLeft: SPACING.lg }}>
              Saved offset
            </Text>
          )}
          <Stepper
            label="offset"
            value={latencyMs}
            valueText={formatOffset(latencyMs)}
            minimum={-MAX_LATENCY_MS}
            maximum={MAX_LATENCY_MS}
            onChange={saveLatency}
          />
          {renderButtons()}
        </FrostedPanel>
      </YStack>
    </YStack>
  );
}
