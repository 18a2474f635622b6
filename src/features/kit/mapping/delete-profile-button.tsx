import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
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
      <Sheet
        isOpen={isConfirming}
        title={`Delete ${profile.name}?`}
        maxWidth={440}
        onClose={() => setIsConfirming(false)}
        footer={
          <>
            <Button label="Keep it" variant="secondary" onPress={() => setIsConfirming(false)} style={{ flex: 1 }} />
            <Button
              label="Delete"
              variant="destructive"
              onPress={() => deleteCustomProfile(profile.id)}
              style={{ flex: 1 }}
            />
          </>
        }
      >
        <Text isMuted>Its mapping will be lost, and any kit that uses it goes back to its suggested module.</Text>
      </Sheet>
    </>
  );
}
