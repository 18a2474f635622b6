import { createLibraryItem } from '@/lib/library/library-item';
import { mergeByTitle, searchItems, sortItems } from '@/lib/library/query-items';

function createItem(title, fields = {}) {
  return createLibraryItem({ title, path: 'file.mid', addedAt: '2027-01-01T00:00:00.000Z', ...fields });
}

const createItems = (...titles) => titles.map((title) => createItem(title));
const getTitles = (items) => items.map((item) => item.title);
const getNeverPlayed = () => '';

describe('mergeByTitle', () => {
  test('inserts new items between the existing ones', () => {
    expect(getTitles(mergeByTitle(createItems('B', 'D'), createItems('E', 'A', 'C')))).toEqual([...'ABCDE']);
  });

  test('ignores letter case and accents', () => {
    expect(getTitles(mergeByTitle([], createItems('Funk', 'Étude', 'disco')))).toEqual(['disco', 'Étude', 'Funk']);
  });

  test('orders numbers by value', () => {
    expect(getTitles(mergeByTitle([], createItems('Groove 10', 'Groove 2')))).toEqual(['Groove 2', 'Groove 10']);
  });
});

describe('sortItems', () => {
  test('by artist puts items without one last', () => {
    const items = [createItem('A'), createItem('B', { artist: 'Zed' }), createItem('C', { artist: 'abba' })];
    expect(getTitles(sortItems(items, 'artist', getNeverPlayed))).toEqual(['C', 'B', 'A']);
  });

  test('by recentlyPlayed keeps unplayed items in title order after the played ones', () => {
    const playedAtByTitle = { B: '2027-01-02T00:00:00.000Z', D: '2027-01-05T00:00:00.000Z' };
    const items = sortItems(createItems(...'ABCD'), 'recentlyPlayed', (item) => playedAtByTitle[item.title] ?? '');
    expect(getTitles(items)).toEqual([...'DBAC']);
  });

  test('by recentlyAdded puts the newest first', () => {
    const items = [createItem('A'), createItem('B', { addedAt: '2027-02-01T00:00:00.000Z' })];
    expect(getTitles(sortItems(items, 'recentlyAdded', getNeverPlayed))).toEqual(['B', 'A']);
  });
});

describe('searchItems', () => {
  const items = [
    createItem('Ace of Spades', { artist: 'Motörhead' }),
    createItem('Don’t Stop', { artist: 'Fleetwood Mac', path: 'Grade 3/stop.gp' }),
  ];

  test.each([
    ['an artist without its accent', 'MOTORHEAD', ['Ace of Spades']],
    ['words of the title and the artist in any order', 'mac stop', ['Don’t Stop']],
    ['a title without its apostrophe', 'dont', ['Don’t Stop']],
    ['a directory name', 'grade 3', ['Don’t Stop']],
    ['nothing when one word is absent', 'ace mac', []],
    ['everything for a blank query', '  ', ['Ace of Spades', 'Don’t Stop']],
  ])('matches %s', (_, query, expected) => {
    expect(getTitles(searchItems(items, query))).toEqual(expected);
  });
});
