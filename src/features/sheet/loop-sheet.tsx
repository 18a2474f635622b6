import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import type { Loop } from '@/lib/score/loop';
import { getSections } from '@/lib/score/sections';
import { formatBarRange } from '@/lib/score/written-bars';
import { clearLoop } from '@/player/clear-loop';
import type { PracticeSession } from '@/player/session/practice-session';

import { copyBarsToEditor } from './groove-actions';
import { LoopRangeGroup } from './loop-range-group';
import { SavedLoopGroup, SaveLoopForm } from './saved-loops';

const DEFAULT_LOOP_BAR_COUNT = 2;
/** The list is not virtualised, and only a generated file has more. */
const MAX_LISTED_SECTION_COUNT = 200;

function getInitialRange(session: PracticeSession): Loop {
  const { score } = session;
  const { loop, barIndex } = session.getState();
  return loop ?? { startBar: barIndex, endBar: Math.min(score.bars.length, barIndex + DEFAULT_LOOP_BAR_COUNT) };
}

type LoopSheetProps = { session: PracticeSession; storageKey: string; onClose: () => void };

/** Sets the loop by bar and beat, by section or from the saved ones, and jumps to a section. */
export function LoopSheet({ session, storageKey, onClose }: LoopSheetProps): ReactElement {
  const { score } = session;
  const [range, setRange] = useState(() => getInitialRange(session));
  const sections = getSections(score.bars).slice(0, MAX_LISTED_SECTION_COUNT);

  function applyLoop(loop: Loop): void {
    onClose();
    session.setLoop(loop);
  }

  function copyBars(): void {
    onClose();
    copyBarsToEditor(session, range);
  }

  function jumpToBar(barIndex: number): void {
    onClose();
    clearLoop(session);
    session.seekToBar(barIndex);
  }

  const loopButton = (
    <Button
      label={`Loop ${formatBarRange(score.bars, range).toLowerCase()}`}
      icon="repeat"
      onPress={() => applyLoop(range)}
      style={{ flex: 1 }}
    />
  );
  return (
    <Sheet isOpen onClose={onClose} title={sections.length > 0 ? 'Loop and sections' : 'Loop'} footer={loopButton}>
      <SavedLoopGroup storageKey={storageKey} score={score} onSelect={applyLoop} />
      <LoopRangeGroup score={score} loop={range} onChange={setRange} />
      <SaveLoopForm storageKey={storageKey} loop={range} onSave={() => applyLoop(range)} />
      <RowGroup>
        <Row icon="create" title="Copy these bars to a new groove" onPress={copyBars} />
      </RowGroup>
      {sections.length > 0 && (
        <RowGroup title="Jump to a section">
          {sections.map((section) => (
            <XStack key={section.startBar} alignItems="center" paddingRight={SPACING.md}>
              <YStack flex={1}>
                <Row
                  title={section.name}
                  value={formatBarRange(score.bars, section)}
                  onPress={() => jumpToBar(section.startBar)}
                />
              </YStack>
              <IconButton
                variant="tinted"
                icon="repeat"
                label={`Loop ${section.name}`}
                onPress={() => applyLoop({ startBar: section.startBar, endBar: section.endBar })}
              />
            </XStack>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
