import { XStack } from '@tamagui/stacks';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { addBar, duplicateBar } from '@/lib/groove/edit-groove';
import type { GridColumn } from '@/lib/groove/grid-pages';
import { type Groove, MAX_BAR_COUNT } from '@/lib/groove/groove';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { editGroove, selectBar } from './editor-store';

const TAB_GAP = SPACING.xs;
const PAGE_TAB_WIDTH = 58;

type BarStripProps = {
  session: PracticeSession;
  barCount: number;
  barIndex: number;
  /** The pages of the selected bar. */
  pages: readonly GridColumn[][];
  pageIndex: number;
  /** Hides the buttons that edit bars. */
  isReadOnly: boolean;
  onOpenOptions: () => void;
};

function formatBeatRange(page: readonly GridColumn[]): string {
  const [firstNumber, lastNumber] = [page[0], page[page.length - 1]].map(({ beatIndex }) => beatIndex + 1);
  if (firstNumber !== lastNumber) return `${firstNumber}–${lastNumber}`;
  return page[0].tick === 0 ? String(firstNumber) : `${firstNumber}½`;
}

/** A tab for each bar. The selected bar has one for each of its pages. */
export function BarStrip(props: BarStripProps): ReactElement {
  const { session, barCount, barIndex, pages, pageIndex, isReadOnly, onOpenOptions } = props;
  const { isTablet } = useWindowLayout();
  const playingIndex = useSessionState(session, (state) => (state.status === 'playing' ? state.barIndex : null));
  const scrollRef = useRef<ScrollView>(null);
  const isFull = barCount >= MAX_BAR_COUNT;

  // The tab before the selected one stays in view.
  const scrollX = barIndex * (TOUCH_TARGET_SIZE + TAB_GAP) + pageIndex * (PAGE_TAB_WIDTH + TAB_GAP) - PAGE_TAB_WIDTH;
  useEffect(() => scrollRef.current?.scrollTo({ x: Math.max(0, scrollX) }), [scrollX]);

  function insertBar(applyEdit: (groove: Groove, barIndex: number) => Groove): void {
    editGroove((groove) => applyEdit(groove, barIndex));
    selectBar(barIndex + 1);
  }

  function renderTabs(index: number): ReactElement[] {
    const isPlaying = index === playingIndex;
    if (index !== barIndex || pages.length === 1) {
      return [
        <BarTab
          key={index}
          label={`Bar ${index + 1}`}
          caption="Bar"
          text={String(index + 1)}
          isSelected={index === barIndex}
          isPlaying={isPlaying}
          barIndex={index}
          barTick={0}
        />,
      ];
    }
    return pages.map((page, tabIndex) => (
      <BarTab
        key={`${index} ${tabIndex}`}
        label={`Bar ${index + 1}, beats ${formatBeatRange(page)}`}
        caption={`Bar ${index + 1}`}
        text={formatBeatRange(page)}
        width={PAGE_TAB_WIDTH}
        isSelected={tabIndex === pageIndex}
        isPlaying={isPlaying}
        barIndex={index}
        barTick={page[0].barTick}
      />
    ));
  }

  return (
    <XStack width="100%" height={TOUCH_TARGET_SIZE} gap={isTablet ? SPACING.sm : SPACING.xs}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
        contentContainerStyle={{ gap: TAB_GAP }}
      >
        {Array.from({ length: barCount }).flatMap((_, index) => renderTabs(index))}
      </ScrollView>
      {!isReadOnly && (
        <>
          <Chip
            label="Add bar"
            icon="add"
            isIconOnly={!isTablet}
            isDisabled={isFull}
            onPress={() => insertBar(addBar)}
          />
          <Chip
            label="Duplicate bar"
            icon="copy-outline"
            isIconOnly={!isTablet}
            isDisabled={isFull}
            onPress={() => insertBar(duplicateBar)}
          />
          <Chip label="Bar options" icon="grid-outline" isIconOnly={!isTablet} onPress={onOpenOptions} />
        </>
      )}
    </XStack>
  );
}

type BarTabProps = {
  label: string;
  caption: string;
  text: string;
  width?: number;
  isSelected: boolean;
  isPlaying: boolean;
  barIndex: number;
  barTick: number;
};

/** Memoised, so that an edit does not render the tabs of all bars. */
const BarTab = memo(function BarTab(props: BarTabProps): ReactElement {
  const { label, caption, text, width = TOUCH_TARGET_SIZE, isSelected, isPlaying, barIndex, barTick } = props;
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const color = isSelected ? colors.onPrimary : colors.label;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => selectBar(barIndex, barTick)}
      style={[styles.tab, { width, backgroundColor, borderColor: isSelected ? colors.primary : colors.border }]}
    >
      <Text variant="label" color={isSelected ? color : colors.labelMuted} allowFontScaling={false}>
        {caption}
      </Text>
      <Text weight="bold" color={color} isNumeric allowFontScaling={false} style={styles.text}>
        {text}
      </Text>
      {isPlaying && <View style={[styles.playingMark, { backgroundColor: isSelected ? color : colors.primary }]} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  tab: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
  text: { lineHeight: 18 },
  playingMark: { position: 'absolute', bottom: 1, width: 20, height: 3, borderRadius: 2 },
});
