import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';

import { StaticCanvas } from '@/components/ui/static-canvas';
import { useColors } from '@/hooks/use-colors';
import type { Achievement } from '@/lib/progress/evaluate-achievements';

import { BADGE_DESIGNS } from './badge-designs';
import { BADGE_SIZE, drawEarnedBadge, drawLockedBadge } from './draw-badge';

type AchievementBadgeProps = { achievement: Achievement; size: number };

export function AchievementBadge({ achievement, size }: AchievementBadgeProps): ReactElement {
  const colors = useColors();
  const { id, category, earnedAt } = achievement;
  const drawBadge = useCallback(
    (canvas: SkCanvas) => {
      canvas.scale(size / BADGE_SIZE, size / BADGE_SIZE);
      if (earnedAt) drawEarnedBadge(canvas, category, BADGE_DESIGNS[id]);
      else drawLockedBadge(canvas, category, BADGE_DESIGNS[id], colors);
    },
    [id, category, earnedAt, size, colors],
  );
  return <StaticCanvas draw={drawBadge} style={{ width: size, height: size }} />;
}
