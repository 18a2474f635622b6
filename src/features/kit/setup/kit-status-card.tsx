import { XStack, YStack } from '@tamagui/stacks';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { LANE_IDS } from '@/lib/score/lanes';
import type { KitSetup } from '@/stores/kits/known-kits-store';
import { findActiveDevice, selectDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { KitPicture } from '../kit-picture';
import { formatCheckedPads, hasCheckedAllPads } from '../kit-status';

type NextStep = { hint: string; action?: { label: string; href: Href } };

function getNextStep(kit: KitSetup | null): NextStep {
  if (!kit) return { hint: 'Plug your drum module in by USB, or scan for it by Bluetooth.' };
  if (!hasCheckedAllPads(kit)) {
    const hint =
      kit.checkedLanes.length > 0 ? `${formatCheckedPads(kit)} checked.` : 'Hit a pad and watch it light up.';
    return { hint, action: { label: 'Check my pads', href: '/kit/check' } };
  }
  if (!kit.isCalibrated) {
    return { hint: 'One step left: line up the timing.', action: { label: 'Calibrate', href: '/play/calibration' } };
  }
  return { hint: 'Checked, calibrated and ready to play.' };
}

/** Shows the active kit and the next step of its setup. */
export function KitStatusCard({ kit }: { kit: KitSetup | null }): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const { hint, action } = getNextStep(kit);
  return (
    <Card gap={SPACING.md} padding={20}>
      <Glow color={colors.primary} opacity={kit ? 0.4 : 0.16} x={0.9} y={0} radius={0.9} />
      <KitSelector />
      <XStack flexWrap="wrap" alignItems="center" gap={SPACING.md}>
        <YStack flexGrow={1} flexShrink={1} flexBasis={220} gap={2}>
          {kit && (
            <Text variant="label" color={colors.perfect} style={styles.eyebrow}>
              Connected
            </Text>
          )}
          <Text role="heading" variant="header" numberOfLines={2}>
            {kit?.name ?? 'No kit connected'}
          </Text>
          <Text isMuted>{hint}</Text>
        </YStack>
        {action && <Button label={action.label} onPress={() => router.navigate(action.href)} />}
      </XStack>
      <KitPicture
        dimmedLanes={kit?.missingLanes ?? LANE_IDS}
        style={[styles.picture, isShort && styles.shortPicture]}
      />
    </Card>
  );
}

function KitSelector(): ReactElement | null {
  const connectedDevices = useMidiDevicesStore((state) => state.devices).filter((device) => device.connected);
  const activeDevice = useMidiDevicesStore(findActiveDevice);
  if (!activeDevice || connectedDevices.length < 2) return null;
  const options = connectedDevices.map(({ id, name }) => ({ value: id, label: name }));
  return <SegmentedControl label="Kit to set up" options={options} value={activeDevice.id} onChange={selectDevice} />;
}

const styles = StyleSheet.create({
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.8 },
  picture: { width: '100%', aspectRatio: 2.1 },
  shortPicture: { maxWidth: 300, alignSelf: 'center' },
});
