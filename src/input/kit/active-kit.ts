import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import { getLaneSubstitutions } from '@/lib/midi/lane-substitutions';
import { writeLog } from '@/logging/logger';
import { findKitSetup, type KitSetup, useKnownKitsStore } from '@/stores/kits/known-kits-store';
import { findActiveDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { useActiveKitStore } from '../active-kit-store';

function getActiveKitSetup(): KitSetup | null {
  const device = findActiveDevice(useMidiDevicesStore.getState());
  return device ? findKitSetup(useKnownKitsStore.getState(), device) : null;
}

/** Returns the settings of the active kit, or null while no kit is connected. */
export function useActiveKitSetup(): KitSetup | null {
  const device = useMidiDevicesStore(findActiveDevice);
  const knownKits = useKnownKitsStore();
  return useMemo(() => (device ? findKitSetup(knownKits, device) : null), [knownKits, device]);
}

/** Describes the active input, its profile and its latency in one line, for the log. */
export function describeActiveKit(): string {
  const kit = getActiveKitSetup();
  if (!kit) return `Touch pads, latency ${useSettingsStore.getState().touchLatencyMs} ms`;
  const missingPads = kit.missingLanes.length > 0 ? `, missing ${kit.missingLanes.join(' ')}` : '';
  return `${kit.name} (${kit.transport}), profile ${kit.profile.name}, latency ${kit.latencyMs} ms${missingPads}`;
}

/** Keeps `useActiveKitStore` and `Settings.latencyMs` current. Returns the function that stops it. */
export function publishActiveKit(): () => void {
  let loggedDescription = describeActiveKit();

  function publishChanges(): void {
    const kit = getActiveKitSetup();
    const kitName = kit?.name ?? null;
    const laneSubstitutions = getLaneSubstitutions(kit?.missingLanes ?? []);
    const published = useActiveKitStore.getState();
    if (kitName !== published.kitName) useActiveKitStore.setState({ kitName });
    // A new identity makes players lay out their notes again.
    if (!shallow(laneSubstitutions, published.laneSubstitutions)) useActiveKitStore.setState({ laneSubstitutions });

    const settings = useSettingsStore.getState();
    const latencyMs = kit?.latencyMs ?? settings.touchLatencyMs;
    if (latencyMs !== settings.latencyMs) updateSettings({ latencyMs });

    const description = describeActiveKit();
    if (description !== loggedDescription) writeLog('info', 'kit', `Active input: ${description}`);
    loggedDescription = description;
  }

  publishChanges();
  const subscriptions = [
    useMidiDevicesStore.subscribe(publishChanges),
    useKnownKitsStore.subscribe(publishChanges),
    useSettingsStore.subscribe((settings, previous) => {
      if (settings.touchLatencyMs !== previous.touchLatencyMs) publishChanges();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
