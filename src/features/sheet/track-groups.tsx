import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SliderRow } from '@/components/ui/slider-row';
import { SPACING } from '@/constants/layout';
import { formatCount, formatPercent } from '@/lib/format-text';
import { getPartReference } from '@/lib/progress/part-reference';
import { findPartProgress } from '@/lib/progress/song-progress';
import { formatPartName } from '@/lib/score/format-part-name';
import type { BackingTrack, DrumPart } from '@/lib/score/score';
import type { TrackMix } from '@/storage/definitions/sheet-files';
import { useSongProgress } from '@/stores/progress/song-progress-store';
import { DEFAULT_TRACK_MIX, updateSheetFile, useSheetFile } from '@/stores/sheet-file-store';

import type { SheetDocument } from './sheet-document';

export function DrumPartGroup({
  sheet,
  selectedPart,
}: {
  sheet: SheetDocument;
  selectedPart: DrumPart;
}): ReactElement | null {
  const { item, storageKey, score } = sheet;
  const progress = useSongProgress(item);
  if (score.drumParts.length < 2) return null;
  return (
    <RowGroup title={item.kind === 'chart' ? 'Difficulty' : 'Drum track'}>
      {score.drumParts.map((part, partIndex) => {
        const bestAccuracy = findPartProgress(progress, getPartReference(score, part))?.bestAccuracy;
        return (
          <Row
            key={partIndex}
            title={formatPartName(part)}
            subtitle={formatCount(part.notes.length, 'note')}
            value={bestAccuracy ? `Best ${formatPercent(bestAccuracy)}` : undefined}
            isSelected={part === selectedPart}
            onPress={() => updateSheetFile(storageKey, { partIndex })}
          />
        );
      })}
    </RowGroup>
  );
}

type BackingTrackGroupProps = { storageKey: string; tracks: readonly BackingTrack[] };

export function BackingTrackGroup({ storageKey, tracks }: BackingTrackGroupProps): ReactElement | null {
  const storedMixes = useSheetFile(storageKey, (file) => file.trackMixes);
  const trackMixes = tracks.map((_, index) => storedMixes[index] ?? DEFAULT_TRACK_MIX);
  if (trackMixes.length === 0) return null;

  function setTrackMix(trackIndex: number, trackMix: TrackMix): void {
    updateSheetFile(storageKey, {
      trackMixes: trackMixes.map((mix, index) => (index === trackIndex ? trackMix : mix)),
    });
  }

  return (
    <RowGroup title="Backing tracks">
      {tracks.map(({ name }, index) => {
        const { volume, isMuted } = trackMixes[index];
        return (
          <XStack key={index} alignItems="center" paddingRight={SPACING.md}>
            <YStack flex={1}>
              <SliderRow
                title={name}
                value={volume}
                valueText={isMuted ? 'Muted' : String(volume)}
                minimum={0}
                maximum={100}
                step={5}
                onChange={(value) => setTrackMix(index, { volume: value, isMuted: false })}
              />
            </YStack>
            <Chip
              isIconOnly
              label={`Mute ${name}`}
              icon={isMuted ? 'volume-mute' : 'volume-medium-outline'}
              isSelected={isMuted}
              onPress={() => setTrackMix(index, { volume, isMuted: !isMuted })}
            />
          </XStack>
        );
      })}
    </RowGroup>
  );
}
