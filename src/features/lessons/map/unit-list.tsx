import { Fragment, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { COURSE_OUTLINE, LESSON_UNITS, type LessonUnitId } from '@/lib/progress/course-outline';
import { getNextLessonId } from '@/lib/progress/profile';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { LessonCard } from './lesson-card';
import { UNIT_HEADER_HEIGHT, UnitHeader } from './unit-header';

const ROW_GAP = SPACING.md;

type UnitListProps = { columnCount: number; header: ReactNode };

/**
 * Every unit, with the cards of one: at first the unit of the next lesson. The row of that lesson, or else the first
 * row of the open unit, is scrolled into view.
 */
export function UnitList({ columnCount, header }: UnitListProps): ReactElement {
  const paddingBottom = useBottomInset();
  const nextLessonId = useProfileStore(getNextLessonId);
  const [chosenUnitId, setChosenUnitId] = useState<LessonUnitId | 'none' | null>(null);
  const openUnitId = chosenUnitId ?? COURSE_OUTLINE.find(({ id }) => id === nextLessonId)?.unit;
  const rows = splitIntoChunks(
    COURSE_OUTLINE.filter(({ unit }) => unit === openUnitId),
    columnCount,
  );
  const targetRow = rows.find((lessons) => lessons.some(({ id }) => id === nextLessonId)) ?? rows[0];
  const isTargetFirstRow = targetRow === rows[0];

  const scrollViewRef = useRef<ScrollView>(null);
  const [viewport, handleViewportLayout] = useMeasuredSize();
  const [targetLayout, setTargetLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    if (!viewport || !targetLayout) return;
    const isVisibleFromTop = targetLayout.y + targetLayout.height <= viewport.height;
    const headerOffset = isTargetFirstRow ? UNIT_HEADER_HEIGHT + ROW_GAP : 0;
    const y = isVisibleFromTop ? 0 : targetLayout.y - headerOffset;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [viewport, targetLayout, isTargetFirstRow]);

  const cardRows = rows.map((lessons) => (
    <View
      // A row that becomes the target is mounted again, so that it reports its layout.
      key={`${lessons[0].id}/${lessons === targetRow}`}
      onLayout={lessons === targetRow ? ({ nativeEvent }) => setTargetLayout(nativeEvent.layout) : undefined}
      style={styles.row}
    >
      {Array.from({ length: columnCount }, (_, column) => (
        <View key={column} style={styles.cell}>
          {column < lessons.length && (
            <LessonCard lesson={lessons[column]} isNext={lessons[column].id === nextLessonId} />
          )}
        </View>
      ))}
    </View>
  ));

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleViewportLayout}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ gap: ROW_GAP, paddingBottom }}
    >
      {header}
      {LESSON_UNITS.map((unit, index) => (
        <Fragment key={unit.id}>
          <UnitHeader
            unit={unit}
            unitNumber={index + 1}
            isOpen={unit.id === openUnitId}
            onPress={() => setChosenUnitId(unit.id === openUnitId ? 'none' : unit.id)}
          />
          {unit.id === openUnitId && cardRows}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1, flexDirection: 'row' },
});
