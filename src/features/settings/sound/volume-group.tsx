import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SliderRow } from '@/components/ui/slider-row';
import { useServices } from '@/hooks/use-services';
import { formatPercent } from '@/lib/format-text';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { playSoundCheck } from './play-sound-check';

const VOLUME_ROWS = [
  { name: 'masterVolume', title: 'Master volume', icon: 'volume-high' },
  { name: 'metronomeVolume', title: 'Metronome volume', icon: 'timer' },
] as const;

export function VolumeGroup(): ReactElement {
  const { audioOutput } = useServices();
  const settings = useSettingsStore();
  return (
    <RowGroup title="Audio">
      {VOLUME_ROWS.map(({ name, title, icon }) => (
        <SliderRow
          key={name}
          title={title}
          icon={icon}
          value={Math.round(settings[name] * 100)}
          valueText={formatPercent(settings[name])}
          minimum={0}
          maximum={100}
          step={5}
          onChange={(percent) => updateSettings({ [name]: percent / 100 })}
        />
      ))}
      <Row
        title="Sound check"
        subtitle="Hear one bar at these volumes"
        icon="headset"
        trailing={
          <IconButton
            icon="play"
            label="Play sound check"
            variant="tinted"
            onPress={() => void playSoundCheck(audioOutput)}
          />
        }
      />
    </RowGroup>
  );
}
