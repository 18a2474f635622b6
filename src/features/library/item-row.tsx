import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatInteger } from '@/lib/format-text';
import { formatBestScoreAccuracy } from '@/lib/progress/format-best';
import type { SongProgress } from '@/lib/progress/song-progress';

import { cellStyles, ROW_ARTWORK_SIZE } from './cell-styles';
import { ErrorBadge } from './error-badge';
import { ItemArtwork } from './item-artwork';
import { type ItemCellProps, useItemSummary } from './use-item-summary';
import { VersionLabel } from './version-label';

export function ItemRow(props: ItemCellProps): ReactElement {
  const { item, versionLabel, onPress } = props;
  const colors = useColors();
  const { best, isSteppedThrough, compactDetails, accessibilityHint } = useItemSummary(props);
  const hasError = item.parseError !== undefined;
  return (
    <Touchable
      aria-label={item.title}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress(item)}
      style={[
        cellStyles.row,
        !hasError && cellStyles.rowWithButton,
        { borderColor: colors.border, backgroundColor: hasError ? undefined : colors.surface },
      ]}
    >
      <ItemArtwork item={item} size={ROW_ARTWORK_SIZE} radius={RADIUS.sm} />
      <View style={cellStyles.rowText}>
        <Text weight="bold" isMuted={hasError} numberOfLines={1}>
          {item.title}
        </Text>
        <Text variant="caption" isMuted numberOfLines={1}>
          {compactDetails}
        </Text>
        {versionLabel !== undefined && <VersionLabel label={versionLabel} />}
      </View>
      {hasError && <ErrorBadge item={item} />}
      {isSteppedThrough && <Icon name="footsteps" size={16} color={colors.perfect} />}
      {best && <BestScore progress={best} />}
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
        {formatBestScoreAccuracy(progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  best: { alignItems: 'flex-end', gap: 2 },
  score: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
