import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/layout';
import type { BarRange } from '@/lib/score/score';
import { getSections } from '@/lib/score/sections';
import { formatBarLabel, formatBarRange, getBarLabel } from '@/lib/score/written-bars';
import { clearLoop } from '@/player/clear-loop';
import type { PracticeSession } from '@/player/session/practice-session';

import { copyBarsToEditor } from './groove-actions';

const DEFAULT_LOOP_BAR_COUNT = 2;
/** The list is not virtualised, and only a generated file has more. */
const MAX_LISTED_SECTION_COUNT = 200;

function getInitialRange(session: PracticeSession): BarRange {
  const { score } = session;
  const { loop, barIndex } = session.getState();
  return loop ?? { startBar: barIndex, endBar: Math.min(score.bars.length, barIndex + DEFAULT_LOOP_BAR_COUNT) };
}

type LoopSheetProps = { session: PracticeSession; onClose: () => void };

/** Sets the loop by bar number or by section, and jumps to a section. */
export function LoopSheet({ session, onClose }: LoopSheetProps): ReactElement {
  const { score } = session;
  const [range, setRange] = useState(() => getInitialRange(session));
  const sections = getSections(score.bars).slice(0, MAX_LISTED_SECTION_COUNT);

  function applyLoop({ startBar, endBar }: BarRange): void {
    onClose();
    session.setLoop({ startBar, endBar });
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

  function renderBarRow(title: string, barNumber: number, onChange: (barNumber: number) => void): ReactElement {
    const stepper = (
      <Stepper
        label={title.toLowerCase()}
        value={barNumber}
        valueText={formatBarLabel(getBarLabel(score.bars, barNumber - 1))}
        minimum={1}
        maximum={score.bars.length}
        onChange={onChange}
      />
    );
    return <Row title={title} trailing={stepper} />;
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
      <RowGroup footer="You can also drag sideways over the bars in the notation.">
        {renderBarRow('First bar', range.startBar + 1, (barNumber) =>
          setRange({ startBar: barNumber - 1, endBar: Math.max(barNumber, range.endBar) }),
        )}
        {renderBarRow('Last bar', range.endBar, (barNumber) =>
          setRange({ startBar: Math.min(barNumber - 1, range.startBar), endBar: barNumber }),
        )}
      </RowGroup>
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
                onPress={() => applyLoop(section)}
              />
            </XStack>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
