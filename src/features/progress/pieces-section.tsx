import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack, YStack } from '@tamagui/stacks';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { formatPercent } from '@/lib/format-text';
import { getPieceKey } from '@/lib/progress/activity';
import type { PieceDay, PieceHistory } from '@/lib/progress/piece-history';
import { useActivityLookup } from '@/stores/progress/describe-activity';
import { pieceHistoryStore } from '@/stores/progress/progress-stores';
import { useTodayKey } from '@/stores/progress/today-store';

import { drawLine, POINT_RADIUS } from './charts/draw-line';
import { describePieceDay, formatPieceTitle, summarizePiece } from './describe-piece';
import { ExpandableSection } from './expandable-section';
import { formatRelativeDay } from './format-progress';

/** The accuracy axis ends at 100 % and starts at the lowest accuracy, but no higher than this. */
const MAX_AXIS_START = 0.6;

type ListedPiece = PieceHistory & { title: string };

function listBestRuns(days: readonly PieceDay[]): { date: string; timeMs: number; accuracy: number }[] {
  return days.flatMap(({ date, bestRun }) => (bestRun ? { date, timeMs: parseISO(date).getTime(), ...bestRun } : []));
}

function drawAccuracyLine(canvas: SkCanvas, { width, height }: Size, days: readonly PieceDay[], color: string): void {
  const runs = listBestRuns(days);
  const axisStart = Math.min(MAX_AXIS_START, ...runs.map(({ accuracy }) => accuracy));
  const spanMs = runs[runs.length - 1].timeMs - runs[0].timeMs;
  const points = runs.map(({ timeMs, accuracy }) => ({
    x: POINT_RADIUS + ((width - 2 * POINT_RADIUS) * (timeMs - runs[0].timeMs)) / spanMs,
    y: POINT_RADIUS + ((height - 2 * POINT_RADIUS) * (1 - accuracy)) / (1 - axisStart),
  }));
  drawLine(canvas, points, color);
}

function AccuracyLine({ days, style }: { days: readonly PieceDay[]; style: StyleProp<ViewStyle> }): ReactElement {
  const { primary } = useColors();
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) => drawAccuracyLine(canvas, size, days, primary),
    [days, primary],
  );
  return <StaticCanvas draw={draw} style={style} />;
}

function hasAccuracyLine({ days }: PieceHistory): boolean {
  return listBestRuns(days).length > 1;
}

function PieceSheet({ piece, onClose }: { piece: ListedPiece; onClose: () => void }): ReactElement {
  const todayKey = useTodayKey();
  const runs = listBestRuns(piece.days);
  return (
    <Sheet isOpen title={piece.title} onClose={onClose}>
      {hasAccuracyLine(piece) && (
        <YStack gap={SPACING.xs}>
          <AccuracyLine days={piece.days} style={styles.chart} />
          <XStack aria-hidden justifyContent="space-between">
            {[runs[0], runs[runs.length - 1]].map(({ date, accuracy }) => (
              <Text key={date} variant="label" weight="medium" isMuted isNumeric>
                {`${formatRelativeDay(date, todayKey)} · ${formatPercent(accuracy)}`}
              </Text>
            ))}
          </XStack>
        </YStack>
      )}
      <RowGroup title="Your most accurate run of each day">
        {[...piece.days].reverse().map((day) => (
          <Row
            key={day.date}
            title={formatRelativeDay(day.date, todayKey)}
            subtitle={describePieceDay(piece, day)}
            value={day.bestRun ? formatPercent(day.bestRun.accuracy) : undefined}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Returns the pieces that can be played, the most recently played first. */
function usePieces(): ListedPiece[] {
  const describeActivity = useActivityLookup();
  const pieces = useStore(
    pieceHistoryStore.zustandStore,
    useShallow(() => pieceHistoryStore.listEntries().map(({ value }) => value)),
  );
  return [...pieces].reverse().flatMap((piece) => {
    const description = describeActivity(piece.activity);
    return description ? { ...piece, title: formatPieceTitle(piece, description.title) } : [];
  });
}

export function PiecesSection(): ReactElement {
  const pieces = usePieces();
  const [openPiece, setOpenPiece] = useState<ListedPiece | null>(null);
  return (
    <>
      <ExpandableSection title="Piece by piece" subtitle="Accuracy and clean tempo by date" items={pieces}>
        {(visiblePieces) => (
          <RowGroup>
            {visiblePieces.length === 0 && (
              <Row
                icon="trending-up"
                title="See a piece improve"
                subtitle="Play one through to the end to start its record."
              />
            )}
            {visiblePieces.map((piece) => (
              <Row
                key={getPieceKey(piece)}
                title={piece.title}
                subtitle={summarizePiece(piece)}
                trailing={hasAccuracyLine(piece) && <AccuracyLine days={piece.days} style={styles.sparkline} />}
                accessibilityLabel={`${piece.title} by date`}
                onPress={() => setOpenPiece(piece)}
              />
            ))}
          </RowGroup>
        )}
      </ExpandableSection>
      {openPiece && <PieceSheet piece={openPiece} onClose={() => setOpenPiece(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ sparkline: { width: 84, height: 32 }, chart: { height: 110 } });
