import { type CalibrationResult, CLICK_COUNT, MIN_PLAYED_CLICK_COUNT } from '@/lib/midi/calibration';
import { MAX_LATENCY_MS } from '@/storage/definitions/settings';

import type { CalibrationMode } from './use-calibration';

export type CalibrationPrompt = { title: string; message: string; tone?: 'success' | 'warning' };

const UNCHANGED = 'Your offset hasn’t changed.';

const RESULT_PROMPTS: Record<CalibrationResult['status'], CalibrationPrompt> = {
  measured: {
    tone: 'success',
    title: 'Calibrated',
    message: 'Your offset is saved. Check it with Try it, or nudge it by hand.',
  },
  tooFewHits: {
    tone: 'warning',
    title: 'Not enough hits',
    message: `Try again and play on at least ${MIN_PLAYED_CLICK_COUNT} clicks. ${UNCHANGED}`,
  },
  erratic: {
    tone: 'warning',
    title: 'Too uneven to measure',
    message: `Try again with one steady hit on each click. ${UNCHANGED}`,
  },
  outOfRange: {
    tone: 'warning',
    title: `More than ${MAX_LATENCY_MS} ms out`,
    message: `Start on the first click after the count, and use wired headphones or speakers. ${UNCHANGED}`,
  },
};

const MODE_PROMPTS: Record<CalibrationMode, CalibrationPrompt> = {
  measure: {
    title: 'Hit the snare on every click',
    message: `A count of four, then ${CLICK_COUNT} clicks. Follow your ears, not the screen.`,
  },
  try: {
    title: 'Try your offset',
    message: 'Play along: your hits should land on the centre line. Raise the offset if they show late.',
  },
};

const KIT_MEASURE_TITLE = 'Hit your kit’s snare on every click';

type PromptState = {
  mode: CalibrationMode;
  isKitInput: boolean;
  result: CalibrationResult | null;
  isKitLost: boolean;
  isClickMuted: boolean;
};

export function getCalibrationPrompt(state: PromptState): CalibrationPrompt {
  const { mode, isKitInput, result, isKitLost, isClickMuted } = state;
  if (isKitLost)
    return {
      tone: 'warning',
      title: 'Kit disconnected',
      message: `${UNCHANGED} Start again with your kit or the touch pads.`,
    };
  if (isClickMuted)
    return {
      tone: 'warning',
      title: 'The click is muted',
      message: 'Turn up the master and metronome volumes in Settings first.',
    };
  if (result) return RESULT_PROMPTS[result.status];
  return mode === 'measure' && isKitInput ? { ...MODE_PROMPTS.measure, title: KIT_MEASURE_TITLE } : MODE_PROMPTS[mode];
}
