import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { presentToast } from '@/components/ui/toast-store';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useServices } from '@/hooks/use-services';
import { useSettingsStore } from '@/stores/settings-store';

import { InstallProgressRow } from './install-progress-row';
import { cancelSoundPackDownload, deleteSoundPack, downloadSoundPack } from './sound-pack-actions';
import { useSoundPackProblemStore, useSoundPackStore } from './sound-pack-store';

const PROBLEM_NOTICES = {
  offline: { tone: 'warning', icon: 'cloud-offline', message: 'Needs internet' },
  transfer: { tone: 'error', message: 'The download didn’t finish. Check your connection and free space.' },
  tooLarge: { tone: 'error', message: 'The download is larger than 200 MB, so it was stopped.' },
  archive: { tone: 'error', message: 'The download was damaged, so nothing was installed.' },
  storage: { tone: 'error', message: 'The sounds couldn’t be saved. Free up some space and try again.' },
  interrupted: { tone: 'error', message: 'The app closed before the download finished.' },
  purged: { tone: 'info', message: 'Your device removed these sounds to free up space. You can download them again.' },
} as const;

export function SoundPackGroup(): ReactElement {
  const colors = useColors();
  const services = useServices();
  const isInstalled = useSettingsStore((settings) => settings.soundPackState === 'installed');
  const progress = useSoundPackStore((details) => details.progress);
  // Download and Cancel replace each other under the finger.
  const guardTap = useDoubleTapGuard();
  const startDownload = (): void => guardTap(() => void downloadSoundPack(services), 'download');
  const cancelDownload = (): void => guardTap(cancelSoundPackDownload);
  const controls = isInstalled ? <DeleteControls /> : <DownloadControls onDownload={startDownload} />;
  return (
    <RowGroup title="Sound pack">
      <YStack gap={SPACING.md} padding={SPACING.lg}>
        <XStack alignItems="center" gap={SPACING.md}>
          <Artwork seed="Studio sounds" size={60} radius={RADIUS.md} />
          <YStack flex={1} gap={2}>
            <XStack flexWrap="wrap" alignItems="center" columnGap={SPACING.sm}>
              <Text variant="card">Studio sounds</Text>
              {isInstalled && <Badge label="Installed" icon="checkmark-circle" color={colors.perfect} />}
            </XStack>
            <Text variant="caption" isMuted>
              A stereo acoustic kit and richer backing instruments, in place of the built-in sounds.
            </Text>
          </YStack>
        </XStack>
        {progress ? <InstallProgressRow progress={progress} onCancel={cancelDownload} /> : controls}
      </YStack>
    </RowGroup>
  );
}

function DownloadControls({ onDownload }: { onDownload: () => void }): ReactElement {
  const hasFailed = useSettingsStore((settings) => settings.soundPackState === 'failed');
  const isOffline = useSoundPackStore((details) => details.isOffline);
  // Format version 1 stored a failure without its reason.
  const storedProblem = useSoundPackProblemStore((state) => state.problem) ?? (hasFailed ? 'transfer' : null);
  const problem = isOffline ? 'offline' : storedProblem;
  const buttonProps =
    hasFailed || isOffline
      ? ({ label: 'Retry', icon: 'refresh' } as const)
      : ({ label: 'Download sound pack', icon: 'cloud-download' } as const);
  return (
    <>
      {problem && <Notice {...PROBLEM_NOTICES[problem]} />}
      <Button {...buttonProps} onPress={onDownload} />
    </>
  );
}

function DeleteControls(): ReactElement {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    const isDeleted = await deleteSoundPack(services);
    presentToast(isDeleted ? 'Back to the built-in sounds' : 'The sound pack couldn’t be deleted. Try again.');
  }

  return (
    <>
      <Button label="Delete sound pack" icon="trash" variant="destructive" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete the sound pack?"
        message="Stickwork goes back to its built-in sounds. You can download the pack again at any time."
        confirmLabel="Delete"
        onConfirm={() => void handleConfirm()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
