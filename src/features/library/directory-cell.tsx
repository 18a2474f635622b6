import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { ListedDirectory } from '@/lib/library/browse-directory';
import type { ListedKind } from '@/storage/definitions/library-view';
import { formatKindCount } from '@/stores/library/item-text';

import { cellStyles, ROW_ARTWORK_SIZE } from './cell-styles';

type DirectoryCellProps = {
  directory: ListedDirectory;
  kind: ListedKind;
  isTile: boolean;
  onPress: (path: string) => void;
};

export function DirectoryCell({ directory, kind, isTile, onPress }: DirectoryCellProps): ReactElement {
  const colors = useColors();
  const count = formatKindCount(kind, directory.itemCount);
  return (
    <Touchable
      aria-label={`Folder: ${directory.name}`}
      accessibilityHint={count}
      onPress={() => onPress(directory.path)}
      style={[
        isTile ? cellStyles.tile : cellStyles.row,
        { borderColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <View style={[isTile ? cellStyles.cover : styles.rowArtwork, { backgroundColor: colors.primaryTint }]}>
        <Icon name="folder" size={isTile ? 84 : 26} color={colors.primary} />
      </View>
      <View style={isTile ? cellStyles.tileText : cellStyles.rowText}>
        <Text weight="bold" numberOfLines={isTile ? 2 : 1}>
          {directory.name}
        </Text>
        <Text variant="caption" isMuted numberOfLines={1}>
          {count}
        </Text>
      </View>
      {!isTile && <Icon name="chevron-forward" size={18} color={colors.labelMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rowArtwork: {
    width: ROW_ARTWORK_SIZE,
    height: ROW_ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
