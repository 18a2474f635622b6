import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionTitle } from '@/components/ui/section-title';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Song, STEM_NAMES, type StemName } from '@/lib/formats/song/song';
import type { SongMix } from '@/player/recording/use-song-mix';
import { MAX_STEM_VOLUME } from '@/storage/definitions/song-preferences';
import { useSettingsStore } from '@/stores/settings-store';

const VOLUME_STEP = 5;

const STEM_ROWS: Record<StemName, { title: string; icon: IconName }> = {
  vocals: { title: 'Vocals', icon: 'mic' },
  guitar: { title: 'Guitar', icon: 'flash' },
  bass: { title: 'Bass', icon: 'pulse' },
  drums: { title: 'Drums', icon: 'disc' },
  song: { title: 'Song', icon: 'musical-notes' },
};

function getMixerHint(hasDrumStem: boolean, hasOwnKitSounds: boolean): string {
  if (!hasDrumStem) return 'This song has no separate drum track.';
  if (hasOwnKitSounds) return 'Drums start at 0 because you’re using your own kit sounds.';
  return 'Turn the drums down to hear only your own playing.';
}

type MixerProps = { stemFileNames: Song['stemFileNames']; mix: SongMix };

/** One slider per stem that the song has. It renders nothing for a chart without audio. */
export function Mixer({ stemFileNames, mix }: MixerProps): ReactElement | null {
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const stemNames = STEM_NAMES.filter((stemName) => stemFileNames[stemName]);
  if (stemNames.length === 0) return null;
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Mixer" />
      <RowGroup footer={getMixerHint(stemNames.includes('drums'), hasOwnKitSounds)}>
        {stemNames.map((stemName) => (
          <StemRow key={stemName} stemName={stemName} mix={mix} />
        ))}
      </RowGroup>
    </YStack>
  );
}

function StemRow({ stemName, mix }: { stemName: StemName; mix: SongMix }): ReactElement {
  const { isTablet } = useWindowLayout();
  const { title, icon } = STEM_ROWS[stemName];
  const volume = mix.volumes[stemName];
  const volumeControl = (
    <>
      <Slider
        label={title}
        value={volume}
        minimum={0}
        maximum={MAX_STEM_VOLUME}
        step={VOLUME_STEP}
        onChange={(value) => mix.setVolume(stemName, value)}
        style={{ flex: isTablet ? 4 : 2 }}
      />
      <Text aria-hidden isMuted isNumeric align="right" numberOfLines={1} adjustsFontSizeToFit style={styles.volume}>
        {volume}
      </Text>
    </>
  );
  return <Row title={title} icon={volume === 0 ? 'volume-mute' : icon} trailing={volumeControl} />;
}

const styles = StyleSheet.create({ volume: { width: 32 } });
