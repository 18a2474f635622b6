import { addJamHit, NO_JAM_ACTIVITY } from '@/lib/jam/jam-activity';

test('an idle interval is not practice time', () => {
  const activity = [1000, 3000, 60_000, 61_000].reduce(addJamHit, NO_JAM_ACTIVITY);
  expect(activity).toMatchObject({ durationMs: 3000, hitCount: 4 });
});

test('a hit that arrives out of order adds no time', () => {
  expect([1000, 2000, 1990, 3000].reduce(addJamHit, NO_JAM_ACTIVITY).durationMs).toBe(2000);
});
