import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

const ROW_LAYOUT_MIN_WIDTH = 840;

type FormatGuideProps = { onImportFiles: () => void; onImportDirectory: () => void };

/** Says what the library accepts. Each card starts the matching import. */
export function FormatGuide({ onImportFiles, onImportDirectory }: FormatGuideProps): ReactElement {
  const isRow = useWindowLayout().width >= ROW_LAYOUT_MIN_WIDTH;
  const formats: { icon: IconName; title: string; subtitle: string; onPress: () => void }[] = [
    {
      icon: 'musical-notes',
      title: 'Guitar Pro, MusicXML, MIDI',
      subtitle: 'Read them as notation, loop bars and slow them down.',
      onPress: onImportFiles,
    },
    {
      icon: 'folder-open',
      title: 'Song folders',
      subtitle: 'Charts with their audio, ready for the rhythm game.',
      onPress: onImportDirectory,
    },
    {
      icon: 'headset',
      title: 'Backing tracks',
      subtitle: 'MP3, WAV, Ogg or Opus to play along with in Jam.',
      onPress: onImportFiles,
    },
  ];
  return (
    <YStack flexDirection={isRow ? 'row' : 'column'} gap={SPACING.md}>
      {formats.map((format) => (
        <Card
          key={format.title}
          flex={isRow ? 1 : undefined}
          paddingHorizontal={0}
          paddingVertical={SPACING.xs}
          borderRadius={RADIUS.lg}
        >
          <Row {...format} />
        </Card>
      ))}
    </YStack>
  );
}
