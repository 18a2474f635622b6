import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { formatInteger, formatPercent } from '@/lib/format-text';
import type { KitGesture } from '@/lib/practice/kit-gestures';
import { getSections } from '@/lib/score/sections';
import { useLiveAccuracy } from '@/player/live-stats';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { SkipChip, useOutroSkip } from '@/player/stage/skip-chip';
import { STAGE_BAR_HEIGHTS } from '@/player/stage/stage-bar';
import { useStageNotice } from '@/player/stage/use-stage-notice';

type SongTitlesProps = { session: PracticeSession; title: string; difficultyLabel: string; coverUri: string | null };

type GameHeaderProps = SongTitlesProps & {
  /** The result of `usePlaybackGestures`. */
  gestures: readonly KitGesture[];
  onPause: () => void;
};

/** Pause, the song and the score. A count-in, a skip or a gesture hint joins them, and so covers no note. */
export function GameHeader({ gestures, onPause, ...titleProps }: GameHeaderProps): ReactElement {
  const { session } = titleProps;
  const { isTablet, isShort } = useWindowLayout();
  const isOverHighway = useIsHeaderOverHighway();
  const skipAction = useOutroSkip(session);
  const notice = useStageNotice(session, gestures, skipAction && <SkipChip action={skipAction} isCompact={isShort} />);
  const hasRoomForBoth = (isTablet || isShort) && !isOverHighway && !notice?.fillsBar;
  const isNoticeCentered = notice !== null && hasRoomForBoth;
  return (
    <View style={[styles.header, { minHeight: STAGE_BAR_HEIGHTS[isTablet ? 'tablet' : 'phone'] }]}>
      <View style={[styles.side, isOverHighway && styles.corner]}>
        <IconButton icon="pause" label="Pause" onPress={onPause} />
        {notice && !hasRoomForBoth ? (
          <View style={styles.notice}>{notice.content}</View>
        ) : (
          <SongTitles {...titleProps} />
        )}
      </View>
      {isNoticeCentered && notice.content}
      <View style={isNoticeCentered ? styles.side : styles.end}>
        {!notice?.fillsBar && <LiveScore session={session} />}
      </View>
    </View>
  );
}

/** Touch pads leave a phone in landscape no height for the header, which then lies on both sides of the highway. */
export function useIsHeaderOverHighway(): boolean {
  const isKitConnected = useIsKitConnected();
  return useWindowLayout().isShort && !isKitConnected;
}

function SongTitles({ session, title, difficultyLabel, coverUri }: SongTitlesProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const rate = useSessionState(session, (state) => state.rate);
  const sections = useMemo(() => getSections(session.score.bars), [session]);
  const sectionName = useSessionState(
    session,
    ({ barIndex }) => sections.find(({ startBar, endBar }) => startBar <= barIndex && barIndex < endBar)?.name,
  );
  return (
    <>
      {isTablet && <Artwork seed={title} uri={coverUri} size={TOUCH_TARGET_SIZE} />}
      <View style={styles.titles}>
        <Text role="heading" variant="card" numberOfLines={1}>
          {title}
        </Text>
        <Text variant={isTablet ? 'body' : 'caption'} numberOfLines={1}>
          {[difficultyLabel, rate !== 1 && `${formatPercent(rate)} speed`, sectionName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );
}

/** A tablet shows the accuracy beside the highway, where it can be larger. */
function LiveScore({ session }: { session: PracticeSession }): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  const scoreText = useSessionState(session, ({ stats }) => formatInteger(stats.score));
  const { value: accuracyText } = useLiveAccuracy(session);
  const textProps = { isNumeric: true, allowFontScaling: false };
  return (
    <View style={styles.score}>
      {isStepMode ? (
        <Badge label="Note-by-note" icon="footsteps" color={colors.label} />
      ) : (
        <Text {...textProps} aria-label={`Current score: ${scoreText}`} variant={isTablet ? 'display' : 'section'}>
          {scoreText}
        </Text>
      )}
      {!isStepMode && !isTablet && (
        <Text {...textProps} aria-label={`Current accuracy: ${accuracyText}`} variant="card">
          {accuracyText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, pointerEvents: 'box-none' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, pointerEvents: 'box-none' },
  corner: { maxWidth: '29%' },
  end: { marginLeft: 'auto', pointerEvents: 'none' },
  notice: { flex: 1, alignItems: 'center' },
  titles: { flex: 1, pointerEvents: 'none' },
  score: { minWidth: TOUCH_TARGET_SIZE, marginLeft: 'auto', alignItems: 'flex-end', pointerEvents: 'none' },
});
