import { openSettings } from 'expo-linking';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, AppState } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { presentToast } from '@/components/ui/toast-store';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { refreshBluetoothState, scanForKits, stopKitScan } from '@/input/kit/bluetooth-scan';
import type { BluetoothState } from '@/services/midi/midi-input';
import { useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

const UNAVAILABLE_REASONS: Partial<Record<BluetoothState, string>> = {
  off: 'Switched off',
  denied: 'Not allowed',
  unsupported: 'Not available on this device',
};

export function BluetoothRow(): ReactElement {
  const colors = useColors();
  const { midiInput } = useServices();
  const unavailableReason = useMidiDevicesStore((state) => UNAVAILABLE_REASONS[state.bluetoothState]);
  const isScanning = useMidiDevicesStore((state) => state.scanStatus === 'scanning');

  // Android sends no event when the user grants the permission in the system settings.
  useEffect(() => {
    void refreshBluetoothState(midiInput);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshBluetoothState(midiInput);
    });
    return () => subscription.remove();
  }, [midiInput]);

  if (isScanning) {
    return (
      <Row
        leading={<ActivityIndicator color={colors.primary} style={{ width: 32 }} />}
        title="Bluetooth scan"
        subtitle="Looking for kits nearby…"
        trailing={
          <Button
            label="Stop"
            accessibilityLabel="Stop scanning"
            variant="secondary"
            onPress={() => void stopKitScan(midiInput)}
          />
        }
      />
    );
  }
  return (
    <Row
      icon="search"
      title="Bluetooth scan"
      subtitle={unavailableReason ?? 'Find a wireless kit nearby'}
      trailing={
        <Button
          label="Scan"
          accessibilityLabel="Scan for Bluetooth kits"
          variant="secondary"
          isDisabled={unavailableReason !== undefined}
          onPress={() => void scanForKits(midiInput)}
        />
      }
    />
  );
}

function openSystemSettings(): void {
  openSettings().catch(() => presentToast('Open your device’s settings and allow Bluetooth for Stickwork.'));
}

/** Explains why a scan cannot start or found nothing. */
export function BluetoothNotice(): ReactElement | null {
  const { devices, bluetoothState, scanStatus } = useMidiDevicesStore();
  if (bluetoothState === 'denied') {
    return (
      <Notice tone="warning" message="Stickwork needs Bluetooth permission to find wireless kits. USB still works.">
        <Button label="Allow" accessibilityLabel="Allow Bluetooth in system settings" onPress={openSystemSettings} />
      </Notice>
    );
  }
  if (bluetoothState === 'off')
    return <Notice tone="warning" message="Switch Bluetooth on to scan for a wireless kit. USB still works." />;
  if (scanStatus === 'failed')
    return <Notice tone="error" message="The scan didn’t work. Switch Bluetooth off and on, then scan again." />;
  if (scanStatus === 'finished' && !devices.some(({ transport }) => transport === 'bluetooth')) {
    return <Notice message="No Bluetooth kit found. Switch on Bluetooth MIDI in your module, then scan again." />;
  }
  return null;
}
