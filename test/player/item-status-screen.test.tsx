import { screen } from '@testing-library/react-native';

import { ItemStatusScreen } from '@/player/item-status-screen';

import { advanceTime, renderApp } from '../support/render-app';

const LoadingScreen = () => <ItemStatusScreen state={{ status: 'loading', item: null, progress: 0.5 }} />;

beforeEach(() => renderApp('/loading', { routes: { loading: LoadingScreen } }));

test('a quick load shows no progress bar', () => {
  expect(screen.queryByRole('progressbar', { name: 'Opening' })).toBeNull();
});

test('a slow load can be cancelled', async () => {
  await advanceTime(300);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});
