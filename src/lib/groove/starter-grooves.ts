import { convertScoreToGroove } from './convert-score';
import type { Groove } from './groove';
import { buildPatternScore, type PatternRows } from '../score/pattern';

export const STARTER_STYLES = ['Rock', 'Pop', 'Funk', 'Blues', 'Jazz', 'World', 'Metal', 'Fills'] as const;

export type StarterStyle = (typeof STARTER_STYLES)[number];

type StarterSource = [
  title: string,
  bpm: number,
  rows: PatternRows,
  settings?: Partial<Pick<Groove, 'meter' | 'swing'>>,
];

const EIGHTHS = 'xxxxxxxx';
const BACKBEAT = '-x-x';
const SWING_RIDE = 'x-xxx-xx';

/** In the tablature of `PatternRows`. `bpm` counts metronome beats. */
const STARTER_SOURCES: Record<StarterStyle, StarterSource[]> = {
  Rock: [
    ['Garage Door', 96, { hihat: EIGHTHS, snare: BACKBEAT, kick: 'x---xx--' }],
    ['Open Road', 112, { hihat: 'xxxxxxxo', snare: BACKBEAT, kick: 'x--xx---' }],
    ['Half-Time Stomp', 132, { ride: 'xxxx', snare: '--X-', kick: 'x--x---x' }],
    ['Floor Tom Engine', 120, { tom3: EIGHTHS, snare: '-X-X', kick: 'x---xx--' }],
    ['Bell Chorus', 104, { ride: 'bxbxbxbx', snare: BACKBEAT, kick: 'x--- ---x x-x- ----' }],
  ],
  Pop: [
    ['Mirror Ball', 118, { hihat: 'xoxoxoxo', snare: BACKBEAT, kick: 'xxxx' }],
    ['Quiet Verse', 72, { hihat: EIGHTHS, snare: '-s-s', kick: 'x--xx---' }],
    ['Snare on Four Corners', 126, { hihat: EIGHTHS, snare: 'xxxx', kick: 'x--x-x-x' }],
    ['Sixteenth Shimmer', 92, { hihat: 'xxxx -xxx xxxx -xxx', snare: '-X-X', kick: 'x--- --x- x--- ----' }],
    [
      'Paper Waltz',
      108,
      { hihat: 'xxxxxx', snare: '-ss', kick: 'x----x' },
      { meter: { numerator: 3, denominator: 4 } },
    ],
  ],
  Funk: [
    ['First Ghosts', 88, { hihat: EIGHTHS, snare: '---- X--g -g-- X---', kick: 'x-x- ---- --x- ----' }],
    ['Hat Bark', 98, { hihat: 'x-x- x-x- x-xo x-x-', snare: '---- X--g ---- X--g', kick: 'x--x ---- x--x ----' }],
    ['Straight Line', 94, { hihat: '-xx- -x-- x-x- -xx-', snare: '---- X--g ---- X--g', kick: 'x--x --x- -x-x ----' }],
    ['Late Backbeat', 102, { hihat: EIGHTHS, snare: '---- X--g -g-- --X-', kick: 'x-x- ---- x--x ----' }],
    [
      'Dusty Loop',
      86,
      { hihat: EIGHTHS, snare: '---- X--- -g-- X---', kick: 'x--- ---x --x- ---x' },
      { swing: 'sixteenths' },
    ],
  ],
  Blues: [
    ['Porch Shuffle', 100, { hihat: EIGHTHS, snare: BACKBEAT, kick: 'x-x-' }, { swing: 'eighths' }],
    ['Two-Handed Shuffle', 116, { ride: EIGHTHS, snare: 'ggXgggXg', kick: 'xxxx' }, { swing: 'eighths' }],
    [
      'Slow Burn',
      54,
      { ride: 'xxx xxx xxx xxx', snare: BACKBEAT, kick: 'x-- --x x-- ---' },
      { meter: { numerator: 12, denominator: 8 } },
    ],
    ['Ghost Shuffle', 120, { hihat: 'x-x x-x x-x x-x', snare: '-g- -g- X-- -g-', kick: 'x-- --x --- --x' }],
    [
      'Six-Eight Ballad',
      56,
      { hihat: 'xxx xxx', snare: '-x', kick: 'x-- --x' },
      { meter: { numerator: 6, denominator: 8 } },
    ],
  ],
  Jazz: [
    ['Ride and Foot', 126, { ride: SWING_RIDE, hihat: '-p-p' }, { swing: 'eighths' }],
    ['Left-Hand Comping', 132, { ride: SWING_RIDE, hihat: '-p-p', snare: 'x--x----' }, { swing: 'eighths' }],
    [
      'Kick Conversation',
      138,
      { ride: SWING_RIDE, hihat: '-p-p', snare: '-x---x--', kick: '---x---x' },
      { swing: 'eighths' },
    ],
    ['Rim on Four', 148, { ride: SWING_RIDE, hihat: '-p-p', snare: '---s', kick: 'gggg' }, { swing: 'eighths' }],
    [
      'Three for the Road',
      144,
      { ride: 'x-xxx-', hihat: '-p-', snare: '---x--', kick: 'x--' },
      { swing: 'eighths', meter: { numerator: 3, denominator: 4 } },
    ],
  ],
  World: [
    ['Seaside Bossa', 124, { hihat: EIGHTHS, snare: 's--s--s-|--s--s--', kick: 'x--xx--x' }],
    ['Island One Drop', 136, { hihat: 'xxXxxxXx', snare: '--s-', kick: '--x-' }, { swing: 'eighths' }],
    [
      'Street Samba',
      96,
      { ride: 'x-xx x-xx x-xx x-xx', hihat: '-p-p-p-p', snare: 's--s --s- --s- -s--', kick: 'x--x x--x x--x x--x' },
    ],
    ['Block Party', 94, { hihat: EIGHTHS, snare: '---x --x- ---x --x-', kick: 'xxxx' }],
    [
      'Bell in Twelve',
      96,
      { ride: 'b-b -bb -b- b-b', snare: '--s-', kick: 'xxxx' },
      { meter: { numerator: 12, denominator: 8 } },
    ],
  ],
  Metal: [
    ['Basement Punk', 168, { hihat: 'oooo', snare: BACKBEAT, kick: 'x--x-x--' }],
    ['Gallop', 116, { ride: EIGHTHS, snare: '-X-X', kick: 'x-xx x-xx x-xx x-xx' }],
    ['Rolling Thunder', 108, { ride: 'bbbb', snare: '-X-X', kick: 'xxxx xxxx xxxx xxxx' }],
    ['Breakdown', 124, { crash: 'xxxx', snare: '--X-', kick: 'xx-x x-x- ---x x-x-' }],
    [
      'Missing Step',
      220,
      { hihat: 'xx xx xxx', snare: '-- x- --x', kick: 'x- -- xx-' },
      { meter: { numerator: 7, denominator: 8 } },
    ],
  ],
  Fills: [
    ['One-Beat Pickup', 96, { hihat: 'xxxxxx--', snare: '---- x--- ---- xxxx', kick: 'x-x-' }],
    [
      'Down the Stairs',
      88,
      {
        snare: 'xxxx ---- ---- ----',
        tom1: '---- xxxx ---- ----',
        tom2: '---- ---- xxxx ----',
        tom3: '---- ---- ---- xxxx',
      },
    ],
    ['Flam and Boots', 100, { snare: 'f--f --f- ---- f---', tom3: '---- ---- -f-- ----', kick: '-xx- xx-x x-xx --x-' }],
    [
      'Triplet Tumble',
      104,
      { snare: 'xx- --- --- X--', tom1: '--- xx- --- ---', tom3: '--- --- xx- ---', kick: '--x --x --x ---' },
    ],
    [
      'Three, Three, Two',
      92,
      { crash: 'x--- --x- ---- x---', snare: '--xx xx-- xxxx --xx', kick: 'x--- --x- ---- x---' },
    ],
  ],
};

export function buildStarterGrooves(style: StarterStyle): Groove[] {
  return STARTER_SOURCES[style].flatMap(([title, bpm, rows, settings]) => {
    const score = buildPatternScore({ title, bpm, rows, meter: settings?.meter });
    const groove = convertScoreToGroove(score, score.drumParts[0].notes, { startBar: 0, endBar: score.bars.length });
    return groove ? { ...groove, ...settings, bpm } : [];
  });
}
