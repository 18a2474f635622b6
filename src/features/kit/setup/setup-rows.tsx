import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatCount } from '@/lib/format-text';
import type { KitSetup } from '@/stores/kits/known-kits-store';
import { useSettingsStore } from '@/stores/settings-store';

import { formatOffset } from '../format-offset';
import { formatCheckedPads, hasAdjustedFilters } from '../kit-status';
import { KitSoundsRow } from '../sounds/kit-sounds-row';

type SetupSummary = Partial<Record<'module' | 'padCheck' | 'latency' | 'mapping' | 'triggers', string>>;

function describeLatency({ isCalibrated, latencyMs }: KitSetup): string {
  if (isCalibrated) return formatOffset(latencyMs);
  return latencyMs === 0 ? 'Not done' : `${formatOffset(latencyMs)} by hand`;
}

function summarizeSetup(kit: KitSetup): SetupSummary {
  return {
    module: kit.profile.name,
    padCheck: kit.checkedLanes.length > 0 ? formatCheckedPads(kit) : 'Not done',
    latency: describeLatency(kit),
    mapping: formatCount(Object.keys(kit.profile.mapping).length, 'note'),
    triggers: hasAdjustedFilters(kit) ? 'Adjusted' : 'Default',
  };
}

export function SetupRows({ kit }: { kit: KitSetup | null }): ReactElement {
  const touchLatencyMs = useSettingsStore((settings) => settings.touchLatencyMs);
  const summary = kit ? summarizeSetup(kit) : { latency: `Touch ${formatOffset(touchLatencyMs)}` };
  return (
    <>
      <RowGroup title="Set up">
        <Row icon="albums" title="Drum module" value={summary.module} onPress={() => router.navigate('/kit/module')} />
        <Row
          icon="checkmark-done"
          title="Pad check"
          value={summary.padCheck}
          onPress={() => router.navigate('/kit/check')}
        />
        <Row
          icon="timer"
          title="Latency calibration"
          value={summary.latency}
          onPress={() => router.navigate('/play/calibration')}
        />
      </RowGroup>
      <RowGroup title="Fine-tune">
        <Row
          icon="git-compare"
          title="Pad mapping"
          value={summary.mapping}
          onPress={() => router.navigate('/kit/mapping')}
        />
        <Row
          icon="options"
          title="Trigger filters"
          value={summary.triggers}
          onPress={() => router.navigate('/kit/triggers')}
        />
      </RowGroup>
      <RowGroup title="Sound">
        <KitSoundsRow />
        <Row icon="headset" title="Wiring and test sound" onPress={() => router.navigate('/kit/sounds')} />
      </RowGroup>
    </>
  );
}
