import { XStack, YStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigate-back';
import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionTitle } from '@/components/ui/section-title';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ItemStatusScreen } from '@/player/item-status-screen';
import { formatPassageQuery } from '@/player/passages/passage-query';
import { PassageSheet } from '@/player/passages/passage-sheet';
import { PassagesRow } from '@/player/passages/passages-row';
import { AudioStatus } from '@/player/recording/audio-status';
import { type SongDocument, STEP_MODE_PARAMETER } from '@/player/recording/song-document';
import { SongOffsetRow } from '@/player/recording/song-offset-row';
import { usePlayableChart } from '@/player/recording/use-playable-chart';
import { useSongAudio } from '@/player/recording/use-song-audio';
import { useSongMix } from '@/player/recording/use-song-mix';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { SpeedRow } from '@/player/tools/speed-row';
import { useCoverUri } from '@/stores/library/use-cover-uri';
import { useItemSong } from '@/stores/library/use-item-content';
import { discardSuggestedLoop, updateSheetFile } from '@/stores/sheet-file-store';

import { DensityCard } from './density-card';
import { DifficultyPicker } from './difficulty-picker';
import { LaneOptions, LaneSuggestion } from './lane-options';
import { Mixer } from './mixer';
import { SetupLayout } from './setup-layout';
import { SongHero } from './song-hero';
import { GAME_SPEED_HINT } from '../game-speed';
import { SongBackdrop } from '../song-backdrop';

export function SongSetupScreen(): ReactElement {
  const state = useItemSong(useLocalSearchParams<{ id: string }>().id);
  return state.status === 'ready' ? <SongSetup song={state} /> : <ItemStatusScreen state={state} />;
}

function SongSetup({ song }: { song: SongDocument }): ReactElement {
  const { item, storageKey, content } = song;
  const coverUri = useCoverUri(item);
  const { isShort, isWide } = useWindowLayout();
  // The summary's column on a small phone in landscape is too narrow for icons beside the labels.
  const hasButtonIcons = isWide || !isShort;
  const chart = usePlayableChart(song);
  const mix = useSongMix(storageKey);
  const audio = useSongAudio(song, mix.volumes);
  const [isStepMode, setIsStepMode] = useState(false);
  const [rate, setRate] = useState(1);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [arePassagesOpen, setArePassagesOpen] = useState(false);

  function openGame(): void {
    const params = {
      id: item.id,
      ...(isStepMode && { mode: STEP_MODE_PARAMETER }),
      ...(rate !== 1 && { speed: Math.round(rate * 100) }),
    };
    router.navigate({ pathname: '/play/game/[id]', params });
  }

  function openSheetPlayer(query = ''): void {
    discardSuggestedLoop(storageKey);
    updateSheetFile(storageKey, { partIndex: chart.partIndex });
    router.navigate(`/play/sheet/${item.id}${query}`);
  }

  const header = (
    <>
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      <IconButton icon="options-outline" label="Options" onPress={() => setAreOptionsOpen(true)} />
    </>
  );
  const summary = (
    <SongHero song={song} coverUri={coverUri}>
      <XStack gap={SPACING.md}>
        <Button
          label="Play now"
          icon={hasButtonIcons ? 'flash' : undefined}
          variant="secondary"
          onPress={openGame}
          style={styles.heroButton}
        />
        <Button
          label="Practise"
          icon={hasButtonIcons ? 'musical-notes' : undefined}
          variant="secondary"
          onPress={() => openSheetPlayer()}
          style={styles.heroButton}
        />
      </XStack>
    </SongHero>
  );
  const footer = (
    <>
      <AudioStatus audio={audio} hasMetronomeFallback={!isStepMode} />
      <Button label="Play" icon="play" onPress={openGame} />
    </>
  );

  return (
    <>
      <SetupLayout
        background={<SongBackdrop title={item.title} coverUri={coverUri} />}
        header={header}
        summary={summary}
        footer={footer}
      >
        <LaneSuggestion />
        <YStack gap={SPACING.md}>
          <SectionTitle title="Difficulty" />
          <DifficultyPicker song={song} chart={chart} />
          <RowGroup>
            <PassagesRow onPress={() => setArePassagesOpen(true)} />
            <SpeedRow subtitle={GAME_SPEED_HINT} rate={rate} onChange={setRate} />
            <SwitchRow
              title="Note-by-note"
              subtitle="The song waits for you. No score"
              icon="footsteps"
              value={isStepMode}
              onChange={setIsStepMode}
            />
          </RowGroup>
        </YStack>
        <Mixer stemFileNames={content.song.stemFileNames} mix={mix} />
        <LaneOptions />
        <DensityCard chart={chart} />
      </SetupLayout>
      {arePassagesOpen && (
        <PassageSheet
          storageKey={storageKey}
          score={chart.score}
          part={chart.part}
          onSelect={(passage) => openSheetPlayer(`?${formatPassageQuery(passage, null)}`)}
          onClose={() => setArePassagesOpen(false)}
        />
      )}
      <Sheet isOpen={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} title="Options">
        <PlayerOptionRows
          names={['scrollSpeed', 'playsDoubleKick', 'isLeftHanded', 'acceptsAnyCymbal', 'isKitControlEnabled']}
        >
          <SongOffsetRow storageKey={storageKey} />
        </PlayerOptionRows>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ heroButton: { flex: 1 } });
