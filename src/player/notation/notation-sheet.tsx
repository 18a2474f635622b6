import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { NoteLabels } from '@/lib/notation/layout-types';

import { type SheetOptions, SheetPage } from './sheet-page';
import { useMeasuredScore } from './use-measured-score';
import { useNotationStyle } from './use-notation-style';
import { useDisplayedNotes } from '../session/use-displayed-notes';
import { useSessionState } from '../session/use-practice-session';

type NotationSheetProps = SheetOptions & {
  labels?: NoteLabels;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

/** A whole part as lines of music that follow the playhead. A tap seeks to a bar and a sideways drag sets the loop. */
export function NotationSheet({ labels, style, ...options }: NotationSheetProps): ReactElement {
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const notationStyle = useNotationStyle();
  const score = useSessionState(options.session, (state) => state.score);
  const measured = useMeasuredScore(score, useDisplayedNotes(options.session), labels);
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
