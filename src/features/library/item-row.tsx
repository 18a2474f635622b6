import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { SongProgress } from '@/lib/progress/song-progress';

import { cellStyles, ROW_ARTWORK_SIZE } from './cell-styles';
import { ErrorBadge } from './error-badge';
import { ItemArtwork } from './item-artwork';
import { formatBestScore, type ItemCellProps, useItemSummary } from './use-item-summary';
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
        {(hasError || isSteppedThrough || best) && (
          <View style={styles.status}>
            {hasError && <ErrorBadge item={item} />}
            {best && <BestScore progress={best} />}
            {isSteppedThrough && <Icon name="footsteps" size={14} color={colors.perfect} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

function BestScore({ progress }: { progress: SongProgress }): ReactElement {
  const colors = useColors();
  return (
    <>
      <Icon name="trophy" size={13} color={colors.good} />
      <Text variant="label" isNumeric numberOfLines={1} style={styles.score}>
        {formatBestScore(progress)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  score: { flexShrink: 1 },
});
