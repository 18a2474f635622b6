import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { Credit } from './credit-data';
import { LicenceText } from './licence-text';
import { LICENCES } from './licences';

type LicenceSheetProps = { credit: Credit; onClose: () => void };

export function LicenceSheet({ credit, onClose }: LicenceSheetProps): ReactElement {
  const colors = useColors();
  return (
    <Sheet isOpen title={credit.name} maxWidth={640} onClose={onClose}>
      <YStack gap={SPACING.xs}>
        {credit.notices.map((notice) => (
          <Text key={notice}>{notice}</Text>
        ))}
      </YStack>
      {credit.licences.map((licence) => (
        <YStack key={licence} gap={SPACING.md}>
          <XStack>
            <Badge label={`${LICENCES[licence].name} licence`} icon="document-text" color={colors.primary} />
          </XStack>
          <LicenceText moduleId={LICENCES[licence].moduleId} />
        </YStack>
      ))}
    </Sheet>
  );
}
