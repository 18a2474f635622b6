import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/row';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function KitSoundsRow(): ReactElement {
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  return (
    <SwitchRow
      icon="volume-high"
      title="Use own kit sounds"
      subtitle="Mutes the app’s drums. Backing and click still play."
      value={hasOwnKitSounds}
      onChange={(value) => updateSettings({ useKitSounds: value })}
    />
  );
}
