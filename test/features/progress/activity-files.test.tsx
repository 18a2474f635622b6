import { act, fireEvent, screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { Text } from 'react-native';

import { getItemId } from '@/lib/library/library-item';
import { useLibraryStore } from '@/stores/library/library-store';
import { registerStorageKey } from '@/stores/library/storage-keys-store';
import { setResumeActivity } from '@/stores/resume-store';

import { addLibraryFiles, renderAppWithFiles } from '../../support/library';
import { buildGrooveMidi } from '../../support/library-files';
import { recordFileRun } from '../../support/record-file-run';
import { advanceTime } from '../../support/render-app';

const FILES = { 'Rock.mid': buildGrooveMidi('Rock') };

function PathnameScreen() {
  return <Text>{usePathname()}</Text>;
}

function setResumeFile(path) {
  const item = useLibraryStore.getState().items.find((candidate) => candidate.path === path);
  act(() => {
    const file = { itemId: item.id, storageKey: registerStorageKey(item) };
    setResumeActivity({
      kind: 'sheet',
      ...file,
      bars: { first: { number: 1, pass: 1 }, last: { number: 1, pass: 1 } },
      rate: 1,
    });
  });
}

async function renderPlayedFile(playFile) {
  const services = await renderAppWithFiles('/progress', FILES, { routes: { 'play/sheet/[id]': PathnameScreen } });
  playFile('Rock.mid');
  return services;
}

async function deleteFile(services) {
  await services.fileStore.libraryDirectory.deleteEntry('Rock.mid');
  await addLibraryFiles(services, {});
}

describe.each([
  ['a recent run', recordFileRun, (title) => title],
  ['the resume bar', setResumeFile, (title) => `Resume ${title}`],
])('%s', (_, playFile, getLabel) => {
  const queryButton = (title) => screen.queryByLabelText(getLabel(title));

  test('opens a moved file at its new path', async () => {
    const services = await renderPlayedFile(playFile);
    await services.fileStore.libraryDirectory.moveEntry('Rock.mid', 'Old/Rock.mid');
    await addLibraryFiles(services, {});
    fireEvent.press(queryButton('Rock'));
    await advanceTime(0);
    expect(screen.getByText(`/play/sheet/${getItemId('Old/Rock.mid')}`)).toBeOnTheScreen();
  });

  test('shows the new title of a renamed file', async () => {
    const services = await renderPlayedFile(playFile);
    await services.fileStore.libraryDirectory.moveEntry('Rock.mid', 'Rock, take two.mid');
    await addLibraryFiles(services, {});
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
