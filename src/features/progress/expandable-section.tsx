import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

const COLLAPSED_ITEM_COUNT = 5;

type ExpandableSectionProps<Item> = {
  title: string;
  subtitle: string;
  items: readonly Item[];
  children: (visibleItems: readonly Item[]) => ReactElement;
};

/** A titled list that shows only its first items until it is expanded. */
export function ExpandableSection<Item>(props: ExpandableSectionProps<Item>): ReactElement {
  const { title, subtitle, items, children: renderItems } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Fewer' : 'More';
  return (
    <YStack gap={SPACING.md}>
      <YStack minHeight={TOUCH_TARGET_SIZE} justifyContent="center">
        <SectionTitle title={title} subtitle={subtitle}>
          {items.length > COLLAPSED_ITEM_COUNT && (
            <Chip
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel} ${title.toLowerCase()}`}
              trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </SectionTitle>
      </YStack>
      {renderItems(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT))}
    </YStack>
  );
}
