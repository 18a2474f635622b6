import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Groove } from '@/lib/groove/groove';
import { buildStarterGrooves, STARTER_STYLES, type StarterStyle } from '@/lib/groove/starter-grooves';
import { createDraft, requestDraft } from '@/stores/grooves/groove-draft-store';

import { GrooveNotation } from '../groove-notation';
import { formatMeter } from '../labels';

export function StartersSheet({
  onPractise,
  onClose,
}: {
  onPractise: (groove: Groove) => void;
  onClose: () => void;
}): ReactElement {
  const { isWide } = useWindowLayout();
  const [style, setStyle] = useState<StarterStyle>('Rock');
  const grooves = useMemo(() => buildStarterGrooves(style), [style]);

  function editStarter(groove: Groove): void {
    onClose();
    requestDraft(createDraft(groove));
  }

  function practiseStarter(groove: Groove): void {
    onClose();
    onPractise(groove);
  }

  return (
    <Sheet isOpen title="Starter grooves" maxWidth={760} onClose={onClose}>
      <ChipGroup title="Style">
        {STARTER_STYLES.map((name) => (
          <Chip key={name} label={name} isSelected={name === style} onPress={() => setStyle(name)} />
        ))}
      </ChipGroup>
      {grooves.map((groove) => {
        const notation = (
          <GrooveNotation
            groove={groove}
            barCount={groove.bars.length}
            style={[{ height: 76 }, isWide && { width: 340 }]}
          />
        );
        return (
          <Card key={groove.title} padding={SPACING.md} borderRadius={RADIUS.lg}>
            <XStack width="100%" alignItems="center" gap={SPACING.sm}>
              <YStack flex={1}>
                <Text variant="card">{groove.title}</Text>
                <Text variant="caption" isMuted>
                  {`${formatMeter(groove.meter)} · ${groove.bpm} BPM${groove.swing ? ' · swing' : ''}`}
                </Text>
              </YStack>
              {isWide && notation}
              <Chip
                label="Edit"
                accessibilityLabel={`Edit ${groove.title}`}
                icon="pencil"
                isIconOnly
                onPress={() => editStarter(groove)}
              />
              <Chip
                label="Practise"
                accessibilityLabel={`Practise ${groove.title}`}
                onPress={() => practiseStarter(groove)}
              />
            </XStack>
            {!isWide && notation}
          </Card>
        );
      })}
    </Sheet>
  );
}
