import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { splitIntoChunks } from '@/lib/split-into-chunks';

import { StudioTile, type Tile } from './studio-tile';

const SINGLE_ROW_MIN_WIDTH = 1000;

function useTiles(): Tile[] {
  return [
    { title: 'Lessons', subtitle: 'Learn to read', href: '/lessons', gradient: 'blue', art: 'lessons' },
    { title: 'Rudiments', subtitle: 'All 40', href: '/rudiments', gradient: 'red', art: 'rudiments' },
    { title: 'Sheet Music', subtitle: 'Your own scores', href: '/library?kind=sheet', gradient: 'teal', art: 'sheet' },
    { title: 'Rhythm Game', subtitle: 'Your own songs', href: '/library?kind=chart', gradient: 'violet', art: 'game' },
    { title: 'Jam', subtitle: 'Free play', href: '/play/jam', gradient: 'orange', art: 'jam' },
    { title: 'Settings', subtitle: 'Kit, sound, theme', href: '/settings', gradient: 'slate', art: 'settings' },
  ];
}

export function StudioGrid(): ReactElement {
  const { width, isWide, isTablet } = useWindowLayout();
  const tiles = useTiles();
  const wideColumnCount = width >= SINGLE_ROW_MIN_WIDTH ? tiles.length : 3;
  return (
    <YStack gap={SPACING.md}>
      {splitIntoChunks(tiles, isWide ? wideColumnCount : 2).map((row) => (
        <XStack key={row[0].title} gap={SPACING.md}>
          {row.map((tile) => (
            <StudioTile key={tile.title} tile={tile} height={isTablet ? 228 : 138} />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
