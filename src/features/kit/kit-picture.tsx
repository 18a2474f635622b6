import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useMeasuredSize } from '@/hooks/use-measured-size';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';
import { layoutKitPads } from '@/player/pads/layout-kit-pads';
import { PadView } from '@/player/pads/pad-view';
import { useLaneFlashes } from '@/player/use-lane-flashes';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

type KitPictureProps = {
  /** Needs a stable identity. */
  dimmedLanes: readonly LaneId[];
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

/** A whole kit whose pads light up with each hit. It ignores touches. */
export function KitPicture({ dimmedLanes, style }: KitPictureProps): ReactElement {
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const [size, handleLayout] = useMeasuredSize();
  const { hitLevels } = useLaneFlashes();
  const pads = useMemo(
    () =>
      size &&
      layoutKitPads(LANE_IDS, size, isLeftHanded).map((pad) => ({ ...pad, isDimmed: dimmedLanes.includes(pad.lane) })),
    [size, isLeftHanded, dimmedLanes],
  );
  return (
    <View onLayout={handleLayout} style={style}>
      {pads && <PadView pads={pads} hitLevels={hitLevels} />}
    </View>
  );
}
