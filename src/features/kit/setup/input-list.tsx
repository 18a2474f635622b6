import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useServices } from '@/hooks/use-services';
import { connectKit, disconnectKit } from '@/input/kit/device-connections';
import { type MidiDevice, selectDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { TRANSPORT_LABELS } from '../kit-status';
import { BluetoothNotice, BluetoothRow } from './bluetooth-row';

const TRANSPORT_ICONS = { usb: 'hardware-chip', bluetooth: 'bluetooth' } as const;
const ATTEMPT_LABELS = { pending: 'Connecting…', failed: 'Couldn’t connect' } as const;

export function InputList(): ReactElement {
  const devices = useMidiDevicesStore((state) => state.devices);
  const failedDevice = devices.find(({ attempt }) => attempt === 'failed');
  return (
    <>
      <RowGroup title="MIDI inputs">
        {devices.length === 0 && (
          <Row
            icon="flash-off"
            title="No MIDI devices"
            subtitle="A USB kit connects as soon as you plug it in and switch it on."
          />
        )}
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        <BluetoothRow />
      </RowGroup>
      {failedDevice && (
        <Notice
          tone="error"
          message={`Couldn’t connect to ${failedDevice.name}. Check that it’s on and no other app is using it, then try again.`}
        />
      )}
      <BluetoothNotice />
    </>
  );
}

function DeviceRow({ device }: { device: MidiDevice }): ReactElement {
  const { midiInput } = useServices();
  const { id, name, transport, connected, attempt } = device;
  const isOnOtherTransport = useMidiDevicesStore(({ devices }) =>
    devices.some((other) => other.connected && other.name === name && other.transport !== transport),
  );
  const hasConnectedKit = useMidiDevicesStore(({ devices }) => devices.some((other) => other.connected));
  const connectionLabel = connected ? 'Connected' : 'Not connected';
  const connectLabel = isOnOtherTransport ? 'Switch' : 'Connect';
  const actionLabel = connected ? 'Disconnect' : connectLabel;

  function toggleConnection(): void {
    if (connected) {
      void disconnectKit(midiInput, device);
    } else {
      selectDevice(id);
      void connectKit(midiInput, device);
    }
  }

  return (
    <Row
      icon={TRANSPORT_ICONS[transport]}
      title={name}
      subtitle={`${TRANSPORT_LABELS[transport]} · ${attempt ? ATTEMPT_LABELS[attempt] : connectionLabel}`}
      trailing={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${name}`}
          variant={hasConnectedKit ? 'secondary' : 'primary'}
          isLoading={attempt === 'pending'}
          onPress={toggleConnection}
        />
      }
    />
  );
}
