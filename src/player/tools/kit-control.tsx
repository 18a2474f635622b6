import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { KitGesture } from '@/lib/practice/kit-gestures';

import { GestureHint } from './gesture-hint';
import { useIsKitControlActive, useKitGestures } from './use-kit-gestures';

/** `continue` starts, resumes or moves on; `retry` plays the same thing again. Any other action has no gesture. */
export type KitAction = { label: string; gesture: KitGesture | null; onPress: () => void };

type KitControlProps = {
  actions: readonly KitAction[];
  /** `actions` are also a row of equal buttons directly above. Where the pads fit below those, they need no label. */
  isBelowButtons?: boolean;
};

/** Shows each action's pad gesture and listens for it. It does neither without a kit or with the option off. */
export function KitControl(props: KitControlProps): ReactElement | null {
  return useIsKitControlActive() ? <ActiveKitControl {...props} /> : null;
}

function ActiveKitControl({ actions, isBelowButtons }: KitControlProps): ReactElement {
  const { isShort, isTablet } = useWindowLayout();
  useKitGestures((gesture) => actions.find((action) => action.gesture === gesture)?.onPress());
  const hasRow = isTablet || isShort;
  const hasColumns = isBelowButtons && hasRow;
  const labelledStyle = hasRow ? styles.row : styles.stack;
  const hints = actions.map(({ gesture, label }) => {
    const hint = gesture && <GestureHint key={label} gesture={gesture} label={label} isLabelHidden={hasColumns} />;
    return hasColumns ? (
      <View key={label} style={styles.column}>
        {hint}
      </View>
    ) : (
      hint
    );
  });
  return (
    <View style={styles.panel}>
      <View style={hasColumns ? styles.columns : labelledStyle}>{hints}</View>
      {!isShort && (
        <Text
          variant={isTablet ? 'body' : 'caption'}
          isMuted
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          From your kit: rest, play the four pads, rest
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'stretch', gap: SPACING.xs, pointerEvents: 'none' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl, rowGap: SPACING.xs },
  stack: { alignSelf: 'center', maxWidth: '100%', alignItems: 'flex-end', gap: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, alignItems: 'center' },
});
