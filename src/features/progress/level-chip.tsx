import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';
import { formatInteger } from '@/lib/format-text';
import { useProfileStore } from '@/stores/progress/progress-stores';

export function LevelChip(): ReactElement {
  const colors = useColors();
  const { level, xp } = useProfileStore();
  return (
    <Chip
      label={`Level ${level} · ${formatInteger(xp)} XP`}
      icon="flash"
      iconColor={colors.good}
      onPress={() => router.navigate('/progress')}
    />
  );
}
