import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatPercent } from '@/lib/format-text';

import { describeAudioProblem } from './describe-audio-problem';
import { cancelSongAudio } from './song-audio-store';
import type { SharedAudio } from './use-shared-audio';

type AudioStatusProps = {
  audio: SharedAudio;
  /** The player replaces a missing recording with the metronome. */
  hasMetronomeFallback?: boolean;
};

/** The loading progress, or what is wrong with the audio. It renders nothing once every stem has loaded. */
export function AudioStatus({ audio, hasMetronomeFallback = false }: AudioStatusProps): ReactElement | null {
  const { state, reloadAudio } = audio;
  if (state.status === 'loading') {
    return (
      <Card
        flexDirection="row"
        alignItems="center"
        gap={SPACING.lg}
        paddingVertical={SPACING.sm}
        borderRadius={RADIUS.lg}
      >
        <YStack flex={1} gap={6}>
          <Text variant="caption" weight="semibold" isNumeric>{`Loading audio… ${formatPercent(state.progress)}`}</Text>
          <ProgressBar label="Loading audio" progress={state.progress} />
        </YStack>
        <Chip label="Cancel" accessibilityLabel="Cancel loading audio" onPress={cancelSongAudio} />
      </Card>
    );
  }
  const problem = describeAudioProblem(state, hasMetronomeFallback);
  if (problem === null) return null;
  return (
    <Notice tone="warning" message={problem}>
      {state.status === 'cancelled' && <Chip label="Load audio" onPress={reloadAudio} />}
    </Notice>
  );
}
