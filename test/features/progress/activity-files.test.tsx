import { act, screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { Text } from 'react-native';

import { getItemId } from '@/lib/library/library-item';
import { useLibraryStore } from '@/stores/library/library-store';
import { registerStorageKey } from '@/stores/library/storage-keys-store';
import { setResumeActivity } from '@/stores/resume-store';

import { addLibraryFiles, renderAppWithFiles } from '../../support/library';
import { buildGrooveMidi } from '../../support/library-files';
import { recordFileRun } from '../../support/record-file-run';
import { pressButton } from '../../support/render-app';

const FILES = { 'a.mid': buildGrooveMidi('Rock') };

function PathnameScreen() {
  return <Text>{usePathname()}</Text>;
}

function setResumeFile(path) {
  const item = useLibraryStore.getState().items.find((candidate) => candidate.path === path);
  act(() => {
    const file = { itemId: item.id, storageKey: registerStorageKey(item) };
    setResumeActivity({ kind: 'sheet', ...file, bars: { startBar: 0, endBar: 1 }, rate: 1 });
  });
}

async function renderPlayedFile(playFile) {
  const services = await renderAppWithFiles('/progress', FILES, { routes: { 'play/sheet/[id]': PathnameScreen } });
  playFile('a.mid');
  return services;
}

async function deleteFile(services) {
  await services.fileStore.libraryDirectory.deleteEntry('a.mid');
  await addLibraryFiles(services, {});
}

describe.each([
  ['a recent run', recordFileRun, (title) => title],
  ['the resume bar', setResumeFile, (title) => `Resume ${title}`],
])('%s', (_, playFile, getLabel) => {
  const queryButton = (title) => screen.queryByRole('button', { name: getLabel(title) });

  test('opens a renamed file at its new path', async () => {
    const services = await renderPlayedFile(playFile);
    await services.fileStore.libraryDirectory.moveEntry('a.mid', 'b.mid');
    await addLibraryFiles(services, {});
    await pressButton(getLabel('Rock'));
    expect(screen.getByText(`/play/sheet/${getItemId('b.mid')}`)).toBeOnTheScreen();
  });

  test('shows the new title of an edited file', async () => {
    await addLibraryFiles(await renderPlayedFile(playFile), { 'a.mid': buildGrooveMidi('Rock, take two') });
    expect(queryButton('Rock, take two')).toBeOnTheScreen();
  });

  test('omits a deleted file until it returns', async () => {
    const services = await renderPlayedFile(playFile);
    await deleteFile(services);
    expect(queryButton('Rock')).toBeNull();
    await addLibraryFiles(services, FILES);
    expect(queryButton('Rock')).toBeOnTheScreen();
  });
});

test('Recent runs leads to the Library when none of its files is left', async () => {
  await deleteFile(await renderPlayedFile(recordFileRun));
  expect(screen.getByRole('button', { name: 'Find something to play' })).toBeOnTheScreen();
});
