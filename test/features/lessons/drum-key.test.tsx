import { COWBELL_PITCH } from '@/lib/score/general-midi';

import { pressButton, renderApp } from '../../support/render-app';

test('the china plays its own voice', async () => {
  const { audioOutput } = await renderApp('/drum-key');
  await pressButton('China');
  expect(audioOutput.getSounds('drum')).toMatchObject([{ voice: 'china' }]);
});

test('the cowbell plays as other percussion', async () => {
  const { audioOutput } = await renderApp('/drum-key');
  await pressButton('Cowbell');
  expect(audioOutput.getSounds('backing')).toMatchObject([{ pitch: COWBELL_PITCH }]);
});
