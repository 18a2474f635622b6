import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatPercent } from '@/lib/format-text';
import { formatPassageCounts } from '@/lib/passages/describe-passages';
import type { Passage } from '@/lib/passages/find-passages';
import {
  getReadiness,
  isPassageReady,
  listPassageProgress,
  type PassageProgress,
} from '@/lib/passages/passage-progress';
import { getPartReference } from '@/lib/progress/part-reference';
import type { DrumPart, Score } from '@/lib/score/score';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { useFilePassages } from '@/stores/plan/plan-stores';

import { PassageCard } from './passage-card';
import { usePassages } from './use-passages';

const MAX_SHEET_WIDTH = 920;
/** Each card engraves its music, so a long list grows on request. */
const PAGE_SIZE = 12;

type PassageSheetProps = {
  storageKey: string;
  score: Score;
  /** An element of `score.drumParts`. */
  part: DrumPart;
  /** Called after `onClose`. */
  onSelect: (passage: Passage, passages: readonly Passage[]) => void;
  onClose: () => void;
};

/** Lists the grooves and fills of `part`. Mount it only while it is open, because mounting starts the search. */
export function PassageSheet(props: PassageSheetProps): ReactElement {
  const { width, gutter } = useWindowLayout();
  return (
    <Sheet isOpen onClose={props.onClose} title="Passages" maxWidth={Math.min(MAX_SHEET_WIDTH, width - 2 * gutter)}>
      <PassageList {...props} />
    </Sheet>
  );
}

function PassageList({ storageKey, score, part, onSelect, onClose }: PassageSheetProps): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  const passages = usePassages(score, part.notes);
  const entries = useFilePassages(storageKey);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!passages) {
    return (
      <YStack alignItems="center" gap={SPACING.md} padding={SPACING.xxl}>
        <ActivityIndicator color={colors.primary} />
        <Text isMuted>Finding the grooves and fills…</Text>
      </YStack>
    );
  }
  if (passages.length === 0) {
    return (
      <EmptyState
        icon="layers"
        title="No grooves or fills"
        message="This part has only scattered notes. Play it through, or loop a few bars."
      />
    );
  }

  const progress = listPassageProgress(entries, getPartReference(score, part), passages);
  const cards = passages.slice(0, visibleCount).map((passage, index) => (
    <YStack key={passage.id} flex={1} flexBasis={0}>
      <PassageCard
        score={score}
        notes={part.notes}
        passage={passage}
        progress={progress[index]}
        onPress={() => {
          onClose();
          onSelect(passage, passages);
        }}
      />
    </YStack>
  ));
  const columnCount = isWide ? 2 : 1;
  return (
    <YStack gap={SPACING.md}>
      <ReadinessSummary passages={progress} />
      {splitIntoChunks(cards, columnCount).map((row, rowIndex) => (
        <XStack key={rowIndex} gap={SPACING.md}>
          {row}
          {row.length < columnCount && <YStack flex={1} flexBasis={0} />}
        </XStack>
      ))}
      {visibleCount < passages.length && (
        <Button
          label="Show easier passages"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </YStack>
  );
}

function ReadinessSummary({ passages }: { passages: readonly PassageProgress[] }): ReactElement {
  const colors = useColors();
  const readiness = getReadiness(passages);
  const readyCount = passages.filter(isPassageReady).length;
  return (
    <YStack gap={SPACING.sm}>
      <XStack alignItems="baseline" justifyContent="space-between" gap={SPACING.md}>
        <Text variant="card" style={{ flexShrink: 1 }}>
          {formatPassageCounts(passages)}
        </Text>
        <Text
          weight="bold"
          isNumeric
          color={readiness > 0 ? colors.perfect : colors.labelMuted}
          style={{ flexShrink: 0 }}
        >
          {`${formatPercent(readiness)} ready`}
        </Text>
      </XStack>
      <ProgressBar label="Song readiness" progress={readiness} color={colors.perfect} />
      <Text variant="caption" isMuted>
        {readiness > 0
          ? `${readyCount} of ${passages.length} clean at full speed. The hardest come first.`
          : 'The hardest come first. Tap one to loop it slowly; each clean pass speeds it up.'}
      </Text>
    </YStack>
  );
}
