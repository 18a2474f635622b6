import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { HitGrade } from '@/lib/engine/grades';
import { describeMark } from '@/lib/takes/describe-mark';
import type { TakeMark } from '@/lib/takes/take-pass';

const LEGEND: { label: string; icon: IconName; grade: HitGrade }[] = [
  { label: 'Early', icon: 'caret-back', grade: 'good' },
  { label: 'Late', icon: 'caret-forward', grade: 'good' },
  { label: 'Missed', icon: 'square-outline', grade: 'miss' },
  { label: 'Extra', icon: 'add', grade: 'miss' },
];

/** Describes the selected mark, or explains the shapes without one. */
export function MarkCaption({ mark }: { mark: TakeMark | null }): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  if (mark) {
    return (
      <XStack flex={1} alignItems="center" gap={SPACING.sm}>
        <Icon name="ellipse" size={12} color={colors[mark.kind === 'note' ? mark.judgement.grade : 'miss']} />
        <Text role="alert" variant={isWide ? 'body' : 'caption'} weight="bold" isNumeric style={{ flex: 1 }}>
          {describeMark(mark)}
        </Text>
      </XStack>
    );
  }
  return (
    <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={isWide ? SPACING.lg : SPACING.sm}>
      {LEGEND.map(({ label, icon, grade }) => (
        <XStack key={label} alignItems="center" gap={2}>
          <Icon name={icon} size={15} color={colors[grade]} />
          <Text variant={isWide ? 'caption' : 'label'} weight="semibold">
            {label}
          </Text>
        </XStack>
      ))}
      <Text variant={isWide ? 'caption' : 'label'} weight="medium" isMuted>
        {isWide ? 'Tap a note for its timing' : 'Tap a note'}
      </Text>
    </XStack>
  );
}
