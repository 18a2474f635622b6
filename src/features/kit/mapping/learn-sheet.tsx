import { YStack } from '@tamagui/stacks';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useKitNotes } from '@/input/kit/use-kit-notes';
import { useStruckNote } from '@/input/kit/use-struck-note';
import { isPedalClosing } from '@/lib/midi/pad-check';
import { LANE_ZONES, ZONE_LABELS } from '@/lib/midi/pad-zones';
import { LANE_IDS, LANE_LABELS, type LaneId } from '@/lib/score/lanes';

import { assignKitNote } from '../edit-kit';
import { getStrikeInstruction } from '../get-strike-instruction';
import { KitPicture } from '../kit-picture';

type LearnSheetProps = { kitName: string; lane: LaneId; onClose: () => void };

/** Adds the note of the next stroke to `lane`, then closes. */
export function LearnSheet({ kitName, lane, onClose }: LearnSheetProps): ReactElement {
  const { isShort } = useWindowLayout();
  const zones = LANE_ZONES[lane];
  const [zone, setZone] = useState(zones[0]);
  const otherLanes = useMemo(() => LANE_IDS.filter((other) => other !== lane), [lane]);
  const [pedalNote, setPedalNote] = useState<number | null>(null);
  const target = { lane, zone };

  function assignNote(note: number): void {
    assignKitNote(kitName, note, target);
    onClose();
  }

  useStruckNote(kitName, target, ({ note }) => assignNote(note));
  useKitNotes((note, sourceName) => {
    if (sourceName === kitName && lane === 'hihat' && isPedalClosing(note)) setPedalNote(note.note);
  });

  return (
    <Sheet isOpen title={`Learn ${LANE_LABELS[lane]}`} onClose={onClose}>
      {zones.length > 1 && (
        <SegmentedControl
          label="Zone"
          options={zones.map((value) => ({ value, label: ZONE_LABELS[value] }))}
          value={zone}
          onChange={setZone}
        />
      )}
      {!isShort && <KitPicture dimmedLanes={otherLanes} style={{ width: '100%', aspectRatio: 2.2 }} />}
      <YStack gap={SPACING.xs}>
        <Text variant="section" align="center">
          {getStrikeInstruction(target)}
        </Text>
        <Text isMuted align="center">
          Listening to {kitName}…
        </Text>
      </YStack>
      {pedalNote !== null && zone !== 'pedal' && (
        <Notice message={`Note ${pedalNote} is the pedal, so it was ignored. Assign it if your stick sent it.`}>
          <Button
            label="Assign"
            accessibilityLabel={`Assign note ${pedalNote}`}
            variant="secondary"
            onPress={() => assignNote(pedalNote)}
          />
        </Notice>
      )}
    </Sheet>
  );
}
