import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatCount } from '@/lib/format-text';

import { chooseBrowserFiles } from './browser-files';
import { CHOSEN_DIRECTORY_NAME, type MemoryFileStore } from './memory-file-store';
import type { DevServices } from '../create-dev-services';

/** Simulates the device's file manager. The library shows a change after Refresh. */
export function FileControls({ services }: { services: DevServices }): ReactElement | null {
  const { controls } = services.fileStore;
  return controls && <MemoryFileControls store={controls} />;
}

function MemoryFileControls({ store }: { store: MemoryFileStore }): ReactElement {
  const [statusText, setStatusText] = useState('The library shows changes after Refresh.');
  const [removableNames, setRemovableNames] = useState<string[]>([]);
  const [isAndroid, setIsAndroid] = useState(false);

  async function addFiles(mode: 'files' | 'directory'): Promise<void> {
    setStatusText('Waiting for the file chooser.');
    const files = await chooseBrowserFiles(mode);
    await store.addFiles(files);
    setStatusText(`Added ${formatCount(Object.keys(files).length, 'file')}.`);
  }

  async function listEntries(): Promise<void> {
    const names = await store.libraryDirectory.listDirectory('');
    setRemovableNames(names.sort());
    setStatusText(`${formatCount(names.length, 'item')} at the top level.`);
  }

  async function removeEntry(name: string): Promise<void> {
    await store.libraryDirectory.deleteEntry(name);
    await listEntries();
  }

  function simulateAndroid(isEnabled: boolean): void {
    setIsAndroid(isEnabled);
    store.setLibraryLocation({ status: isEnabled ? 'notChosen' : 'builtIn' });
  }

  const reportError = (error: unknown): void => setStatusText(String(error));
  return (
    <RowGroup title="Library directory" footer={statusText}>
      <Row icon="document" title="Add files" onPress={() => addFiles('files').catch(reportError)} />
      <Row icon="folder" title="Add a directory" onPress={() => addFiles('directory').catch(reportError)} />
      <Row icon="trash" title="Remove files" onPress={() => listEntries().catch(reportError)} />
      {removableNames.map((name) => (
        <Row
          key={name}
          title={name}
          trailing={
            <IconButton icon="close" label={`Remove ${name}`} onPress={() => removeEntry(name).catch(reportError)} />
          }
        />
      ))}
      <SwitchRow icon="logo-android" title="Simulate Android" value={isAndroid} onChange={simulateAndroid} />
      {isAndroid && (
        <Row
          icon="lock-closed"
          title="Revoke directory access"
          onPress={() => store.setLibraryLocation({ status: 'inaccessible', directoryName: CHOSEN_DIRECTORY_NAME })}
        />
      )}
    </RowGroup>
  );
}
