import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigate-back';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { buildRecordingMap, convertToRecordingMs } from '@/lib/audio/recording-map';
import { findNearestBar, listRecordingBeats } from '@/lib/audio/sync-points';
import type { InputTime } from '@/lib/engine/lane-hit';
import { formatCount } from '@/lib/format-text';
import { clamp } from '@/lib/math';
import { formatBarLabel, getBarLabel } from '@/lib/score/written-bars';
import { PlayerHeader } from '@/player/player-header';
import { getSyncPoints, type ScoreFile } from '@/player/recording/use-score-audio';
import type { Recording } from '@/services/audio/audio-output';
import type { RecordingChoice } from '@/storage/definitions/score-recordings';

import { BarPanel } from './bar-panel';
import type { BarMark } from './draw-waveform';
import { TapPad } from './tap-pad';
import { useRecordingPlayback } from './use-recording-playback';
import { useSyncPointActions } from './use-sync-point-actions';
import { useWaveform } from './use-waveform';
import { WaveformDetail, WaveformOverview } from './waveform-views';

const PANEL_WIDTH = 380;

type SyncEditorProps = {
  file: ScoreFile;
  choice: RecordingChoice;
  recording: Recording;
  recordingName: string;
  onChangeRecording: () => void;
};

function describeStep(hasPoints: boolean, isPlaying: boolean, barLabel: string): { title: string; message: string } {
  if (!hasPoints) {
    return isPlaying
      ? { title: `Tap when bar ${barLabel} starts`, message: 'Tap here or hit any drum.' }
      : {
          title: `Find where bar ${barLabel} starts`,
          message: 'Drag the waveform until that moment is under the line, then tap Place here.',
        };
  }
  return isPlaying
    ? { title: 'Tap on beat 1', message: 'Tap here or hit any drum, once a bar.' }
    : {
        title: 'Play, and tap along',
        message: 'Tap on beat 1 wherever the band drifts.',
      };
}

export function SyncEditor(props: SyncEditorProps): ReactElement {
  const { file, choice, recording, recordingName, onChangeRecording } = props;
  const { score } = file;
  const { bars } = score;
  const { width, height, isShort } = useWindowLayout();
  const isLandscape = width > height;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isClickEnabled, setIsClickEnabled] = useState(false);
  const syncPoints = getSyncPoints(score, choice);
  const hasPoints = syncPoints.length > 0;
  const map = useMemo(() => buildRecordingMap(score, syncPoints), [score, syncPoints]);
  const beats = useMemo(
    () => (hasPoints && isClickEnabled ? listRecordingBeats(score, map) : []),
    [hasPoints, isClickEnabled, score, map],
  );
  const marks = useMemo(() => {
    const pointPositions = new Set(syncPoints.map(({ barPosition }) => barPosition));
    return (hasPoints ? bars : []).map(({ startMs }, index): BarMark => ({
      recordingMs: convertToRecordingMs(map, startMs),
      label: formatBarLabel(getBarLabel(bars, index)),
      isSyncPoint: pointPositions.has(index),
      isSelected: index === selectedIndex,
    }));
  }, [syncPoints, hasPoints, bars, map, selectedIndex]);
  const waveform = useWaveform(recording);
  const actions = useSyncPointActions(file, recording);
  const playback = useRecordingPlayback(recording, beats, selectNearestBar);
  const { isPlaying, positionMs } = playback;
  const barLabel = formatBarLabel(getBarLabel(bars, selectedIndex));

  function selectNearestBar(recordingMs: number): void {
    if (hasPoints) setSelectedIndex(findNearestBar(score, map, recordingMs).barIndex);
  }

  function moveCursor(recordingMs: number): void {
    playback.seekToTime(clamp(recordingMs, 0, recording.durationMs));
  }

  function handleSeek(recordingMs: number): void {
    moveCursor(recordingMs);
    selectNearestBar(recordingMs);
  }

  function selectBar(barIndex: number): void {
    if (hasPoints) moveCursor(marks[barIndex].recordingMs);
    setSelectedIndex(barIndex);
  }

  function handleTap(input: InputTime): void {
    const recordingMs = playback.getInputPositionMs(input);
    if (recordingMs === null) return;
    void actions.addTap(recordingMs, selectedIndex).then((barIndex) => {
      if (barIndex !== null) setSelectedIndex(barIndex);
    });
  }

  function placeBar(): void {
    // During playback the selection lags behind the cursor, so the press counts as a tap.
    if (isPlaying) void actions.addTap(positionMs.get(), selectedIndex);
    else void actions.setSnappedPoint(selectedIndex, positionMs.get()).then(moveCursor);
  }

  function resetPoints(): void {
    actions.resetPoints();
    setSelectedIndex(0);
  }

  function changeRecording(): void {
    playback.pausePlayback();
    onChangeRecording();
  }

  const waveformProps = { waveform, marks, positionMs, onSeek: handleSeek };
  const gap = isShort ? SPACING.sm : SPACING.md;
  return (
    <>
      <PlayerHeader title="Sync points" subtitle={`${formatCount(syncPoints.length, 'point')} · ${recordingName}`}>
        <IconButton icon="arrow-undo" label="Undo" isDisabled={!actions.canUndo} onPress={actions.undoChange} />
        <IconButton
          icon="trash-bin-outline"
          label="Start again"
          isDisabled={choice.syncPoints === null}
          onPress={resetPoints}
        />
        <IconButton icon="folder-open-outline" label="Change recording" onPress={changeRecording} />
      </PlayerHeader>
      <Card flex={1} padding={gap} gap={isShort ? SPACING.xs : SPACING.md}>
        <WaveformDetail {...waveformProps} />
        <XStack alignItems="center" gap={SPACING.md}>
          <IconButton
            variant="primary"
            size={isShort ? undefined : 56}
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
          />
          <WaveformOverview {...waveformProps} durationMs={recording.durationMs} />
          <Chip
            label="Click"
            icon="timer-outline"
            isSelected={isClickEnabled}
            isDisabled={!hasPoints}
            onPress={() => setIsClickEnabled(!isClickEnabled)}
          />
        </XStack>
      </Card>
      <YStack
        gap={gap}
        flexDirection={isLandscape ? 'row' : 'column'}
        flex={isLandscape ? undefined : 1}
        // Under a toast the waveform shrinks, so that the tap pad keeps its text.
        minHeight={isShort ? undefined : isLandscape ? 220 : 260}
      >
        <BarPanel
          width={isLandscape ? PANEL_WIDTH : undefined}
          barIndex={selectedIndex}
          barCount={bars.length}
          barLabel={barLabel}
          pointMs={syncPoints.find(({ barPosition }) => barPosition === selectedIndex)?.recordingMs}
          onSelectBar={selectBar}
          onPlaceBar={placeBar}
          onMovePoint={(recordingMs) => actions.setPoint(selectedIndex, recordingMs)}
          onRemovePoint={() => actions.removePoint(selectedIndex)}
        />
        <TapPad isActive={isPlaying} {...describeStep(hasPoints, isPlaying, barLabel)} onTap={handleTap}>
          {hasPoints && !isPlaying && <Button label="Done" variant="secondary" onPress={navigateBack} />}
        </TapPad>
      </YStack>
    </>
  );
}
