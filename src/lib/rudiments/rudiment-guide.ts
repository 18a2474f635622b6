/** The suggested order, as rudiment ids. Each stage builds on the strokes of the one before it. */
export const RUDIMENT_STAGES = [
  { title: 'Start here', subtitle: 'The strokes that all the others are made of', ids: [1, 6, 16, 20, 4, 31] },
  { title: 'Next steps', subtitle: 'The ones you’ll use most on a kit', ids: [2, 7, 17, 22, 21, 3, 10, 19, 9, 32] },
  {
    title: 'Going further',
    subtitle: 'Longer rolls and new accents',
    ids: [8, 18, 5, 34, 23, 24, 28, 38, 13, 11, 12, 14],
  },
  { title: 'Advanced', subtitle: 'Two skills at once', ids: [15, 33, 39, 40, 36, 37, 35, 25, 26, 27, 29, 30] },
] as const;

/** Shares of a rudiment's top goal. */
const GOAL_RATIOS = [0.5, 0.75, 1];
const GOAL_STEP_BPM = 5;

/** By rudiment id from 1. `text` says how to play it, then where to use it. */
const GUIDES: readonly [topGoalBpm: number, text: string][] = [
  [160, 'Alternate your hands, with both sticks rising to the same height. Most fills are made of it.'],
  [
    120,
    'Play three quick strokes and land the fourth on the “and”. It makes a short burst on the way to a tom or a crash.',
  ],
  [120, 'Play six quick strokes and land the seventh on the beat. Use it as a one-beat fill that ends cleanly.'],
  [
    120,
    'Press each stick into the head so that it buzzes, and overlap the hands. It’s the smooth roll of swells and fanfares.',
  ],
  [
    160,
    'Play three even strokes with each hand, keeping the last as strong as the first. It builds the fingers for fast ride patterns.',
  ],
  [
    150,
    'Play two even strokes with each hand, and lift the second to match the first. The five stroke roll and its longer cousins are built from it.',
  ],
  [150, 'Play two soft doubles and finish on an accent, then swap hands. It decorates marches and hi-hat grooves.'],
  [150, 'Put two soft doubles between two accents. Move the accents to the toms for a classic Motown fill.'],
  [150, 'Play three doubles and finish with an accent on the other hand. It’s a common pickup into beat 1.'],
  [150, 'Fill two beats with doubles and accent the next. Use it to swell into a crash.'],
  [140, 'Play four doubles, then two accents. Put the accents on cymbals to catch two hits with the band.'],
  [140, 'Play five doubles and finish with an accent on an “and”. It suits a roll that ends just before the beat.'],
  [
    140,
    'Fill three beats with doubles and accent beat 4. Count the beats, not the strokes, when it turns up in a march.',
  ],
  [140, 'Play seven doubles and accent the last “and” of the bar. Use it to build up to a pushed crash.'],
  [140, 'Fill a whole bar with doubles and accent the next 1. Grow louder through it to lift a band into a chorus.'],
  [
    150,
    'Play two singles and a double, accenting the first stroke. Split it between hi-hat and snare for an instant funk groove.',
  ],
  [180, 'Play four singles and a double, then lead with the other hand. Its six notes fit 6/8 and triplet grooves.'],
  [
    150,
    'Play six singles and a double, keeping all but the first low. It swaps the leading hand in the middle of a long fill.',
  ],
  [
    190,
    'Play two singles and two doubles, always leading with the same hand. Jazz drummers use it for fast ride patterns and solos.',
  ],
  [140, 'Start one stick low and one high, so the soft note lands just first. It fattens a backbeat or a fill.'],
  [140, 'Play a flam and two low taps, then swap hands. It’s the sound of 6/8 marches and rolling triplet fills.'],
  [160, 'Follow each flam with a tap from the same hand. It gives marches and tom grooves a thick, even drive.'],
  [120, 'Flam the first and last notes, but accent the second. Use it to put a surprise accent just after the beat.'],
  [110, 'Play a paradiddle with a flam on each accent. It adds weight to a paradiddle groove or fill.'],
  [110, 'Start with a flammed double, then play two singles. It’s an easier way to flam each beat of a fast fill.'],
  [140, 'Flam the first of two singles, then play two doubles and swap hands. It suits flowing solos in 6/8.'],
  [
    100,
    'Flam the first and last of four singles, so two flams meet across the beat. Spread the flams over the toms for a heavy fill.',
  ],
  [
    160,
    'Play a flam, a tap with the same hand and one with the other. It sounds like a flam accent but is easier in fast fills.',
  ],
  [
    130,
    'Follow each flam with a tap from the other hand, which then whips up for the next flam. It trains the quick lift that accents need.',
  ],
  [110, 'Play a flam, a quick double and a tap. Drum lines use it to thicken triplets.'],
  [130, 'Bounce two soft notes just before the main stroke. It dresses up a backbeat or the start of a fill.'],
  [110, 'Play a drag, then accent a tap with the other hand. Move the tap to a tom for a skipping fill.'],
  [90, 'Play two drags with the same sticking, then an accented tap. It’s a staple of old marches in 6/8.'],
  [110, 'Drag into three singles and accent the last. It brightens a galloping snare or hi-hat figure.'],
  [110, 'Play a paradiddle whose first stroke bounces into a double. It adds a flutter to a paradiddle groove.'],
  [110, 'Play an accent, then a paradiddle that starts with a drag. It fits marches and solos in 6/8.'],
  [
    90,
    'Play an accent and a drag, then a paradiddle that starts with another drag. It fills two beats of a snare solo.',
  ],
  [90, 'Drag into three quick strokes and land on an accent. Put the accent on a tom or the kick for a tumbling fill.'],
  [90, 'Play one drag, then a single ratamacue. Its three-part shape suits phrases in 6/8.'],
  [90, 'Play two drags, then a single ratamacue. It makes a two-beat phrase for solos and fills.'],
];

export function getRudimentText(rudimentId: number): string {
  return GUIDES[rudimentId - 1][1];
}

/** Returns the rudiment's three goal tempos, slowest first. */
export function listGoalBpms(rudimentId: number): number[] {
  const [topGoalBpm] = GUIDES[rudimentId - 1];
  return GOAL_RATIOS.map((ratio) => Math.round((ratio * topGoalBpm) / GOAL_STEP_BPM) * GOAL_STEP_BPM);
}
