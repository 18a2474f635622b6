import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { buildPatternScore } from '@/lib/score/pattern';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { NotationPreview } from '@/player/notation/notation-preview';

import { BasicsDrawing, PointNumber } from './basics-drawing';
import { BASICS_PAGES, type BasicsPoint } from './basics-pages';

const PAGE_OPTIONS = BASICS_PAGES.map(({ title }, value) => ({ label: title, value }));

export function BasicsScreen(): ReactElement {
  const { isWide, isShort, width, height } = useWindowLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const { drawing, points } = BASICS_PAGES[pageIndex];
  const isSideBySide = drawing !== undefined && width > height;
  const columnStyle = isSideBySide ? { flex: 1, flexBasis: 0 } : undefined;
  const drawingFlex = isShort ? 1 : 2;
  const hasHeaderControl = isWide || isShort;
  const topicControl = (
    <SegmentedControl label="Topic" options={PAGE_OPTIONS} value={pageIndex} onChange={setPageIndex} />
  );
  return (
    <Page title="Basics" hasBackButton actions={hasHeaderControl && topicControl}>
      {!hasHeaderControl && topicControl}
      <YStack flexDirection={isSideBySide ? 'row' : 'column'} gap={SPACING.md}>
        {drawing && (
          <Card
            flex={isSideBySide ? drawingFlex : undefined}
            flexBasis={columnStyle?.flexBasis}
            justifyContent={isShort ? 'flex-start' : 'center'}
          >
            <BasicsDrawing {...drawing} points={points} />
          </Card>
        )}
        <YStack {...columnStyle} gap={SPACING.md}>
          {splitIntoChunks(points, isWide && !isSideBySide ? 2 : 1).map((row) => (
            <XStack key={row[0].title} gap={SPACING.md}>
              {row.map((point) => (
                <PointCard key={point.title} point={point} pointNumber={points.indexOf(point) + 1} />
              ))}
            </XStack>
          ))}
        </YStack>
      </YStack>
    </Page>
  );
}

function PointCard({ point, pointNumber }: { point: BasicsPoint; pointNumber: number }): ReactElement {
  const { title, text, marker, rows } = point;
  const score = useMemo(() => rows && buildPatternScore({ rows, bpm: 60 }), [rows]);
  return (
    <Card flex={1} flexBasis={0} justifyContent={score ? 'space-between' : 'center'} gap={SPACING.sm}>
      <XStack alignItems="center" gap={SPACING.md}>
        {marker && <PointNumber value={pointNumber} />}
        <YStack flex={1} gap={2}>
          <Text role="heading" variant="card">
            {title}
          </Text>
          <Text isMuted>{text}</Text>
        </YStack>
      </XStack>
      {score && (
        <NotationPreview score={score} labels="counts" label={`${title} with counts`} style={{ height: 110 }} />
      )}
    </Card>
  );
}
