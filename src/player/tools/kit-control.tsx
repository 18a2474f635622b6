import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useActiveKitStore, useIsKitConnected } from '@/input/active-kit-store';
import { getGestureLanes, type KitGesture } from '@/lib/practice/kit-gestures';
import { LANE_LABELS } from '@/lib/score/lanes';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { useKitGestures } from './use-kit-gestures';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

/** `continue` starts, resumes or moves on; `retry` plays the same thing again. Any other action has no gesture. */
export type KitAction = { label: string; gesture: KitGesture | null; onPress: () => void };

type KitControlProps = { actions: readonly KitAction[] };

/** Shows each action's pad gesture and listens for it. It does neither without a kit or with the option off. */
export function KitControl({ actions }: KitControlProps): ReactElement | null {
  const isKitConnected = useIsKitConnected();
  const isEnabled = usePlayerOptionsStore((options) => options.isKitControlEnabled);
  return isKitConnected && isEnabled ? <ActiveKitControl actions={actions} /> : null;
}

type SessionKitControlProps = {
  session: PracticeSession;
  /** Replaces `session.startPlayback()`. */
  onPlay?: () => void;
  /** Replaces `session.restartPlayback()`. */
  onRestart?: () => void;
};

/** Offers Start while `session` is ready, and Resume and Restart while it is paused, except behind `KitDisconnectSheet`. */
export function SessionKitControl({ session, onPlay, onRestart }: SessionKitControlProps): ReactElement | null {
  const status = useSessionState(session, (state) => (state.isKitLost ? null : state.status));
  const startPlayback = onPlay ?? (() => void session.startPlayback());
  const restartPlayback = onRestart ?? (() => void session.restartPlayback());
  if (status === 'ready')
    return <KitControl actions={[{ label: 'Start', gesture: 'continue', onPress: startPlayback }]} />;
  if (status !== 'paused') return null;
  return (
    <KitControl
      actions={[
        { label: 'Restart', gesture: 'retry', onPress: restartPlayback },
        { label: 'Resume', gesture: 'continue', onPress: startPlayback },
      ]}
    />
  );
}

function ActiveKitControl({ actions }: KitControlProps): ReactElement {
  const colors = useColors();
  useKitGestures((gesture) => actions.find((action) => action.gesture === gesture)?.onPress());
  return (
    <View style={[styles.panel, { borderColor: colors.border, backgroundColor: colors.surface }]}>
      <Text variant="label" weight="medium" isMuted align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        From your kit: rest, play the four pads, rest
      </Text>
      <View style={styles.hints}>
        {actions.map(({ gesture, label }) => gesture && <GestureHint key={gesture} gesture={gesture} label={label} />)}
      </View>
    </View>
  );
}

function GestureHint({ gesture, label }: { gesture: KitGesture; label: string }): ReactElement {
  const colors = useColors();
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  const lanes = getGestureLanes(gesture, laneSubstitutions);
  const padNames = lanes.map((lane) => LANE_LABELS[lane]);
  return (
    <View accessible role="group" aria-label={`${label}: play ${padNames.join(', ')}`} style={styles.hint}>
      <Text
        variant="caption"
        weight="bold"
        numberOfLines={1}
        style={styles.actionLabel}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {lanes.map((lane, index) => (
        <Badge key={index} label={padNames[index]} color={colors.lanes[lane]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.xs,
  },
  hint: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2 },
  actionLabel: { flexShrink: 1, marginRight: SPACING.xs },
});
