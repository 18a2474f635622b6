import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/lib/format-text';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { countPassedLessons } from '@/lib/progress/profile';
import { getOverallBestBpm } from '@/lib/progress/rudiment-progress';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { useLibraryItems } from '@/stores/library/library-store';
import { useProfileStore, useRudimentProgressStore } from '@/stores/progress/progress-stores';
import { useSettingsStore } from '@/stores/settings-store';
import gameArt from '@assets/images/tiles/game.svg';
import jamArt from '@assets/images/tiles/jam.svg';
import lessonsArt from '@assets/images/tiles/lessons.svg';
import rudimentsArt from '@assets/images/tiles/rudiments.svg';
import settingsArt from '@assets/images/tiles/settings.svg';
import sheetArt from '@assets/images/tiles/sheet.svg';

import { StudioTile, type Tile } from './studio-tile';

export const SINGLE_ROW_MIN_WIDTH = 1000;

function usePlayableCount(kind: 'sheet' | 'chart'): number {
  return useLibraryItems(kind).filter((item) => !item.parseError).length;
}

function useTiles(): Tile[] {
  const passedCount = useProfileStore((profile) => countPassedLessons(profile));
  const bestBpm = useRudimentProgressStore(getOverallBestBpm);
  const scoreCount = usePlayableCount('sheet');
  const songCount = usePlayableCount('chart');
  return [
    {
      title: 'Lessons',
      subtitle: passedCount > 0 ? `${passedCount} of ${COURSE_OUTLINE.length} done` : 'Learn to read',
      href: '/lessons',
      gradient: 'blue',
      art: lessonsArt,
    },
    {
      title: 'Rudiments',
      subtitle: bestBpm ? `Best ${bestBpm} BPM` : 'All 40',
      href: '/rudiments',
      gradient: 'red',
      art: rudimentsArt,
    },
    {
      title: 'Sheet Music',
      subtitle: scoreCount > 0 ? formatCount(scoreCount, 'score') : 'Your own scores',
      href: '/library?kind=sheet',
      gradient: 'teal',
      art: sheetArt,
    },
    {
      title: 'Rhythm Game',
      subtitle: songCount > 0 ? formatCount(songCount, 'song') : 'Your own songs',
      href: '/library?kind=chart',
      gradient: 'violet',
      art: gameArt,
    },
    { title: 'Jam', subtitle: 'Free play', href: '/play/jam', gradient: 'orange', art: jamArt },
    { title: 'Settings', subtitle: 'Kit and sound', href: '/settings', gradient: 'slate', art: settingsArt },
  ];
}

export function StudioGrid(): ReactElement {
  const { width, isWide, isTablet } = useWindowLayout();
  const tiles = useTiles();
  // The setup card takes its height from the tiles, which keeps their captions above the floating bars.
  const tabletTileHeight = useSettingsStore((settings) => (settings.setupDismissed ? 228 : 184));
  const wideColumnCount = width >= SINGLE_ROW_MIN_WIDTH ? tiles.length : 3;
  return (
    <YStack gap={SPACING.md}>
      {splitIntoChunks(tiles, isWide ? wideColumnCount : 2).map((row) => (
        <XStack key={row[0].title} gap={SPACING.md}>
          {row.map((tile) => (
            <StudioTile key={tile.title} tile={tile} height={isTablet ? tabletTileHeight : 138} />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
