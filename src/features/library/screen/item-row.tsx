import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatDuration, formatInteger, formatPercent } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';

import { ItemArtwork } from './item-artwork';
import { getFormatLabel } from '../item-text';
import { type SongProgress, useSongProgress } from '../song-progress-store';

const ERROR_LABEL = 'Can’t open';

function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function findBestProgress(progress: readonly SongProgress[]): SongProgress | undefined {
  const scoredEntries = progress.filter((entry) => entry.bestScore > 0);
  return scoredEntries.sort((first, second) => second.bestScore - first.bestScore).at(0);
}

type ItemRowProps = { item: LibraryItem; onPress: (item: LibraryItem) => void };

export function ItemRow({ item, onPress }: ItemRowProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const best = findBestProgress(useSongProgress(item));
  const hasError = item.parseError !== undefined;
  const duration = item.durationMs !== undefined && formatDuration(item.durationMs);
  const tempo = item.bpm !== undefined && `${item.bpm} BPM`;
  const format = getFormatLabel(item);
  const status = hasError ? ERROR_LABEL : best && `Best score ${formatInteger(best.bestScore)}`;
  return (
    <Touchable
      aria-label={item.title}
      accessibilityHint={joinFacts(item.artist, format, status)}
      onPress={() => onPress(item)}
      style={[styles.row, { borderColor: colors.border, backgroundColor: hasError ? undefined : colors.surface }]}
    >
      <ItemArtwork item={item} size={isTablet ? 68 : 48} radius={RADIUS.sm} />
      <View style={styles.text}>
        <Text variant={isTablet ? 'card' : 'body'} weight="bold" isMuted={hasError} numberOfLines={1}>
          {item.title}
        </Text>
        {isTablet && item.artist !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {item.artist}
          </Text>
        )}
        <Text variant="caption" isMuted numberOfLines={1}>
          {isTablet ? joinFacts(format, duration, tempo) : joinFacts(format, item.artist ?? tempo, duration)}
        </Text>
      </View>
      {hasError && <Badge icon="alert-circle" label={ERROR_LABEL} color={colors.miss} />}
      {!hasError && best && <BestScore progress={best} />}
      {!hasError && !best && <Icon name="chevron-forward" size={18} color={colors.labelMuted} />}
    </Touchable>
  );
}

function BestScore({ progress }: { progress: SongProgress }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.best}>
      <View style={styles.score}>
        <Icon name="trophy" size={13} color={colors.good} />
        <Text variant="caption" weight="bold" isNumeric>
          {formatInteger(progress.bestScore)}
        </Text>
      </View>
      <Text variant="label" isMuted isNumeric>
        {formatPercent(progress.bestAccuracy)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2 },
  best: { alignItems: 'flex-end', gap: 2 },
  score: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
