import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelProgress } from '@/components/progress/level-progress';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MAX_DRILL_LEVEL } from '@/lib/progress/drill-progress';
import { getDueDrillLevel } from '@/lib/progress/profile';
import { useProfileStore } from '@/stores/progress/progress-stores';

export function LevelCard(): ReactElement {
  const { level, xp } = useProfileStore();
  return (
    <Card flexGrow={1} justifyContent="center">
      <LevelProgress level={level} xp={xp} />
    </Card>
  );
}

/** The level and XP, with the links to the reading drill and the basics. */
export function CourseSummary(): ReactElement {
  const { isWide } = useWindowLayout();
  const drillLevel = useProfileStore(getDueDrillLevel);
  return (
    <View style={[styles.group, isWide && styles.row]}>
      <View style={isWide && styles.levelColumn}>
        <LevelCard />
      </View>
      <View style={[styles.group, isWide ? styles.fill : styles.row]}>
        <CourseLink
          icon="eye"
          title="Reading drill"
          subtitle={`Level ${drillLevel} of ${MAX_DRILL_LEVEL}`}
          href="/play/drill"
        />
        <CourseLink
          icon="body"
          title="Basics"
          subtitle={isWide ? 'Grip, posture, counting' : 'Grip, posture'}
          href="/basics"
        />
      </View>
    </View>
  );
}

type CourseLinkProps = { icon: IconName; title: string; subtitle: string; href: Href };

function CourseLink({ icon, title, subtitle, href }: CourseLinkProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => router.navigate(href)}
      style={[styles.link, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name={icon} size={22} color={colors.primary} />
      <View style={styles.fill}>
        <Text weight="bold" numberOfLines={1} maxFontSizeMultiplier={1}>
          {title}
        </Text>
        <Text variant="caption" isMuted numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  levelColumn: { flex: 2 },
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  link: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});
