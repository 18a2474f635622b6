import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/navigate-back';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { AudioStatus } from '@/player/recording/audio-status';
import { SongOffsetRow } from '@/player/recording/song-offset-row';
import type { SongAudio } from '@/player/recording/use-song-audio';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { KitControl } from '@/player/tools/kit-control';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { SpeedRow } from '@/player/tools/speed-row';

import { GAME_SPEED_HINT } from '../game-speed';

/** A phone in landscape has the buttons in one row, and the gesture hints in another. */
const MAX_WIDTHS = { regular: 480, short: 620 };

type PauseMenuProps = {
  session: PracticeSession;
  storageKey: string;
  audio: SongAudio;
  onResume: () => void;
  onRestart: () => void;
};

/** The options are a second page of the same sheet. Double kick is not among them, because it would end the run. */
export function PauseMenu({ session, storageKey, audio, onResume, onRestart }: PauseMenuProps): ReactElement {
  const { isShort } = useWindowLayout();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const rate = useSessionState(session, (state) => state.rate);
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  if (areOptionsOpen) {
    return (
      <Sheet isOpen onClose={() => setAreOptionsOpen(false)} title="Options">
        <PlayerOptionRows names={['scrollSpeed', 'isLeftHanded', 'acceptsAnyCymbal', 'isKitControlEnabled']}>
          {audio.state.status === 'loaded' && <SongOffsetRow storageKey={storageKey} />}
        </PlayerOptionRows>
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onResume}
      onBackPress={navigateBack}
      title="Paused"
      ignoresBackdropPress
      maxWidth={isShort ? MAX_WIDTHS.short : MAX_WIDTHS.regular}
    >
      <YStack gap={SPACING.md}>
        {!isShort && <Button label="Resume" icon="play" onPress={onResume} />}
        <XStack gap={SPACING.md}>
          <Button label="Quit" icon="exit-outline" variant="destructive" onPress={navigateBack} style={styles.button} />
          <Button label="Restart" icon="refresh" variant="secondary" onPress={onRestart} style={styles.button} />
          {isShort && <Button label="Resume" icon="play" onPress={onResume} style={styles.button} />}
        </XStack>
        <RowGroup>
          <SpeedRow subtitle={GAME_SPEED_HINT} rate={rate} onChange={(value) => session.setRate(value)} />
          <Row title="Options" icon="options" onPress={() => setAreOptionsOpen(true)} />
        </RowGroup>
        <AudioStatus audio={audio} hasMetronomeFallback={!isStepMode} />
        <KitControl
          actions={[
            { label: 'Restart', gesture: 'retry', onPress: onRestart },
            { label: 'Resume', gesture: 'continue', onPress: onResume },
          ]}
        />
      </YStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
