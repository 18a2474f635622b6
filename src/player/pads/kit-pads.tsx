import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { emitTouchHit } from '@/input/emit-touch-hit';
import { isJudgedNote } from '@/lib/engine/accepted-lanes';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';
import type { NoteEvent } from '@/lib/score/score';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { getTouchVoice } from '../session/get-touch-voice';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';
import { useLaneFlashes } from '../use-lane-flashes';
import { layoutKitPads } from './layout-kit-pads';
import { PadView } from './pad-view';

const NO_NOTES: readonly NoteEvent[] = [];

type KitPadsProps = {
  session: PracticeSession;
  /** Offers every pad, whatever the piece uses. */
  hasAllLanes?: boolean;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

function getPlayedLanes(notes: readonly NoteEvent[]): readonly LaneId[] {
  const lanes = LANE_IDS.filter((lane) => notes.some((note) => note.lane === lane && isJudgedNote(note)));
  return lanes.length > 0 ? lanes : LANE_IDS;
}

/** The touch kit of a player. A tablet dims the pads that the piece does not use; a phone omits them. */
export function KitPads({ session, hasAllLanes, style }: KitPadsProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const [size, handleLayout] = useMeasuredSize();
  const flashes = useLaneFlashes(session);
  const notes = useSessionState(session, (state) => (hasAllLanes ? NO_NOTES : state.notes));
  const pads = useMemo(() => {
    if (!size) return null;
    const playedLanes = getPlayedLanes(notes);
    return layoutKitPads(isTablet ? LANE_IDS : playedLanes, size, isLeftHanded).map((pad) => ({
      ...pad,
      isDimmed: !playedLanes.includes(pad.lane),
    }));
  }, [notes, size, isTablet, isLeftHanded]);

  return (
    <View onLayout={handleLayout} style={style}>
      {pads && (
        <PadView
          pads={pads}
          {...flashes}
          onStrike={({ pad }, timestampMs) => emitTouchHit({ voice: getTouchVoice(session, pad.lane), timestampMs })}
        />
      )}
    </View>
  );
}
