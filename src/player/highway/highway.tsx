import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useIsKitConnected } from '@/input/active-kit-store';
import { layoutHighway } from '@/lib/highway/highway-layout';
import { buildHighwayTrack } from '@/lib/highway/highway-track';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { drawHighway } from './draw-highway';
import { createHighwayScene } from './highway-scene';
import { LanePads } from './lane-pads';
import { useHighwayFrame } from './use-highway-frame';
import type { PracticeSession } from '../session/practice-session';
import { useDisplayedNotes } from '../session/use-displayed-notes';
import { useSessionState } from '../session/use-practice-session';

type HighwayProps = {
  session: PracticeSession;
  /** Hides each bar until one beat before its downbeat. */
  isSightReading?: boolean;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

/** The eight-lane highway and its pads, on a transparent background. It holds the screen's one `TouchSurface`. */
export function Highway({ session, isSightReading = false, style }: HighwayProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const arePadsCollapsed = useIsKitConnected();
  const [size, handleLayout] = useMeasuredSize();
  const notes = useDisplayedNotes(session);
  const score = useSessionState(session, (state) => state.score);
  const track = useMemo(() => buildHighwayTrack(score, notes), [score, notes]);
  const scene = useMemo(() => {
    if (!size) return null;
    const layout = layoutHighway({ ...size, isLeftHanded, arePadsCollapsed });
    return createHighwayScene(track, layout, colors, isMotionReduced);
  }, [track, size, isLeftHanded, arePadsCollapsed, colors, isMotionReduced]);
  const frame = useHighwayFrame(session, isSightReading);

  return (
    <View role="group" aria-label="Note highway" onLayout={handleLayout} style={style}>
      {scene && (
        <>
          <AnimatedCanvas draw={drawHighway} scene={scene} frame={frame} />
          <LanePads session={session} layout={scene.layout} />
        </>
      )}
    </View>
  );
}
