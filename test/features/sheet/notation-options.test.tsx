import { screen } from '@testing-library/react-native';

import { getItemId } from '@/lib/library/library-item';

import { buildGuitarPro } from '../../support/guitar-pro/build-guitar-pro';
import { createChartTab } from '../../support/guitar-pro/chart-tab';
import { renderAppWithFiles } from '../../support/library';
import { dragLoop, getSheetDrawing } from '../../support/notation-gestures';
import { advanceTime, pressButton, pressControl, restartApp } from '../../support/render-app';

const PATH = 'Chart.gp';
const URL = `/play/sheet/${getItemId(PATH)}`;
/** Played bars 9–10 are the second pass of the file's bars 5–6. */
const SECOND_PASS = [9, 10];

function renderChart() {
  return renderAppWithFiles(URL, { [PATH]: buildGuitarPro(createChartTab()) });
}

test('Chart view is still on after a restart', async () => {
  const services = await renderChart();
  await pressButton('Options');
  await pressControl('switch', /Chart view/);
  await restartApp(services, URL);
  const { bars } = getSheetDrawing().scene.systems[1];
  expect(bars.filter(({ left }) => left === 0).map(({ barIndex }) => barIndex)).toEqual([4, 8]);
});

test("the loop chip has the file's bar numbers", async () => {
  await renderChart();
  await dragLoop(...SECOND_PASS);
  expect(screen.getByText('Bars 5–6 (2nd time)')).toBeOnTheScreen();
});

test("the resume bar has the file's bar numbers", async () => {
  const services = await renderChart();
  await dragLoop(...SECOND_PASS);
  await advanceTime(1000);
  await restartApp(services);
  expect(screen.getByText(/bars 5–6 \(2nd time\)/)).toBeOnTheScreen();
});
