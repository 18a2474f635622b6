export const RUDIMENT_FAMILIES = { roll: 'Rolls', diddle: 'Diddles', flam: 'Flams', drag: 'Drags' } as const;

export type RudimentFamily = keyof typeof RUDIMENT_FAMILIES;

/**
 * `steps` is one right-lead cycle with `subdivision` steps per quarter note. A step is `-` for a rest, or a
 * hand with an optional prefix (`f` flam, `d` drag, `z` buzz) and an optional `>` for an accent.
 */
type RudimentPattern = [name: string, family: RudimentFamily, subdivision: number, steps: string];

/** In the order of the Percussive Arts Society's list. */
export const RUDIMENT_PATTERNS: RudimentPattern[] = [
  ['Single Stroke Roll', 'roll', 4, 'R L R L R L R L'],
  ['Single Stroke Four', 'roll', 6, 'R L R L - -'],
  ['Single Stroke Seven', 'roll', 6, 'R L R L R L R - - - - - L R L R L R L - - - - -'],
  ['Multiple Bounce Roll', 'roll', 4, 'zR zL zR zL'],
  ['Triple Stroke Roll', 'roll', 3, 'R R R L L L'],
  ['Double Stroke Open Roll', 'roll', 4, 'R R L L R R L L'],
  ['Five Stroke Roll', 'roll', 4, 'R R L L R> - - - L L R R L> - - -'],
  ['Six Stroke Roll', 'roll', 4, 'R> - L L R R L> -'],
  ['Seven Stroke Roll', 'roll', 4, 'R R L L R R L> -'],
  ['Nine Stroke Roll', 'roll', 4, 'R R L L R R L L R> - - - - - - - L L R R L L R R L> - - - - - - -'],
  ['Ten Stroke Roll', 'roll', 4, 'R R L L R R L L R> - L> - - - - -'],
  ['Eleven Stroke Roll', 'roll', 4, 'R R L L R R L L R R L> - - - - -'],
  ['Thirteen Stroke Roll', 'roll', 4, 'R R L L R R L L R R L L R> - - - L L R R L L R R L L R R L> - - -'],
  ['Fifteen Stroke Roll', 'roll', 4, 'R R L L R R L L R R L L R R L> -'],
  [
    'Seventeen Stroke Roll',
    'roll',
    4,
    'R R L L R R L L R R L L R R L L R> - - - - - - - - - - - - - - - L L R R L L R R L L R R L L R R L> - - - - - - - - - - - - - - -',
  ],
  ['Single Paradiddle', 'diddle', 4, 'R> L R R L> R L L'],
  ['Double Paradiddle', 'diddle', 3, 'R> L R L R R L> R L R L L'],
  ['Triple Paradiddle', 'diddle', 4, 'R> L R L R L R R L> R L R L R L L'],
  ['Single Paradiddle-Diddle', 'diddle', 3, 'R> L R R L L'],
  ['Flam', 'flam', 1, 'fR fL'],
  ['Flam Accent', 'flam', 3, 'fR> L R fL> R L'],
  ['Flam Tap', 'flam', 2, 'fR> R fL> L'],
  ['Flamacue', 'flam', 4, 'fR L> R L fR - - -'],
  ['Flam Paradiddle', 'flam', 4, 'fR> L R R fL> R L L'],
  ['Single Flammed Mill', 'flam', 4, 'fR> R L R fL> L R L'],
  ['Flam Paradiddle-Diddle', 'flam', 3, 'fR> L R R L L fL> R L L R R'],
  ['Pataflafla', 'flam', 4, 'fR> L R fL>'],
  ['Swiss Army Triplet', 'flam', 3, 'fR> R L'],
  ['Inverted Flam Tap', 'flam', 2, 'fR> L fL> R'],
  ['Flam Drag', 'flam', 6, 'fR> - L L R - fL> - R R L -'],
  ['Drag', 'drag', 1, 'dR dL'],
  ['Single Drag Tap', 'drag', 2, 'dR L> dL R>'],
  ['Double Drag Tap', 'drag', 3, 'dR dR L> dL dL R>'],
  ['Lesson 25', 'drag', 4, 'dR L R> -'],
  ['Single Dragadiddle', 'drag', 8, 'R> R L - R - R - L> L R - L - L -'],
  ['Drag Paradiddle #1', 'drag', 3, 'R> - dR L R R L> - dL R L L'],
  ['Drag Paradiddle #2', 'drag', 4, 'R> - dR - dR L R R L> - dL - dL R L L'],
  ['Single Ratamacue', 'drag', 6, 'dR L R L> - - dL R L R> - -'],
  ['Double Ratamacue', 'drag', 6, 'dR - - dR L R L> - - dL - - dL R L R> - -'],
  ['Triple Ratamacue', 'drag', 6, 'dR - - dR - - dR L R L> - - dL - - dL - - dL R L R> - -'],
];
