import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

const ROW_LAYOUT_MIN_WIDTH = 1000;

const FORMATS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'musical-notes',
    title: 'Guitar Pro, MusicXML, MIDI',
    subtitle: 'Read them as notation, loop bars and slow them down.',
  },
  {
    icon: 'folder-open',
    title: 'Song folders',
    subtitle: 'Charts with their audio, ready for the rhythm game.',
  },
  {
    icon: 'headset',
    title: 'Backing tracks',
    subtitle: 'MP3, WAV, Ogg or Opus to play along with in Jam.',
  },
];

/** Says what the library accepts. */
export function FormatGuide(): ReactElement {
  const isRow = useWindowLayout().width >= ROW_LAYOUT_MIN_WIDTH;
  return (
    <YStack flexDirection={isRow ? 'row' : 'column'} gap={SPACING.md}>
      {FORMATS.map((format) => (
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
