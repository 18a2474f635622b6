import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';

import { deleteCustomProfile } from '../custom-profiles';

export function DeleteProfileButton({ profile }: { profile: DrumModuleProfile }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete this profile"
        icon="trash"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
        style={{ alignSelf: 'center' }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${profile.name}?`}
        message="Its mapping will be lost, and any kit that uses it goes back to its suggested module."
        confirmLabel="Delete"
        onConfirm={() => deleteCustomProfile(profile.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
