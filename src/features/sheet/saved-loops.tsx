import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { presentToast, presentUndoToast } from '@/components/ui/toast-store';
import { SPACING } from '@/constants/layout';
import { isPlayableLoop } from '@/lib/engine/playable-span';
import { formatLoopBeats, type Loop } from '@/lib/score/loop';
import type { Score } from '@/lib/score/score';
import { formatBarRange } from '@/lib/score/written-bars';
import { MAX_LOOP_NAME_LENGTH, MAX_SAVED_LOOP_COUNT, type SavedLoop } from '@/storage/definitions/sheet-files';
import { deleteSavedLoop, saveLoop, useSheetFile } from '@/stores/sheet-file-store';

type SavedLoopGroupProps = { storageKey: string; score: Score; onSelect: (loop: Loop) => void };

/** Lists the file's saved loops. One that a changed file no longer has stays stored but is not listed. */
export function SavedLoopGroup({ storageKey, score, onSelect }: SavedLoopGroupProps): ReactElement | null {
  const savedLoops = useSheetFile(storageKey, (file) => file.savedLoops);
  const playableLoops = savedLoops.filter(({ loop }) => isPlayableLoop(score, loop));
  if (playableLoops.length === 0) return null;

  function deleteLoop(savedLoop: SavedLoop): void {
    deleteSavedLoop(storageKey, savedLoop.loop);
    presentUndoToast(`“${savedLoop.name}” deleted`, () => saveLoop(storageKey, savedLoop));
  }

  return (
    <RowGroup title="Saved loops">
      {playableLoops.map(({ name, loop }) => (
        <XStack key={JSON.stringify(loop)} alignItems="center" paddingRight={SPACING.sm}>
          <YStack flex={1}>
            <Row
              icon="bookmark"
              title={name}
              subtitle={[formatBarRange(score.bars, loop), formatLoopBeats(score, loop)].filter(Boolean).join(' · ')}
              onPress={() => onSelect(loop)}
            />
          </YStack>
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Delete ${name}`}
            onPress={() => deleteLoop({ name, loop })}
          />
        </XStack>
      ))}
    </RowGroup>
  );
}

type SaveLoopFormProps = { storageKey: string; loop: Loop; onSave: () => void };

export function SaveLoopForm({ storageKey, loop, onSave }: SaveLoopFormProps): ReactElement {
  const [name, setName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitName(): void {
    const trimmedName = name.trim();
    if (trimmedName === '') return setErrorMessage('Type a name, such as “Chorus fill”.');
    if (!saveLoop(storageKey, { name: trimmedName, loop }))
      return setErrorMessage(`A piece keeps ${MAX_SAVED_LOOP_COUNT} loops. Delete one first.`);
    presentToast(`“${trimmedName}” saved`);
    onSave();
  }

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(undefined);
  }

  return (
    <XStack gap={SPACING.sm}>
      <YStack flex={1}>
        <TextField
          label="Name this loop"
          icon="bookmark-outline"
          value={name}
          maxLength={MAX_LOOP_NAME_LENGTH}
          autoCapitalize="sentences"
          returnKeyType="done"
          errorMessage={errorMessage}
          onChangeText={changeName}
          onSubmitEditing={submitName}
        />
      </YStack>
      <Chip label="Save" accessibilityLabel="Save loop" onPress={submitName} />
    </XStack>
  );
}
