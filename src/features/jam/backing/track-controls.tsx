import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatDuration, formatPercent } from '@/lib/format-text';

import { updateJamOptions, useJamOptionsStore } from '../jam-stores';
import type { TrackPlayer } from './track-player';
import { TrackPositionSlider } from './track-position-slider';
import { TrackSpeedSheet } from './track-speed-sheet';

/** In a narrower window, one row would leave the position slider too short to use. */
const MIN_SINGLE_ROW_WIDTH = 1000;

export function TrackControls({ player, title }: { player: TrackPlayer; title: string }): ReactElement {
  const colors = useColors();
  const { width, isTablet, isShort } = useWindowLayout();
  const isSingleRow = isShort || width >= MIN_SINGLE_ROW_WIDTH;
  const trackVolume = useJamOptionsStore((options) => options.trackVolume);
  const isLoading = useStore(player.store, (state) => state.isLoading);
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const durationMs = useStore(player.store, (state) => state.durationMs);
  const positionSeconds = useStore(player.store, (state) => Math.floor(state.positionMs / 1000));
  const rate = useStore(player.store, (state) => state.rate);
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);

  const sliders = (
    <XStack flexGrow={isSingleRow ? 3 : 0} alignItems="center" gap={SPACING.sm} paddingHorizontal={SPACING.sm}>
      <TrackPositionSlider player={player} />
      <Icon name={trackVolume === 0 ? 'volume-mute' : 'volume-medium'} color={colors.labelMuted} />
      <Slider
        label="Track volume"
        value={Math.round(trackVolume * 100)}
        minimum={0}
        maximum={100}
        step={5}
        onChange={(percent) => updateJamOptions({ trackVolume: percent / 100 })}
        style={{ width: isTablet ? 130 : 96 }}
      />
    </XStack>
  );

  return (
    <Card padding={isShort ? SPACING.xs : SPACING.sm}>
      <XStack alignItems="center" gap={isTablet ? SPACING.md : SPACING.sm}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} style={{ width: TOUCH_TARGET_SIZE }} />
        ) : (
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause track' : 'Play track'}
            onPress={() => (isPlaying ? player.pausePlayback() : void player.startPlayback())}
          />
        )}
        <YStack flex={1} flexBasis={isSingleRow ? 130 : 0}>
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" isMuted isNumeric numberOfLines={1}>
            {isLoading ? 'Loading…' : `${formatDuration(positionSeconds * 1000)} / ${formatDuration(durationMs)}`}
          </Text>
        </YStack>
        {isSingleRow && sliders}
        <Chip
          label={formatPercent(rate)}
          accessibilityLabel={`Speed: ${formatPercent(rate)}`}
          icon={isTablet ? 'speedometer-outline' : undefined}
          onPress={() => setIsSpeedSheetOpen(true)}
        />
        <LoopMarksChip player={player} isDisabled={isLoading} />
      </XStack>
      {!isSingleRow && sliders}
      {isSpeedSheetOpen && <TrackSpeedSheet player={player} onClose={() => setIsSpeedSheetOpen(false)} />}
    </Card>
  );
}

function LoopMarksChip({ player, isDisabled }: { player: TrackPlayer; isDisabled: boolean }): ReactElement {
  const marks = useStore(player.store, (state) => state.loopMarks);
  const isAwaitingEnd = marks?.endMs === null;
  return (
    <Chip
      label={isAwaitingEnd ? 'Set B' : 'A–B'}
      accessibilityLabel={isAwaitingEnd ? 'Set B, the end of the loop' : 'A–B loop'}
      isSelected={marks !== null}
      isDisabled={isDisabled}
      onPress={() => player.advanceLoopMarks()}
    />
  );
}
