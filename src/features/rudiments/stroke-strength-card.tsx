import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MAX_VELOCITY } from '@/lib/audio/velocity';
import { addStrokeLevel, STROKE_LEVEL_COUNT, type StrokeLevel } from '@/lib/practice/stroke-levels';
import type { PracticeSession } from '@/player/session/practice-session';
import { useFeedback } from '@/player/session/use-feedback';

/** One column per recent stroke, as tall as its velocity, in the colour of its written hand. Written accents are solid. */
export function StrokeStrengthCard({ session }: { session: PracticeSession }): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const [levels, setLevels] = useState<readonly StrokeLevel[]>([]);
  useFeedback(session, (feedback) => setLevels((previous) => addStrokeLevel(previous, feedback)));
  useEffect(() => () => setLevels([]), [session]);
  // Equal velocities may come from a fixed-velocity pad, and say nothing about the strokes.
  const visibleLevels = levels.some(({ velocity }) => velocity !== levels[0].velocity) ? levels : [];
  const phoneHeight = isShort ? 22 : 30;

  return (
    <Card
      flexDirection="row"
      alignItems="center"
      gap={SPACING.md}
      paddingVertical={isShort ? SPACING.xs : SPACING.sm}
      paddingHorizontal={isTablet ? SPACING.xl : SPACING.md}
      borderRadius={RADIUS.lg}
    >
      <Text variant={isTablet ? 'caption' : 'label'} isMuted>
        Strength
      </Text>
      <View accessible role="img" aria-label="Stroke strength" style={styles.columns}>
        {Array.from({ length: STROKE_LEVEL_COUNT }, (_, index) => {
          const level = visibleLevels.at(index - STROKE_LEVEL_COUNT);
          const note = level && session.notes.at(level.noteIndex);
          const handColor = note?.hand === 'L' ? colors.lanes.kick : colors.lanes.tom2;
          const backgroundColor = note ? applyOpacity(handColor, note.dynamic === 'accent' ? 1 : 0.55) : colors.border;
          return (
            <View key={index} style={styles.column}>
              <View style={[styles.track, { height: isTablet ? 44 : phoneHeight }]}>
                <View
                  style={[
                    styles.level,
                    { height: `${(100 * (level?.velocity ?? 0)) / MAX_VELOCITY}%`, backgroundColor },
                  ]}
                />
              </View>
              {!isShort && (
                <Text variant="label" isMuted align="center" maxFontSizeMultiplier={1}>
                  {note?.hand ?? '\u00A0'}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 3 },
  column: { flex: 1 },
  track: { justifyContent: 'flex-end' },
  level: { minHeight: 3, borderRadius: 3 },
});
