import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { engraveSystem } from '@/lib/notation/engrave-system';
import type { PagePoint, SheetLayout } from '@/lib/notation/layout-sheet';
import type { EngravedSystem, NotationOptions } from '@/lib/notation/layout-types';
import { findSystemAtY } from '@/lib/notation/sheet-scroll';
import type { BarRange } from '@/lib/score/score';

import type { DrawNoteheads } from './record-system';

/** A line counts as in view while this many staff spaces of it are. */
const MIN_VISIBLE_HEIGHT = 7;

/** Annotates a sheet that is not in Chart view. Points and lengths are in the staff spaces of `system`. */
export type SheetOverlay = {
  /** Needs a stable identity. */
  notationOptions: Partial<NotationOptions>;
  /** Replaces the ungraded noteheads. A new identity records the visible systems again. */
  drawNoteheads: DrawNoteheads;
  onPress: (system: EngravedSystem, point: PagePoint, touchRadius: number) => void;
  onVisibleBarsChange: (bars: BarRange) => void;
};

export function pressOverlay(
  overlay: SheetOverlay,
  { measured, systems, staffSpace }: SheetLayout,
  point: PagePoint,
): void {
  const frame = systems[findSystemAtY(systems, point.y)];
  const systemPoint = { x: point.x / frame.scale, y: (point.y - frame.staffY) / frame.scale };
  overlay.onPress(engraveSystem(measured, frame), systemPoint, TOUCH_TARGET_SIZE / 2 / staffSpace / frame.scale);
}

/** Calls `onChange` when scrolling or a reflow changes the bars in view. */
export function useVisibleBars(
  { systems, visits }: SheetLayout,
  scrollY: SharedValue<number>,
  viewHeight: number,
  onChange: SheetOverlay['onVisibleBarsChange'] | undefined,
): void {
  useAnimatedReaction(
    () => {
      if (!onChange) return null;
      const firstIndex = findSystemAtY(systems, scrollY.get() + MIN_VISIBLE_HEIGHT);
      const lastIndex = Math.max(firstIndex, findSystemAtY(systems, scrollY.get() + viewHeight - MIN_VISIBLE_HEIGHT));
      return { startBar: visits[firstIndex].startBar, endBar: visits[lastIndex].endBar };
    },
    (bars, previousBars) => {
      if (!onChange || !bars) return;
      const isUnchanged =
        previousBars && bars.startBar === previousBars.startBar && bars.endBar === previousBars.endBar;
      if (!isUnchanged) scheduleOnRN(onChange, bars);
    },
  );
}
