/** Writes the starter scores and game songs to assets/starters. Needs fluidsynth, its General MIDI soundfont and ffmpeg. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { buildSngFile } from './lib/build-sng-file';
import { renderSvg } from './lib/render-svg';
import { BACK_PORCH, IRON_SPRINT, POCKET_CHANGE } from './starters/advanced-compositions';
import { FIRST_LIGHT, NIGHT_DRIVE, SLOW_TIDE } from './starters/beginner-compositions';
import { buildChart } from './starters/build-chart';
import { buildCompositionScore, STARTER_ARTIST } from './starters/composition';
import { COVER_SIZE, COVERS } from './starters/covers';
import { renderStems } from './starters/render-stems';
import { buildScoreMidi } from '../src/lib/formats/midi/build-score-midi';

const OUTPUT_DIRECTORY = 'assets/starters';

async function buildStarters(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const composition of [FIRST_LIGHT, SLOW_TIDE, NIGHT_DRIVE, BACK_PORCH, POCKET_CHANGE, IRON_SPRINT]) {
    const { title, description, slug } = composition;
    const score = buildCompositionScore(composition);
    writeFileSync(`${OUTPUT_DIRECTORY}/${slug}.mid`, buildScoreMidi({ ...score, title: `${title} (${description})` }));
    const cover = COVERS[slug];
    if (!cover) continue;
    const metadata = { name: title, artist: STARTER_ARTIST, album: 'Starter Songs', pro_drums: 'True' };
    const files = {
      'notes.chart': buildChart(score),
      'album.jpg': await renderSvg(cover, COVER_SIZE, 'jpeg'),
      ...renderStems(score),
    };
    // Android derives resource names without the extension, so the base names must differ.
    writeFileSync(`${OUTPUT_DIRECTORY}/${slug}-song.sng`, buildSngFile(metadata, files));
  }
}

void buildStarters();
