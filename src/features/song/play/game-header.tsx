import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getNoteCount } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';
import { getSections } from '@/lib/score/sections';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

type GameHeaderProps = {
  session: PracticeSession;
  title: string;
  difficultyLabel: string;
  coverUri: string | null;
  onPause: () => void;
};

/** Pause, the song with its current section, and the score. Only the button takes touches. */
export function GameHeader({ session, title, difficultyLabel, coverUri, onPause }: GameHeaderProps): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  const rate = useSessionState(session, (state) => state.rate);
  const sections = useMemo(() => getSections(session.score.bars), [session]);
  const sectionName = useSessionState(
    session,
    ({ barIndex }) => sections.find(({ startBar, endBar }) => startBar <= barIndex && barIndex < endBar)?.name,
  );
  return (
    <View style={styles.header}>
      <IconButton icon="pause" label="Pause" onPress={onPause} />
      {isTablet && <Artwork seed={title} uri={coverUri} size={TOUCH_TARGET_SIZE} />}
      <View style={[styles.titles, isShort && styles.cornerTitles]}>
        <Text role="heading" variant="card" numberOfLines={1}>
          {title}
        </Text>
        <Text variant={isTablet ? 'body' : 'caption'} numberOfLines={1}>
          {[difficultyLabel, rate !== 1 && `${formatPercent(rate)} speed`, sectionName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.score}>
        {isStepMode ? (
          <Badge label="Note-by-note" icon="footsteps" color={colors.label} />
        ) : (
          <LiveScore session={session} />
        )}
      </View>
    </View>
  );
}

function LiveScore({ session }: { session: PracticeSession }): ReactElement {
  const { isTablet } = useWindowLayout();
  const { score, counts, accuracy } = useSessionState(session, (state) => state.stats);
  const scoreText = formatInteger(score);
  const accuracyText = getNoteCount(counts) === 0 ? '–' : formatPercent(accuracy);
  return (
    <>
      <Text aria-label={`Current score: ${scoreText}`} variant={isTablet ? 'display' : 'header'} isNumeric>
        {scoreText}
      </Text>
      <Text aria-label={`Current accuracy: ${accuracyText}`} variant={isTablet ? 'body' : 'caption'} isNumeric>
        {accuracyText}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, pointerEvents: 'box-none' },
  titles: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', pointerEvents: 'none' },
  // On a phone in landscape the far end of the highway lies between the titles and the score.
  cornerTitles: { maxWidth: '21%' },
  score: {
    minHeight: TOUCH_TARGET_SIZE,
    marginLeft: 'auto',
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
