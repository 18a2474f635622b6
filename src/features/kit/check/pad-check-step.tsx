import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useStruckNote } from '@/input/kit/use-struck-note';
import type { DecodedNote } from '@/lib/midi/kit-decoder';
import { matchStruckNote } from '@/lib/midi/pad-check';
import { formatPadTarget, type PadTarget } from '@/lib/midi/pad-zones';
import { LANE_IDS, LANE_LABELS } from '@/lib/score/lanes';
import type { KitSetup } from '@/stores/kits/known-kits-store';

import { assignKitNote } from '../edit-kit';
import { getStrikeInstruction } from '../get-strike-instruction';
import { PadCheckPrompt } from './pad-check-prompt';

type PadCheckStepProps = {
  kit: KitSetup;
  target: PadTarget;
  caption: string;
  onConfirm: () => void;
  onSkip: () => void;
  /** Offered on the first step of each pad. */
  onMarkMissing?: () => void;
  onBack?: () => void;
};

/** Waits for a stroke on `target`. A note of another pad can be reassigned to it. */
export function PadCheckStep(props: PadCheckStepProps): ReactElement {
  const { kit, target, caption, onConfirm, onSkip, onMarkMissing, onBack } = props;
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const [unexpectedNote, setUnexpectedNote] = useState<DecodedNote | null>(null);
  useStruckNote(kit.name, target, (note) => {
    if (matchStruckNote(note, target) === 'match') onConfirm();
    else setUnexpectedNote(note);
  });
  const isOnlyPad = LANE_IDS.every((lane) => lane === target.lane || kit.missingLanes.includes(lane));
  const phoneVariant = isShort && unexpectedNote ? 'section' : 'header';

  function reassignNote({ note }: DecodedNote): void {
    assignKitNote(kit.name, note, target);
    onConfirm();
  }

  const buttons = (
    <>
      {onBack && <IconButton icon="arrow-back" label="Previous step" size={48} onPress={onBack} />}
      {onMarkMissing && (
        <Button
          label={`I have no ${LANE_LABELS[target.lane].toLowerCase()}`}
          variant="secondary"
          isDisabled={isOnlyPad}
          onPress={onMarkMissing}
        />
      )}
      <Button label="Skip" variant="secondary" onPress={onSkip} />
    </>
  );
  return (
    <PadCheckPrompt buttons={buttons}>
      <YStack gap={SPACING.xs}>
        <Text weight="semibold" align="center" color={colors.lanes[target.lane]}>
          {caption}
        </Text>
        <Text role="heading" aria-live="polite" variant={isTablet ? 'display' : phoneVariant} align="center">
          {getStrikeInstruction(target)}
        </Text>
      </YStack>
      {unexpectedNote && (
        <MismatchNotice note={unexpectedNote} expected={target} onReassign={() => reassignNote(unexpectedNote)} />
      )}
    </PadCheckPrompt>
  );
}

type MismatchNoticeProps = { note: DecodedNote; expected: PadTarget; onReassign: () => void };

function MismatchNotice({ note, expected, onReassign }: MismatchNoticeProps): ReactElement {
  const description = `That was note ${note.note}, which ${note.target ? `plays ${formatPadTarget(note.target)}` : 'has no lane yet'}.`;
  if (matchStruckNote(note, expected) === 'otherZone') {
    return <Notice message={`${description} It scores the same, so skip this step if your pad lacks the zone.`} />;
  }
  return (
    <Notice tone="warning" message={`${description} Should it play ${formatPadTarget(expected)}?`}>
      <Button label="Assign" accessibilityLabel={`Assign note ${note.note}`} onPress={onReassign} />
    </Notice>
  );
}
