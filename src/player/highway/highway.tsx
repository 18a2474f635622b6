import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useActiveKitStore, useIsKitConnected } from '@/input/active-kit-store';
import { selectHighwayLanes, WIDE_LANE_SUBSTITUTIONS } from '@/lib/highway/highway-lanes';
import { layoutHighway } from '@/lib/highway/highway-layout';
import { buildHighwayTrack } from '@/lib/highway/highway-track';
import { getAutomaticLanes } from '@/lib/score/automatic-notes';
import { substituteLanes } from '@/lib/score/substitute-lanes';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { drawHighway } from './draw-highway';
import { createHighwayScene } from './highway-scene';
import { LanePads } from './lane-pads';
import { useHighwayFrame } from './use-highway-frame';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

type HighwayProps = {
  session: PracticeSession;
  /** Hides each bar until one beat before its downbeat. */
  isSightReading?: boolean;
  /** The session's `laneSubstitutions` are `WIDE_LANE_SUBSTITUTIONS`. */
  hasWideLanes?: boolean;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

/** The highway and its pads, on a transparent background. It holds the screen's one `TouchSurface`. */
export function Highway({ session, isSightReading = false, hasWideLanes = false, style }: HighwayProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const showsKickBar = usePlayerOptionsStore((options) => options.showsKickBar);
  const isKitConnected = useIsKitConnected();
  const kitSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  const laneSubstitutions = hasWideLanes ? WIDE_LANE_SUBSTITUTIONS : kitSubstitutions;
  const [size, handleLayout] = useMeasuredSize();
  const writtenNotes = useSessionState(session, (state) => state.notes);
  const notes = useMemo(() => substituteLanes(writtenNotes, laneSubstitutions), [writtenNotes, laneSubstitutions]);
  const lanes = useMemo(() => {
    const automaticLanes = getAutomaticLanes(writtenNotes);
    return selectHighwayLanes({ laneSubstitutions, automaticLanes, prefersKickBar: showsKickBar && isKitConnected });
  }, [writtenNotes, laneSubstitutions, showsKickBar, isKitConnected]);
  const score = useSessionState(session, (state) => state.score);
  const track = useMemo(() => buildHighwayTrack(score, notes), [score, notes]);
  const scene = useMemo(() => {
    if (!size) return null;
    const layout = layoutHighway({ ...size, ...lanes, isLeftHanded, arePadsCollapsed: isKitConnected });
    return createHighwayScene(track, layout, colors, isMotionReduced);
  }, [track, size, lanes, isLeftHanded, isKitConnected, colors, isMotionReduced]);
  const frame = useHighwayFrame(session, isSightReading);

  return (
    <View role="group" aria-label="Note highway" onLayout={handleLayout} style={style}>
      {scene && (
        <>
          <AnimatedCanvas draw={drawHighway} scene={scene} frame={frame} />
          <LanePads session={session} layout={scene.layout} hasWideLanes={hasWideLanes} />
        </>
      )}
    </View>
  );
}
