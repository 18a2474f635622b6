import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import type { BluetoothState } from '@/services/midi/midi-input';

import type { DevServices } from '../create-dev-services';
import { SECOND_KIT_NAME, USB_KIT_NAME } from './fake-midi-input';
import { KEYBOARD_HELP, listenToKeyboard } from './keyboard-kit';
import { parseHexBytes } from './parse-hex-bytes';
import { ReplayControls } from './replay-controls';

const USB_DEVICES = [
  { title: 'USB kit', name: USB_KIT_NAME },
  { title: 'Second USB kit', name: SECOND_KIT_NAME },
];
const BLUETOOTH_STATES: BluetoothState[] = ['undetermined', 'ready', 'off', 'denied', 'unsupported'];

export function KitControls({ services: { midiInput } }: { services: DevServices }): ReactElement {
  const { store } = midiInput;
  const { devices, bluetoothState, isBluetoothKitInRange, isFailing } = useStore(store);
  const [hexText, setHexText] = useState('99 1B 64');
  useEffect(() => (Platform.OS === 'web' ? listenToKeyboard(midiInput) : undefined), [midiInput]);

  return (
    <>
      <RowGroup title="Fake kit" footer={KEYBOARD_HELP}>
        {USB_DEVICES.map(({ title, name }) => (
          <SwitchRow
            key={name}
            title={title}
            value={devices.some((device) => device.name === name)}
            onChange={(isPlugged) => (isPlugged ? midiInput.plugDevice(name) : midiInput.unplugDevice(name))}
          />
        ))}
        <SwitchRow
          title="Fail connections and scans"
          value={isFailing}
          onChange={(value) => store.setState({ isFailing: value })}
        />
        <XStack gap={SPACING.sm} padding={SPACING.md}>
          <YStack flex={1}>
            <TextField label="MIDI bytes" icon="code" value={hexText} onChangeText={setHexText} />
          </YStack>
          <IconButton icon="send" label="Send MIDI bytes" onPress={() => midiInput.sendBytes(parseHexBytes(hexText))} />
        </XStack>
      </RowGroup>
      <ReplayControls midiInput={midiInput} />
      <RowGroup title="Fake Bluetooth">
        <SwitchRow
          title="Bluetooth kit in range"
          value={isBluetoothKitInRange}
          onChange={(value) => store.setState({ isBluetoothKitInRange: value })}
        />
        <XStack flexWrap="wrap" gap={SPACING.xs} padding={SPACING.md}>
          {BLUETOOTH_STATES.map((state) => (
            <Chip
              key={state}
              label={state}
              accessibilityLabel={`Bluetooth state ${state}`}
              isSelected={state === bluetoothState}
              onPress={() => store.setState({ bluetoothState: state })}
            />
          ))}
        </XStack>
      </RowGroup>
    </>
  );
}
