import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout, type WindowLayout } from '@/hooks/use-window-layout';
import { formatDuration } from '@/lib/format-text';
import type { Song } from '@/lib/formats/song/song';
import { getScoreDurationMs } from '@/lib/score/bars';
import type { SongDocument } from '@/player/recording/song-document';

const MAX_LARGE_TITLE_LENGTH = 22;

function getArtworkSize({ isTablet, isShort, width, height }: WindowLayout): number {
  if (!isTablet) return isShort ? Math.min(132, 0.15 * width) : 124;
  return width > height ? Math.min(406, 0.345 * width, 0.5 * height) : 0.34 * width;
}

function getTitleVariant(title: string, isTablet: boolean): TextVariant {
  if (title.length > MAX_LARGE_TITLE_LENGTH) return isTablet ? 'header' : 'card';
  return isTablet ? 'page' : 'header';
}

function formatCredits({ album, year, charter }: Song): string {
  return [album, year, charter && `Charted by ${charter}`].filter(Boolean).join(' · ');
}

type SongHeroProps = {
  song: SongDocument;
  coverUri: string | null;
  /** A row of buttons. */
  children: ReactNode;
};

/** The album art and the song's details. The art is above the text on a tablet in landscape, otherwise beside it. */
export function SongHero({ song: { item, content }, coverUri, children }: SongHeroProps): ReactElement {
  const colors = useColors();
  const layout = useWindowLayout();
  const { isTablet, isShort, width, height } = layout;
  const isStacked = isTablet && width > height;
  const { score } = content.song;
  const credits = formatCredits(content.song);
  const radius = isTablet ? RADIUS.xxl : RADIUS.lg;

  return (
    <YStack gap={SPACING.lg}>
      <YStack flexDirection={isStacked ? 'column' : 'row'} gap={isTablet ? SPACING.xl : SPACING.lg}>
        <YStack alignSelf="flex-start" borderRadius={radius} boxShadow="0 12px 32px rgba(0, 0, 0, 0.3)">
          <Artwork seed={item.title} uri={coverUri} size={getArtworkSize(layout)} radius={radius} />
        </YStack>
        <YStack flex={isStacked ? undefined : 1} justifyContent="center" gap={SPACING.xs}>
          <Text role="heading" variant={getTitleVariant(item.title, isTablet)} numberOfLines={3}>
            {item.title}
          </Text>
          {item.artist ? (
            <Text variant={isTablet ? 'card' : 'body'} weight="semibold" numberOfLines={1}>
              {item.artist}
            </Text>
          ) : null}
          {credits ? (
            <Text variant="caption" numberOfLines={isShort ? 1 : 2}>
              {credits}
            </Text>
          ) : null}
          <XStack flexWrap="wrap" gap={6} marginTop={SPACING.xs} marginBottom={isTablet ? SPACING.lg : 0}>
            <Badge
              icon="time-outline"
              label={formatDuration(item.durationMs ?? getScoreDurationMs(score))}
              color={colors.label}
            />
            <Badge
              icon="pulse"
              label={`${Math.round(item.bpm ?? score.tempoChanges[0].bpm)} BPM`}
              color={colors.label}
            />
          </XStack>
          {isTablet && children}
        </YStack>
      </YStack>
      {!isTablet && children}
    </YStack>
  );
}
