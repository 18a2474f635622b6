import type { Difficulty } from '@/lib/formats/song/song';
import type { ActivityOfKind } from '@/lib/progress/activity';
import type { PartReference } from '@/lib/progress/part-reference';

export const JAM_ACTIVITY: ActivityOfKind<'jam'> = { kind: 'jam' };

export function createLessonActivity(lessonId = 'hihat-1'): ActivityOfKind<'lesson'> {
  return { kind: 'lesson', lessonId };
}

export function createDrillActivity(
  level = 1,
  overrides: Partial<ActivityOfKind<'drill'>> = {},
): ActivityOfKind<'drill'> {
  return { kind: 'drill', level, isFirstReading: true, figureMissRates: {}, ...overrides };
}

export function createRudimentActivity(rudimentId = 16, scoreBpm = 100): ActivityOfKind<'rudiment'> {
  return { kind: 'rudiment', rudimentId, scoreBpm };
}

export function createPartReference(difficulty: string, overrides: Partial<PartReference> = {}): PartReference {
  return { difficulty, duplicateIndex: 0, variants: [], ...overrides };
}

export function createSheetActivity(overrides: Partial<ActivityOfKind<'sheet'>> = {}): ActivityOfKind<'sheet'> {
  return {
    kind: 'sheet',
    itemId: 'sheet-item',
    storageKey: 'sheet-key',
    part: createPartReference('Drums'),
    isChart: false,
    isSightReading: false,
    ...overrides,
  };
}

export function createSongActivity(
  difficulty: Difficulty = 'expert',
  overrides: Partial<ActivityOfKind<'song'>> = {},
): ActivityOfKind<'song'> {
  const part = createPartReference(difficulty);
  return { kind: 'song', itemId: 'song-item', storageKey: 'song-key', difficulty, part, ...overrides };
}
