import { findMatchingAudio } from '@/lib/library/find-matching-audio';

const SCORE_ITEM = { path: 'Scores/cafe_v2.gp', title: 'Café Groove', artist: 'The Band' };

function createAudioItem(title, directoryPath = 'Audio') {
  return { title, path: `${directoryPath}/${title}.mp3` };
}

test.each(['Cafe V2', 'cafe-groove', 'The Band - Café Groove'])('"%s" has the score’s name', (title) => {
  expect(findMatchingAudio(SCORE_ITEM, [createAudioItem('Other'), createAudioItem(title)]).title).toBe(title);
});

test('a longer name is not suggested', () => {
  expect(findMatchingAudio(SCORE_ITEM, [createAudioItem('Café Groove 2')])).toBeUndefined();
});

test('a file in the score’s directory is preferred', () => {
  const audioItems = [createAudioItem('Café Groove'), createAudioItem('Café Groove', 'Scores')];
  expect(findMatchingAudio(SCORE_ITEM, audioItems)).toBe(audioItems[1]);
});
