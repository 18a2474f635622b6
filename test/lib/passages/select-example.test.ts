import { selectExample } from '@/lib/passages/select-example';

function createFeatures(...positions: number[]) {
  return new Map(positions.map((position) => [position, 1]));
}

test('a groove whose bars all differ is shown by the bar that is most like the others', () => {
  const featuresByBar = [createFeatures(1, 2, 8), createFeatures(1, 2, 3), createFeatures(2, 3, 9)];
  const cluster = { features: featuresByBar[0], typicalBars: [0], bars: [0, 1, 2] };
  expect(selectExample(cluster, featuresByBar, new Set())).toEqual({ startBar: 1, endBar: 2 });
});
