import type { GradientName } from '@/constants/colors';
import type { AchievementId } from '@/lib/progress/achievement-definitions';

import { createEllipsePath, createStarPath } from './svg-paths';

export const EMBLEM_SIZE = 48;

export type BadgeMetal = 'bronze' | 'silver' | 'gold';

export type BadgeDesign = {
  /** The rim, which shows the difficulty. */
  metal: BadgeMetal;
  gradient: GradientName;
  /** The emblem's filled and stroked parts, as SVG path data in a square of `EMBLEM_SIZE`. */
  fill?: string;
  stroke?: string;
};

export const BADGE_DESIGNS: Record<AchievementId, BadgeDesign> = {
  // Quaver
  'first-lesson': {
    metal: 'bronze',
    gradient: 'blue',
    fill: `${createEllipsePath(18, 36, 8.5, 6.5)}M25 5C27 13 41 14 35 29C35 21 30 18 25 17Z`,
    stroke: 'M25 35V6',
  },
  // Three stars
  'three-stars': {
    metal: 'bronze',
    gradient: 'orange',
    fill: createStarPath(24, 17, 14) + createStarPath(10, 36, 8.5) + createStarPath(38, 36, 8.5),
  },
  // Hi-hat
  'hihat-unit': {
    metal: 'silver',
    gradient: 'teal',
    fill: 'M3 18Q24 4 45 18ZM3 22Q24 35 45 22Z',
    stroke: 'M24 4V12M24 28V44M14 44L24 36L34 44',
  },
  // Snare drum
  'snare-unit': {
    metal: 'silver',
    gradient: 'red',
    fill: createEllipsePath(24, 16, 20.5, 8),
    stroke: 'M5 16V33A19 7 0 0 0 43 33V16M13 22V38M24 24V40M35 22V38',
  },
  // Bass drum
  'kick-unit': {
    metal: 'silver',
    gradient: 'orange',
    fill: createEllipsePath(24, 21, 6),
    stroke: `${createEllipsePath(24, 21, 17)}M12 34L7 42M36 34L41 42M24 24V44M19 44H29`,
  },
  // Beamed quavers
  'first-groove': {
    metal: 'silver',
    gradient: 'violet',
    fill: `${createEllipsePath(11, 37, 7.5, 6)}${createEllipsePath(33, 33, 7.5, 6)}M17 10L39 5V14L17 19Z`,
    stroke: 'M17 36V10L39 5V32',
  },
  // Mortarboard
  'all-lessons': {
    metal: 'gold',
    gradient: 'blue',
    fill: 'M24 7L47 18L24 29L1 18ZM11 26L24 33L37 26V35Q24 45 11 35Z',
    stroke: 'M43 19V33',
  },
  // Crown
  'all-stars': { metal: 'gold', gradient: 'pink', fill: 'M3 12L15 22L24 5L33 22L45 12L39 34H9Z', stroke: 'M10 40H38' },
  // Medal on a ribbon
  'first-gold-medal': {
    metal: 'silver',
    gradient: 'orange',
    fill: `M9 3H19L24 12L29 3H39L30 18H18Z${createStarPath(24, 32, 7.5)}`,
    stroke: createEllipsePath(24, 32, 12),
  },
  // Cup
  'gold-medals': {
    metal: 'gold',
    gradient: 'red',
    fill: 'M12 5H36V18A12 12 0 0 1 12 18ZM14 39H34V44H14Z',
    stroke: 'M12 10H5Q5 21 14 23M36 10H43Q43 21 34 23M24 29V39',
  },
  // Music stand
  'course-lessons': {
    metal: 'gold',
    gradient: 'teal',
    fill: 'M8 5H40L43 25H5Z',
    stroke: 'M24 25V44M14 44L24 36L34 44',
  },
  // Shooting star
  'course-stars': {
    metal: 'gold',
    gradient: 'violet',
    fill: createStarPath(30, 19, 17),
    stroke: 'M5 43L15 33M4 31L11 24M17 44L24 37',
  },
  // Crossed sticks
  'first-rudiment': {
    metal: 'bronze',
    gradient: 'red',
    fill: `M5 40L37 8L39 10L10 44ZM43 40L38 44L9 10L11 8Z${createEllipsePath(39, 8, 3.4)}${createEllipsePath(9, 8, 3.4)}`,
  },
  // "RL"
  'ten-rudiments': {
    metal: 'silver',
    gradient: 'violet',
    stroke: 'M7 36V12H15A6.5 6.5 0 0 1 15 25H7M15 25L22 36M30 12V36H42',
  },
  // "40"
  'all-rudiments': { metal: 'gold', gradient: 'red', stroke: `M17 37V11L4 29H22${createEllipsePath(35, 24, 8, 13)}` },
  // Infinity sign
  'rudiment-streak': {
    metal: 'silver',
    gradient: 'teal',
    stroke: 'M24 24C17 12 3 13 3 24S17 36 24 24S45 13 45 24S31 36 24 24Z',
  },
  // Metronome
  'tempo-120': {
    metal: 'bronze',
    gradient: 'green',
    fill: `M12 33H36L38 42H10Z${createEllipsePath(38, 14, 4)}`,
    stroke: 'M19 6H29L38 42H10ZM24 33L41 10',
  },
  // Gauge
  'speed-trainer': {
    metal: 'silver',
    gradient: 'blue',
    fill: createEllipsePath(24, 28, 4.5),
    stroke: 'M8 38A20 20 0 1 1 40 38M24 28L34 17M24 7V12M10 13L14 17M5 27H10M38 27H43',
  },
  // Lightning bolt
  'tempo-180': { metal: 'gold', gradient: 'violet', fill: 'M29 1L8 28H21L18 47L40 19H26Z' },
  // Dumbbell
  'rudiment-strokes': {
    metal: 'gold',
    gradient: 'slate',
    fill: 'M9 12H15V36H9ZM33 12H39V36H33Z',
    stroke: 'M9 12H15V36H9ZM33 12H39V36H33ZM15 24H33M3 18V30M45 18V30',
  },
  // Open book
  'first-sheet': {
    metal: 'bronze',
    gradient: 'teal',
    fill: 'M24 13Q33 6 43 9V35Q33 32 24 39Z',
    stroke: 'M24 13Q15 6 5 9V35Q15 32 24 39Q33 32 43 35V9Q33 6 24 13V39M11 17Q15 17 18 19M11 25Q15 25 18 27',
  },
  // Repeat sign
  'sheet-hour': {
    metal: 'silver',
    gradient: 'green',
    fill: `M31 6H39V42H31Z${createEllipsePath(13, 18, 4)}${createEllipsePath(13, 30, 4)}`,
    stroke: 'M24 7.5V40.5',
  },
  // Eye
  'sight-reading': {
    metal: 'silver',
    gradient: 'violet',
    fill: createEllipsePath(24, 23, 7),
    stroke: 'M3 23C13 6 35 6 45 23C35 40 13 40 3 23Z',
  },
  // Target
  'sheet-accuracy': {
    metal: 'gold',
    gradient: 'red',
    fill: `${createEllipsePath(23, 25, 4)}M35 13V7L41 1L42 6L47 7L41 13Z`,
    stroke: 'M28 8A18 18 0 1 0 40 20M23 15A10 10 0 1 0 33 25M23 25L38 10',
  },
  // Highway
  'first-song': {
    metal: 'bronze',
    gradient: 'violet',
    fill: createEllipsePath(17, 27, 5, 3) + createEllipsePath(29, 16, 4, 2.4),
    stroke: 'M15 6L3 41M33 6L45 41M24 6V41M5 36H43',
  },
  // Chain links
  'song-combo': {
    metal: 'silver',
    gradient: 'orange',
    stroke: 'M21 14L26 9A9 9 0 0 1 39 22L34 27M27 34L22 39A9 9 0 0 1 9 26L14 21M17 31L31 17',
  },
  // Gem
  'full-combo': {
    metal: 'gold',
    gradient: 'teal',
    fill: 'M16 20H32L24 43Z',
    stroke: 'M13 9H35L44 20L24 43L4 20ZM4 20H44M16 20L24 9L32 20',
  },
  // Trophy
  'expert-song': {
    metal: 'gold',
    gradient: 'pink',
    fill: 'M12 5H36V19A12 12 0 0 1 12 19ZM16 38H32L34 44H14Z',
    stroke: 'M12 10H5Q5 22 14 23M36 10H43Q43 22 34 23M24 30V39',
  },
  // Flame
  'streak-3': {
    metal: 'bronze',
    gradient: 'orange',
    fill: 'M23 2C25 13 39 17 39 30C39 38 34 43 29 44C33 37 27 33 24 27C21 33 15 37 19 44C13 43 9 37 9 30C9 24 12 20 14 17L17 22C22 17 20 9 23 2Z',
  },
  // Calendar
  'streak-7': {
    metal: 'silver',
    gradient: 'red',
    fill: 'M7 9H41V17H7Z',
    stroke: 'M7 9H41V42H7ZM15 4V9M33 4V9M18 24H30L23 36',
  },
  // Summit
  'streak-30': {
    metal: 'gold',
    gradient: 'blue',
    fill: 'M2 40L20 14L29 28L34 22L46 40ZM20 1L33 5.5L20 10Z',
    stroke: 'M20 2V17',
  },
  // Sunrise
  'hundred-days': {
    metal: 'gold',
    gradient: 'orange',
    fill: 'M12 31A12 12 0 0 1 36 31Z',
    stroke: 'M3 31H45M13 39H35M24 6V12M10 11L14 16M38 11L34 16M3 22L7 23.5M45 22L41 23.5',
  },
  // Stopwatch
  'half-hour-day': {
    metal: 'silver',
    gradient: 'green',
    fill: 'M24 15A12 12 0 0 1 24 39Z',
    stroke: `${createEllipsePath(24, 27, 17)}M19 3H29M24 3V9M37 14L40 11`,
  },
  // Headphones
  'jam-time': {
    metal: 'bronze',
    gradient: 'pink',
    fill: 'M6 27H14V41H9L6 37ZM42 27H34V41H39L42 37Z',
    stroke: 'M6 27H14V41H9L6 37V24A18 18 0 0 1 42 24V37L39 41H34V27H42',
  },
  // Compass
  'all-activities': {
    metal: 'silver',
    gradient: 'teal',
    fill: 'M36 12L28.5 28.5L12 36L19.5 19.5Z',
    stroke: `${createEllipsePath(24, 24, 20)}M24 4V8M44 24H40M24 44V40M4 24H8`,
  },
  // Hourglass
  'ten-hours': {
    metal: 'gold',
    gradient: 'green',
    fill: 'M16 14H32L24 23ZM13 42L24 32L35 42Z',
    stroke: 'M10 5H38M10 43H38M13 5C13 18 21 20 21 24S13 30 13 43M35 5C35 18 27 20 27 24S35 30 35 43',
  },
};
