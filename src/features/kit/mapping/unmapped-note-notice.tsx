import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { formatPadTarget, LANE_ZONES, type PadTarget, ZONE_LABELS } from '@/lib/midi/pad-zones';
import { LANE_IDS, LANE_LABELS } from '@/lib/score/lanes';
import type { KitSetup } from '@/stores/kits/known-kits-store';
import { findActiveDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { assignKitNote } from '../edit-kit';
import { LaneMarker } from '../lane-marker';

/** Offers the active kit's latest unmapped note for assignment, including one that it sent in a player. */
export function UnmappedNoteNotice({ kit }: { kit: KitSetup }): ReactElement | null {
  const unmappedNotes = useMidiDevicesStore((state) => findActiveDevice(state)?.unmappedNotes);
  // The sheet keeps its note while other unmapped notes arrive.
  const [sheetNote, setSheetNote] = useState<number | null>(null);
  const latestNote = unmappedNotes?.filter((note) => !kit.profile.mapping[note]).at(-1);
  if (latestNote === undefined) return null;
  return (
    <>
      <Notice tone="warning" message={`Your kit sent note ${latestNote}, which has no lane yet.`}>
        <Button
          label="Assign"
          accessibilityLabel={`Assign note ${latestNote}`}
          onPress={() => setSheetNote(latestNote)}
        />
      </Notice>
      {sheetNote !== null && <AssignNoteSheet kitName={kit.name} note={sheetNote} onClose={() => setSheetNote(null)} />}
    </>
  );
}

type AssignNoteSheetProps = { kitName: string; note: number; onClose: () => void };

function AssignNoteSheet({ kitName, note, onClose }: AssignNoteSheetProps): ReactElement {
  function assignNote(target: PadTarget): void {
    onClose();
    assignKitNote(kitName, note, target);
  }

  return (
    <Sheet isOpen title={`What should note ${note} play?`} maxWidth={460} onClose={onClose}>
      <YStack gap={SPACING.md}>
        {LANE_IDS.map((lane) => (
          <XStack key={lane} alignItems="center" gap={SPACING.sm}>
            <LaneMarker lane={lane} />
            <Text weight="semibold">{LANE_LABELS[lane]}</Text>
            <XStack flex={1} flexWrap="wrap" justifyContent="flex-end" gap={SPACING.xs}>
              {LANE_ZONES[lane].map((zone) => (
                <Chip
                  key={zone}
                  label={ZONE_LABELS[zone]}
                  accessibilityLabel={formatPadTarget({ lane, zone })}
                  onPress={() => assignNote({ lane, zone })}
                />
              ))}
            </XStack>
          </XStack>
        ))}
      </YStack>
    </Sheet>
  );
}
