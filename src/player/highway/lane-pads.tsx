import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { emitTouchHit } from '@/input/emit-touch-hit';
import { type SurfaceTouch, TouchSurface } from '@/input/touch-surface';
import { getLaneLabel, WIDE_LANE_SUBSTITUTIONS } from '@/lib/highway/highway-lanes';
import { findLaneAtPoint, getPadFrame, type HighwayLayout } from '@/lib/highway/highway-layout';
import type { LaneId } from '@/lib/score/lanes';

import { PadLabel } from '../pads/pad-label';
import { getTouchVoice } from '../session/get-touch-voice';
import type { PracticeSession } from '../session/practice-session';

const LARGE_PAD_SIZE = 72;

type LanePadsProps = { session: PracticeSession; layout: HighwayLayout; hasWideLanes: boolean };

/** The captions and touch input of the pads that the highway draws. A touch on a lane plays it too. */
export function LanePads({ session, layout, hasWideLanes }: LanePadsProps): ReactElement {
  function emitLaneHit(lane: LaneId, timestampMs: number): void {
    const voice = getTouchVoice(session, lane, hasWideLanes ? WIDE_LANE_SUBSTITUTIONS : {});
    emitTouchHit({ lane, voice, timestampMs });
  }

  function handleTouch({ x, y, timestampMs }: SurfaceTouch): void {
    const lane = findLaneAtPoint(layout, x, y);
    if (lane) emitLaneHit(lane, timestampMs);
  }

  return (
    <>
      {layout.lanes.map((lane) => {
        const frame = getPadFrame(layout, lane);
        const label = getLaneLabel(lane, hasWideLanes);
        const isLarge = Math.min(frame.width, frame.height) >= LARGE_PAD_SIZE;
        return (
          <PadLabel key={lane} name={label} frame={frame} onActivate={() => emitLaneHit(lane, performance.now())}>
            <Text
              variant={isLarge ? 'card' : 'label'}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={isLarge}
              style={styles.caption}
            >
              {label}
            </Text>
          </PadLabel>
        );
      })}
      <TouchSurface onTouch={handleTouch} />
    </>
  );
}

const styles = StyleSheet.create({ caption: { letterSpacing: -0.4 } });
