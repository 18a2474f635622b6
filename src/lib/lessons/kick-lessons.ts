import { KIT_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const KICK_LESSONS: LessonSource[] = [
  {
    title: 'Meet the kick',
    text: 'The kick is the lowest drum, so it sits in the bottom space. On a kit you play it with your foot; on the screen, use either thumb.',
    bpm: 66,
    barCount: 6,
    coverBarIndex: 1,
    rows: { kick: 'x- x- x- x- | x- xx x- --' },
    newSymbols: [KIT_SYMBOLS.kick],
  },
  {
    title: 'Kick and snare',
    text: 'Play the kick on 1 and 3, and the snare on 2 and 4. Low, high, low, high: this is the heartbeat of a groove.',
    bpm: 72,
    barCount: 8,
    rows: { snare: '-x-x', kick: 'x-x-' },
  },
  {
    title: 'Kick with hi-hat',
    text: 'Keep the hi-hat on every beat and add the kick on 1 and 3. Aim for one sound when they land together.',
    bpm: 66,
    barCount: 6,
    rows: { hihat: 'xxxx', kick: 'x-x-' },
  },
  {
    title: 'Kick with snare',
    text: 'Now the kick plays every beat, and the snare joins it on 2 and 4. Listen closely so that neither arrives first.',
    bpm: 70,
    barCount: 6,
    rows: { snare: '-x-x', kick: 'xxxx' },
  },
  {
    title: 'Two kicks in a row',
    text: 'Two eighth notes on the kick lead into each snare. Say “boom boom crack” and keep both kicks even.',
    bpm: 66,
    barCount: 6,
    rows: { snare: '-- x- -- x-', kick: 'xx -- xx --' },
  },
  {
    title: 'Kick under eighths',
    text: 'The hi-hat plays eighth notes while the kick marks each number. Your hand moves twice for every kick.',
    bpm: 60,
    barCount: 4,
    rows: { hihat: 'xx xx xx xx', kick: 'x- x- x- x-' },
  },
  {
    title: 'Kick between the beats',
    text: 'Here the kick also lands on an “and”, in the gap between two hi-hat notes. Don’t let your hand follow it.',
    bpm: 60,
    barCount: 6,
    rows: { hihat: 'x- x- x- x-', kick: 'x- -- xx --' },
  },
  {
    title: 'Syncopation',
    text: 'Skipping a strong beat and playing beside it is called syncopation. Leave beat 3 empty, and put the kick on the “and” before and after it.',
    bpm: 66,
    barCount: 6,
    rows: { snare: '-- x- -- x-', kick: 'x- -x -x --' },
  },
];
