import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import type { KitSetup } from '@/stores/kits/known-kits-store';

import { deleteKitProfile, renameKitProfile } from '../edit-kit';

const MAX_NAME_LENGTH = 40;

/** Rename and Delete for the custom profile that `kit` uses. Renders nothing for a built-in one. */
export function ProfileActions({ kit }: { kit: KitSetup }): ReactElement | null {
  const [isRenaming, setIsRenaming] = useState(false);
  if (kit.profile.builtIn) return null;
  return (
    <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.sm}>
      <Button
        label="Rename"
        accessibilityLabel="Rename this profile"
        icon="pencil"
        variant="secondary"
        onPress={() => setIsRenaming(true)}
      />
      <Button
        label="Delete"
        accessibilityLabel="Delete this profile"
        icon="trash"
        variant="destructive"
        onPress={() => deleteKitProfile(kit.name, kit.profile)}
      />
      {isRenaming && <RenameSheet kit={kit} onClose={() => setIsRenaming(false)} />}
    </XStack>
  );
}

function RenameSheet({ kit, onClose }: { kit: KitSetup; onClose: () => void }): ReactElement {
  const [text, setText] = useState(kit.profile.name);
  const name = text.trim();

  function saveName(): void {
    if (name === '') return;
    renameKitProfile(kit.name, name);
    onClose();
  }

  return (
    <Sheet isOpen title="Rename profile" maxWidth={440} ignoresBackdropPress onClose={onClose}>
      <TextField
        autoFocus
        label="Profile name"
        icon="pencil"
        autoCapitalize="sentences"
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
        value={text}
        errorMessage={name === '' ? 'Type a name for this profile.' : undefined}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <Button label="Save" isDisabled={name === ''} onPress={saveName} />
    </Sheet>
  );
}
