import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useCoverUri } from '@/stores/library/use-cover-uri';

import { cellStyles } from './cell-styles';
import { ErrorBadge } from './error-badge';
import { GeneratedCover } from './generated-cover';
import { formatBestScore, type ItemCellProps, STEPPED_THROUGH_LABEL, useItemSummary } from './use-item-summary';
import { VersionLabel } from './version-label';

/** The tablet's form of `ItemRow`: a large cover above the details. */
export function ItemTile(props: ItemCellProps): ReactElement {
  const { item, versionLabel, onPress } = props;
  const colors = useColors();
  const coverUri = useCoverUri(item);
  const { best, isSteppedThrough, details, accessibilityHint } = useItemSummary(props);
  const hasError = item.parseError !== undefined;
  return (
    <Touchable
      aria-label={item.title}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress(item)}
      style={[cellStyles.tile, { borderColor: colors.border, backgroundColor: colors.surface }]}
    >
      <View style={[cellStyles.cover, { backgroundColor: colors.surfaceRaised }]}>
        {hasError ? (
          <Icon name="document-outline" size={48} color={colors.labelMuted} />
        ) : (
          <GeneratedCover item={item} />
        )}
        {coverUri !== null && (
          <Image
            source={{ uri: coverUri }}
            recyclingKey={coverUri}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
        {(hasError || best) && (
          <View style={[styles.status, { backgroundColor: colors.surface }]}>
            {hasError && <ErrorBadge item={item} />}
            {best && <Badge icon="trophy" label={formatBestScore(best)} color={colors.good} />}
          </View>
        )}
        {isSteppedThrough && (
          <View style={[styles.stepMark, { backgroundColor: colors.surface }]}>
            <Badge icon="footsteps" label={STEPPED_THROUGH_LABEL} color={colors.perfect} />
          </View>
        )}
      </View>
      <View style={cellStyles.tileText}>
        <Text weight="bold" isMuted={hasError} numberOfLines={2}>
          {item.title}
        </Text>
        {item.artist !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {item.artist}
          </Text>
        )}
        <Text variant="caption" isMuted numberOfLines={1}>
          {details}
        </Text>
        {versionLabel !== undefined && <VersionLabel label={versionLabel} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm, borderRadius: RADIUS.pill },
  stepMark: {
    position: 'absolute',
    left: SPACING.sm,
    top: SPACING.sm,
    maxWidth: '75%',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
