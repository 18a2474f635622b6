import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { NotationOptions } from '@/lib/notation/layout-types';
import { PAGE_OPTIONS } from '@/lib/notation/measure-score';
import { getAutomaticLanes } from '@/lib/score/automatic-notes';
import type { DrumPart } from '@/lib/score/score';

import { type SheetOptions, SheetPage } from './sheet-page';
import { useMeasuredScore } from './use-measured-score';
import { useNotationStyle } from './use-notation-style';
import { useDisplayedNotes } from '../session/use-displayed-notes';
import { useSessionState } from '../session/use-practice-session';

type NotationSheetProps = SheetOptions &
  Pick<NotationOptions, 'labels' | 'isChart' | 'hasTwoVoices'> & {
    /** The part that the session plays, for its other percussion and bar-repeat marks. Defaults to the first. */
    part?: DrumPart;
    hasLaneColors?: boolean;
    /** Must give the view a size. */
    style: StyleProp<ViewStyle>;
  };

/** A whole part as lines of music that follow the playhead. A tap seeks to a bar and a sideways drag sets the loop. */
export function NotationSheet(props: NotationSheetProps): ReactElement {
  const { part, labels, isChart, hasTwoVoices, hasLaneColors, style, ...options } = props;
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const score = useSessionState(options.session, (state) => state.score);
  const notes = useDisplayedNotes(options.session);
  const hasOverlay = options.overlay !== undefined;
  // An overlay colours the noteheads itself.
  const mutedLanes = useMemo(() => (hasOverlay ? [] : getAutomaticLanes(notes)), [hasOverlay, notes]);
  const notationStyle = useNotationStyle({ hasLaneColors, mutedLanes });
  const overlayOptions = options.overlay?.notationOptions;
  const measured = useMeasuredScore(
    useMemo(
      () => ({
        score,
        part: { ...(part ?? score.drumParts[0]), notes },
        options: { ...PAGE_OPTIONS, labels, isChart, hasTwoVoices, ...overlayOptions },
      }),
      [score, part, notes, labels, isChart, hasTwoVoices, overlayOptions],
    ),
  );
  return (
    <View accessible role="img" aria-label="Sheet music" aria-busy={!measured} onLayout={handleLayout} style={style}>
      {size && notationStyle && measured ? (
        <SheetPage {...options} measured={measured} size={size} notationStyle={notationStyle} />
      ) : (
        <ActivityIndicator color={colors.primary} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
