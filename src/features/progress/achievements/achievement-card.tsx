import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from '@/components/progress/achievement-badge';
import { GridCard } from '@/components/ui/grid-card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EvaluatedAchievement } from '@/lib/progress/evaluate-achievements';

import { formatAchievementStatus } from '../format-progress';

type AchievementCardProps = { achievement: EvaluatedAchievement };

export function AchievementCard({ achievement }: AchievementCardProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const { title, rule, earnedAt, value, target } = achievement;
  const status = formatAchievementStatus(achievement);
  return (
    <GridCard
      accessible
      role="group"
      aria-label={`${title}${earnedAt ? '' : ', locked'}. ${rule} ${status}`}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      <View style={styles.description}>
        <AchievementBadge achievement={achievement} size={isTablet ? 96 : 76} />
        <Text variant="card" align="center" style={{ marginTop: SPACING.xs }}>
          {title}
        </Text>
        <Text variant="caption" isMuted align="center">
          {rule}
        </Text>
      </View>
      <View style={styles.progress}>
        {!earnedAt && <ProgressBar label={title} progress={value / target} height={4} />}
        <View style={styles.status}>
          <Icon
            name={earnedAt ? 'checkmark-circle' : 'lock-closed'}
            size={13}
            color={earnedAt ? colors.perfect : colors.labelMuted}
          />
          <Text variant="label" isMuted color={earnedAt ? colors.perfect : undefined} style={{ flexShrink: 1 }}>
            {status}
          </Text>
        </View>
      </View>
    </GridCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.lg },
  tabletCard: { paddingHorizontal: SPACING.lg },
  description: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  progress: { gap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
