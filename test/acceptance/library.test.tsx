import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

test('acceptance 3: refreshing an empty library shows the empty-state message', async () => {
  const { fileStore } = await renderApp('/library');
  const listDirectory = jest.spyOn(fileStore.libraryDirectory, 'listDirectory');
  await pressButton('Refresh');
  expect(listDirectory).toHaveBeenCalledWith('');
  expect(screen.getByText('Add files with the Files app into the app folder, then tap Refresh.')).toBeOnTheScreen();
});
