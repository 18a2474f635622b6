import { XStack, YStack } from '@tamagui/stacks';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { BackHandler } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getBaseName, getParentPath } from '@/lib/file-path';
import { formatDirectoryPath } from '@/stores/library/item-text';

type DirectoryBarProps = { path: string; onPathChange: (path: string) => void };

/** Names the open directory. Its button and Android's Back go to the parent. */
export function DirectoryBar({ path, onPathChange }: DirectoryBarProps): ReactElement {
  const parentPath = getParentPath(path);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPathChange(parentPath);
        return true;
      });
      return () => subscription.remove();
    }, [onPathChange, parentPath]),
  );
  return (
    <XStack alignItems="center" gap={SPACING.md}>
      <IconButton icon="arrow-up" label="Up one folder" onPress={() => onPathChange(parentPath)} />
      <YStack flex={1}>
        <Text role="heading" variant="card" numberOfLines={1}>
          {getBaseName(path)}
        </Text>
        <Text variant="caption" isMuted numberOfLines={1} ellipsizeMode="head">
          {formatDirectoryPath(parentPath)}
        </Text>
      </YStack>
    </XStack>
  );
}
