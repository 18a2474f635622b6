import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

test('acceptance 3: refreshing an empty library shows the empty-state message', async () => {
  const { fileStore } = await renderApp('/library');
  const listEntries = jest.spyOn(fileStore.libraryDirectory, 'listEntries');
  await pressButton('Refresh');
  expect(listEntries).toHaveBeenCalledWith('');
  expect(screen.getByText('Add files with the Files app into the app folder, then tap Refresh.')).toBeOnTheScreen();
});
