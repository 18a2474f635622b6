import { XStack, YStack } from '@tamagui/stacks';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { presentToast } from '@/components/ui/toast-store';
import { SPACING } from '@/constants/layout';

import { getAppConfig } from '../app-config';

function openLink(url: string): void {
  openURL(url).catch(() => presentToast('The link couldn’t be opened. Copy it into your browser instead.'));
}

async function copyLink(url: string): Promise<void> {
  const isCopied = await setStringAsync(url).catch(() => false);
  presentToast(isCopied ? 'Link copied' : 'The link couldn’t be copied. Try again.');
}

export function CommunityGroup(): ReactElement {
  const { communityUrl } = getAppConfig();
  return (
    <RowGroup title="Community">
      <YStack gap={SPACING.xs} padding={SPACING.lg}>
        <Text weight="semibold">Ask questions and swap tips with other drummers</Text>
        <Text variant="caption" isMuted selectable>
          {communityUrl}
        </Text>
        <XStack flexWrap="wrap" gap={SPACING.md} marginTop={SPACING.md}>
          <Button
            label="Open link"
            icon="open-outline"
            onPress={() => openLink(communityUrl)}
            style={{ flexGrow: 1 }}
          />
          <Button
            label="Copy link"
            icon="copy-outline"
            variant="secondary"
            onPress={() => void copyLink(communityUrl)}
            style={{ flexGrow: 1 }}
          />
        </XStack>
      </YStack>
    </RowGroup>
  );
}
