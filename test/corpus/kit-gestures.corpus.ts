import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERAL_MIDI_KIT } from '@/lib/score/general-midi';

import { detectKitGestures } from '../support/detect-kit-gestures';

const directory = path.join(process.env.CORPUS_DIRECTORY, 'midi');

function readKitHits(fileName) {
  const { drumTracks } = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  return drumTracks
    .flatMap(({ notes }) => notes.map(([timeMs, noteNumber]) => ({ timeMs, ...GENERAL_MIDI_KIT[noteNumber] })))
    .filter(({ lane, articulation }) => lane && articulation !== 'pedal')
    .sort((first, second) => first.timeMs - second.timeMs);
}

const performances = readdirSync(directory)
  .filter((fileName) => fileName.endsWith('.expected.json'))
  .map((fileName) => [fileName, readKitHits(fileName)])
  .filter(([, hits]) => hits.length > 0);

test.each(performances)('the drum part of %s triggers no kit gesture', (_, hits) => {
  expect(detectKitGestures(hits)).toEqual([]);
});
