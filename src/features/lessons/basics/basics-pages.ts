import { createEllipsePath } from '@/components/progress/svg-paths';
import type { PatternRows } from '@/lib/score/pattern';

export const DRAWING_SIZE = { width: 400, height: 300 };

/** SVG path data in `DRAWING_SIZE`. It is stroked with `width`, or filled without one. */
export type DrawingShape = { path: string; tone: 'body' | 'farBody' | 'stick' | 'drum' | 'hardware'; width?: number };

/** `marker` is the point's position in the page's drawing. `rows` is the point's own example. */
export type BasicsPoint = { title: string; text: string; marker?: { x: number; y: number }; rows?: PatternRows };

type BasicsPage = { title: string; drawing?: { label: string; shapes: DrawingShape[] }; points: BasicsPoint[] };

export const BASICS_PAGES: BasicsPage[] = [
  {
    title: 'Grip',
    drawing: {
      label: 'A hand from the side, holding a stick between the thumb and the first finger',
      shapes: [
        { tone: 'drum', path: 'M256 222H388V272H256Z' },
        { tone: 'hardware', width: 6, path: 'M253 222H391M253 272H391M274 226V268M322 226V268M370 226V268' },
        { tone: 'farBody', width: 17, path: 'M112 132L116 170M132 128L137 174M152 126L159 178' },
        { tone: 'farBody', width: 19, path: 'M160 112L192 138L186 182' },
        { tone: 'stick', width: 11, path: 'M72 143L300 182' },
        { tone: 'stick', width: 7, path: 'M300 182L346 190' },
        { tone: 'stick', path: createEllipsePath(350, 191, 9, 6.5) },
        { tone: 'body', width: 42, path: 'M26 102L84 108' },
        { tone: 'body', path: 'M76 86Q120 78 156 96Q176 106 164 122L128 142Q96 142 76 128Z' },
        { tone: 'body', width: 22, path: 'M112 128L148 148L180 158' },
        { tone: 'hardware', width: 3, path: 'M352 170Q356 112 318 66M318 66L320 84M318 66L335 71' },
      ],
    },
    points: [
      {
        title: 'Find the balance point',
        text: 'Pinch the stick between your thumb and first finger, a third of the way from the thick end.',
        marker: { x: 216, y: 138 },
      },
      {
        title: 'Wrap, don’t squeeze',
        text: 'Curl the other fingers loosely around it. Both hands hold their sticks the same way.',
        marker: { x: 132, y: 206 },
      },
      {
        title: 'Play from the wrist',
        text: 'Turn your palms down and move as if you were bouncing a ball. Your arms hardly move.',
        marker: { x: 72, y: 60 },
      },
      {
        title: 'Let it bounce',
        text: 'Throw the tip at the middle of the drum and let it come back up by itself.',
        marker: { x: 374, y: 112 },
      },
    ],
  },
  {
    title: 'Posture',
    drawing: {
      label: 'A drummer from the side, sitting upright with one foot on the kick pedal',
      shapes: [
        { tone: 'hardware', width: 3, path: 'M30 284H380' },
        { tone: 'hardware', width: 5, path: 'M104 204V252M78 282L104 252L130 282M232 170V252M214 282L232 252L250 282' },
        { tone: 'drum', width: 14, path: 'M78 200H130' },
        { tone: 'drum', path: 'M284 176H356V280H284ZM200 146H264V168H200Z' },
        {
          tone: 'hardware',
          width: 5,
          path: 'M284 174V281M356 174V281M196 281L256 268M262 280L274 226M198 146H266M198 168H266',
        },
        { tone: 'body', width: 24, path: 'M108 180L180 194' },
        { tone: 'body', width: 18, path: 'M182 196L196 262' },
        { tone: 'body', width: 12, path: 'M194 268L226 264' },
        { tone: 'body', width: 38, path: 'M106 172L110 88' },
        { tone: 'body', path: createEllipsePath(114, 42, 20) },
        { tone: 'stick', width: 5, path: 'M160 130L234 137' },
        { tone: 'farBody', width: 14, path: 'M111 88L120 130L172 131' },
      ],
    },
    points: [
      {
        title: 'Sit tall',
        text: 'Use the front half of the seat, with your back straight and your shoulders loose.',
        marker: { x: 62, y: 104 },
      },
      {
        title: 'Hips above knees',
        text: 'Raise the seat until your thighs slope gently down, so each foot lifts without tipping you back.',
        marker: { x: 154, y: 228 },
      },
      {
        title: 'Bring the kit to you',
        text: 'Set the snare just above your knees, where your elbows can hang at your sides.',
        marker: { x: 240, y: 108 },
      },
      {
        title: 'Keep it comfortable',
        text: 'Put the screen near eye level, and stop if anything hurts. On touch pads, rest the device on a table.',
        marker: { x: 162, y: 40 },
      },
    ],
  },
  {
    title: 'Counting',
    points: [
      {
        title: 'Quarter notes',
        text: 'Say one number on each click, and start again at every bar line.',
        rows: { snare: 'xxxx' },
      },
      { title: 'Eighth notes', text: 'Say “and” halfway between the numbers.', rows: { snare: 'xx xx xx xx' } },
      {
        title: 'Sixteenth notes',
        text: 'Say “1 e and a”. The number and the “and” stay where they were.',
        rows: { snare: 'xxxx xxxx xxxx xxxx' },
      },
      {
        title: 'Triplets',
        text: 'Say “1 trip let”, with all three the same length.',
        rows: { snare: 'xxx x-- xxx x--' },
      },
      {
        title: 'Rests',
        text: 'Count them as carefully as notes. Your voice goes on while your hands wait.',
        rows: { snare: 'x- -- -x x-' },
      },
      {
        title: 'Two drums at once',
        text: 'Count the fastest part, and hang the others on its words.',
        rows: { hihat: 'xx xx xx xx', snare: '-x-x', kick: 'x-x-' },
      },
    ],
  },
];
