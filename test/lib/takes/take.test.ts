import { addTake } from '@/lib/takes/take';

function createTake(id, overrides = {}) {
  const activity = { kind: 'rudiment', rudimentId: 1 };
  return { id, activity, part: null, isPartial: false, isBest: false, isStarred: false, byteCount: 1000, ...overrides };
}

function createOtherPieceTake(rudimentId, overrides = {}) {
  return createTake(String(rudimentId), { activity: { kind: 'rudiment', rudimentId }, ...overrides });
}

function getKeptIds(...takes) {
  return takes.reduce(addTake, []).map(({ id }) => id);
}

test('a piece keeps its latest, best and starred takes', () => {
  const earlierTakes = [
    createTake('plain'),
    createTake('starred', { isStarred: true }),
    createTake('best', { isBest: true }),
  ];
  expect(addTake(earlierTakes, createTake('latest')).map(({ id }) => id)).toEqual(['latest', 'starred', 'best']);
});

test('a new best replaces the previous one', () => {
  expect(getKeptIds(createTake('old', { isBest: true }), createTake('new', { isBest: true }))).toEqual(['new']);
});

test('a partial take keeps the latest whole one', () => {
  const partialTakes = ['first', 'second'].map((id) => createTake(id, { isPartial: true }));
  expect(getKeptIds(createTake('whole'), ...partialTakes)).toEqual(['second', 'whole']);
});

test('each way of playing a part has its own takes', () => {
  const part = { difficulty: 'hard', duplicateIndex: 0, variants: [] };
  const wideTake = createTake('wide', { part: { ...part, variants: ['wideLanes'] } });
  expect(getKeptIds(createTake('plain', { part }), wideTake)).toEqual(['wide', 'plain']);
});

test('past 64 MB the oldest take that is not a best is removed', () => {
  const takes = [1, 2, 3, 4].map((id) => createOtherPieceTake(id, { byteCount: 20e6, isBest: id === 1 }));
  expect(getKeptIds(...takes)).toEqual(['4', '3', '1']);
});

test('at most 200 takes are kept', () => {
  expect(getKeptIds(...Array.from({ length: 230 }, (_, index) => createOtherPieceTake(index)))).toHaveLength(200);
});
