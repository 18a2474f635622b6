import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { GRADIENTS, type GradientName } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Assignment, PlanStep } from '@/lib/plan/plan';

/** The gradients are those of Home's tiles. */
const KIND_STYLES: Record<Assignment['kind'], { icon: IconName; gradient: GradientName }> = {
  rudiment: { icon: 'flame', gradient: 'red' },
  lesson: { icon: 'school', gradient: 'blue' },
  drill: { icon: 'eye', gradient: 'teal' },
  passage: { icon: 'musical-notes', gradient: 'violet' },
};

/** Shows a pending step's kind, and otherwise whether it was done or skipped. */
export function StepIcon({ step: { assignment, status }, size }: { step: PlanStep; size: number }): ReactElement {
  const colors = useColors();
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const iconSize = Math.round(size / 2);
  if (status === 'pending') {
    const { icon, gradient } = KIND_STYLES[assignment.kind];
    return (
      <LinearGradient colors={GRADIENTS[gradient]} style={style}>
        <Icon name={icon} size={iconSize} color="#FFFFFF" />
      </LinearGradient>
    );
  }
  const isDone = status === 'done';
  return (
    <View style={[style, { backgroundColor: isDone ? colors.perfect : colors.surfaceRaised }]}>
      <Icon
        name={isDone ? 'checkmark' : 'play-skip-forward'}
        size={iconSize}
        color={isDone ? colors.surface : colors.labelMuted}
      />
    </View>
  );
}
