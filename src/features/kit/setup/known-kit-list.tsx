import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { presentUndoToast } from '@/components/ui/toast-store';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useServices } from '@/hooks/use-services';
import { removeKit } from '@/input/kit/device-connections';
import type { KnownKit } from '@/storage/definitions/kits';
import { getKitProfile, useKnownKitsStore } from '@/stores/kits/known-kits-store';

export function KnownKitList(): ReactElement | null {
  const { midiInput } = useServices();
  const kits = useKnownKitsStore((knownKits) => knownKits.kits);
  const guardTap = useDoubleTapGuard();
  if (kits.length === 0) return null;

  function removeKitWithUndo(kit: KnownKit): void {
    presentUndoToast(`${kit.name} forgotten`, removeKit(midiInput, kit));
  }

  return (
    <RowGroup title="Remembered kits" footer="Forgetting a kit clears its mapping, filters and offsets.">
      {kits.map((kit) => (
        <Row
          key={kit.name}
          icon="bookmark"
          title={kit.name}
          subtitle={getKitProfile(kit).name}
          trailing={
            <Button
              label="Forget"
              accessibilityLabel={`Forget ${kit.name}`}
              variant="secondary"
              onPress={() => guardTap(() => removeKitWithUndo(kit))}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
