import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useServices } from '@/hooks/use-services';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatStoreLabels, useAffectedStores } from '@/storage/affected-stores';
import { chooseLibraryDirectory } from '@/stores/library/choose-library-directory';
import { isLocationReadable, useLibraryStore } from '@/stores/library/library-store';

import { BackupStatusCard } from './backup-status-card';
import { NewDeviceGroup } from './new-device-group';
import { RestoreGroup } from './restore-group';
import { useBackupList } from './use-backup-list';
import { COLUMNS_MAX_WIDTH, GroupColumns } from '../group-columns';

export function BackupScreen(): ReactElement {
  const location = useLibraryStore((state) => state.location);
  return (
    <Page title="Backup" hasBackButton maxWidth={COLUMNS_MAX_WIDTH}>
      {isLocationReadable(location) ? (
        <BackupColumns />
      ) : (
        <DirectoryPrompt isInaccessible={location.status === 'inaccessible'} />
      )}
    </Page>
  );
}

function BackupColumns(): ReactElement {
  const { isWide } = useWindowLayout();
  const { listState, reloadList } = useBackupList();
  const unreadableLabels = useAffectedStores(({ unreadable }) => formatStoreLabels(unreadable));
  const isFileMissing = listState.status === 'ready' && listState.isLastBackupMissing;
  return (
    <>
      {unreadableLabels !== '' && (
        <Notice
          tone="warning"
          message={`Your ${unreadableLabels} couldn’t be read. If reopening Stickwork doesn’t help, restore a backup.`}
        />
      )}
      <GroupColumns
        first={
          <>
            <BackupStatusCard isFileMissing={isFileMissing} />
            {isWide && <NewDeviceGroup />}
          </>
        }
        second={
          <>
            <RestoreGroup listState={listState} reloadList={reloadList} />
            {!isWide && <NewDeviceGroup />}
          </>
        }
      />
    </>
  );
}

function DirectoryPrompt({ isInaccessible }: { isInaccessible: boolean }): ReactElement {
  const { fileStore } = useServices();
  return (
    <EmptyState
      icon="folder-open"
      isError={isInaccessible}
      title={isInaccessible ? 'Can’t open the app folder' : 'Choose the app folder first'}
      message={
        isInaccessible
          ? 'Nothing is being backed up. Choose the folder again, or pick a new one.'
          : 'Backups are kept there with your songs. Used Stickwork before? Choose the folder that holds your backup.'
      }
    >
      <Button label="Choose folder" icon="folder-open" onPress={() => void chooseLibraryDirectory(fileStore)} />
    </EmptyState>
  );
}
