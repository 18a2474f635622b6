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

function describeLatency({ isCalibrated, latencyMs }: KitSetup): string {
  if (isCalibrated) return formatOffset(latencyMs);
  return latencyMs === 0 ? 'Not done' : `${formatOffset(latencyMs)} by hand`;
}

function CalibrationRow({ value }: { value: string }): ReactElement {
  return (
    <Row icon="timer" title="Latency calibration" value={value} onPress={() => router.navigate('/play/calibration')} />
  );
}

function KitRows({ kit }: { kit: KitSetup }): ReactElement {
  return (
    <>
      <RowGroup title="Set up">
        <Row
          icon="albums"
          title="Drum module"
          value={kit.profile.name}
          onPress={() => router.navigate('/kit/module')}
        />
        <Row
          icon="checkmark-done"
          title="Pad check"
          value={kit.checkedLanes.length > 0 ? formatCheckedPads(kit) : 'Not done'}
          onPress={() => router.navigate('/kit/check')}
        />
        <CalibrationRow value={describeLatency(kit)} />
      </RowGroup>
      <RowGroup title="Fine-tune">
        <Row
          icon="git-compare"
          title="Pad mapping"
          value={formatCount(Object.keys(kit.profile.mapping).length, 'note')}
          onPress={() => router.navigate('/kit/mapping')}
        />
        <Row
          icon="options"
          title="Trigger filters"
          value={hasAdjustedFilters(kit) ? 'Adjusted' : 'Default'}
          onPress={() => router.navigate('/kit/triggers')}
        />
      </RowGroup>
    </>
  );
}

function TouchRows(): ReactElement {
  const touchLatencyMs = useSettingsStore((settings) => settings.touchLatencyMs);
  return (
    <RowGroup title="Touch pads" footer="Connect a kit to choose its module, check its pads and map its notes.">
      <CalibrationRow value={formatOffset(touchLatencyMs)} />
    </RowGroup>
  );
}

export function SetupRows({ kit }: { kit: KitSetup | null }): ReactElement {
  return (
    <>
      {kit ? <KitRows kit={kit} /> : <TouchRows />}
      <RowGroup title="Sound">
        <KitSoundsRow />
        <Row icon="headset" title="Wiring and test sound" onPress={() => router.navigate('/kit/sounds')} />
      </RowGroup>
    </>
  );
}
