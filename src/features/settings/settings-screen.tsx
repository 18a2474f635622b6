import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatOffset } from '@/features/kit/format-offset';
import { KitSoundsRow } from '@/features/kit/sounds/kit-sounds-row';
import { useActiveKitStore } from '@/input/active-kit-store';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { useSettingsStore } from '@/stores/settings-store';

import { AppearanceGroup } from './appearance-group';
import { BackupGroup } from './backup/backup-group';
import { DiagnosticsGroup } from './diagnostics/diagnostics-group';
import { COLUMNS_MAX_WIDTH, GroupColumns } from './group-columns';
import { SoundPackGroup } from './sound/sound-pack-group';
import { VolumeGroup } from './sound/volume-group';

export function SettingsScreen(): ReactElement {
  return (
    <Page title="Settings" hasBackButton maxWidth={COLUMNS_MAX_WIDTH}>
      <GroupColumns
        first={
          <>
            <VolumeGroup />
            <SoundPackGroup />
            <PlayerOptionRows
              names={['scrollSpeed', 'isLeftHanded', 'acceptsAnyCymbal', 'playsDoubleKick', 'isKitControlEnabled']}
            />
          </>
        }
        second={
          <>
            <KitGroup />
            <AppearanceGroup />
            <BackupGroup />
            <DiagnosticsGroup />
            <AboutGroup />
          </>
        }
      />
    </Page>
  );
}

function KitGroup(): ReactElement {
  const kitName = useActiveKitStore((activeKit) => activeKit.kitName);
  const latencyMs = useSettingsStore((settings) => settings.latencyMs);
  return (
    <RowGroup title="Drum kit">
      <Row
        title="MIDI Setup"
        subtitle="Connect a kit and map its pads"
        icon="hardware-chip"
        value={kitName ?? undefined}
        onPress={() => router.navigate('/kit')}
      />
      <Row
        title="Latency Calibration"
        subtitle="Line your hits up with the sound"
        icon="stopwatch"
        value={formatOffset(latencyMs)}
        onPress={() => router.navigate('/play/calibration')}
      />
      <KitSoundsRow />
    </RowGroup>
  );
}

function AboutGroup(): ReactElement {
  return (
    <RowGroup title="About" footer="Stickwork collects no user data.">
      <Row
        title="Credits"
        subtitle="Version, community, privacy and licences"
        icon="heart"
        onPress={() => router.navigate('/settings/credits')}
      />
    </RowGroup>
  );
}
