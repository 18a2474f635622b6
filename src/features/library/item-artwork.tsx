import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { useColors } from '@/hooks/use-colors';
import type { LibraryItem } from '@/lib/library/library-item';
import { useCoverUri } from '@/stores/library/use-cover-uri';

import { GrooveGrid } from './groove-grid';

type ItemArtworkProps = { item: LibraryItem; size: number; radius: number };

/** The item's cover, groove or gradient, or a grey tile when the item cannot be opened. */
export function ItemArtwork({ item, size, radius }: ItemArtworkProps): ReactElement {
  const colors = useColors();
  const uri = useCoverUri(item);
  if (item.groove) return <GrooveGrid title={item.title} groove={item.groove} size={size} radius={radius} />;
  if (!item.parseError) {
    const icon = item.kind === 'chart' ? 'disc' : 'musical-notes';
    return <Artwork seed={item.title} icon={icon} uri={uri} size={size} radius={radius} />;
  }
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={radius}
      backgroundColor={colors.surfaceRaised}
    >
      <Icon name="document-outline" size={Math.round(size * 0.4)} color={colors.labelMuted} />
    </YStack>
  );
}
