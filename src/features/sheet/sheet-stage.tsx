import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { LANE_IDS } from '@/lib/score/lanes';
import type { DrumPart } from '@/lib/score/score';
import { CountInOverlay } from '@/player/count-in-overlay';
import { Highway } from '@/player/highway/highway';
import { NotationSheet } from '@/player/notation/notation-sheet';
import { KitPads } from '@/player/pads/kit-pads';
import type { PracticeSession } from '@/player/session/practice-session';
import { SkipOutroButton } from '@/player/skip-outro-button';
import { SessionKitControl } from '@/player/tools/kit-control';

import { RunStatus } from './run-status';
import { TRANSPORT_HEIGHT } from './sheet-transport';
import { updateSheetView, useSheetViewStore } from './sheet-view-store';
import { SkipIntroButton } from './skip-intro-button';

/** The pads' share of the window height in portrait. In landscape they form one row. */
const PAD_HEIGHT_RATIO = 0.23;

type SheetStageProps = {
  session: PracticeSession;
  part: DrumPart;
  hasPads: boolean;
  hasKitControl: boolean;
  transport: ReactNode;
};

/** The music, the pads and the transport. On a tablet without pads, the transport floats over the page. */
export function SheetStage({ session, part, hasPads, hasKitControl, transport }: SheetStageProps): ReactElement {
  const { width, height, isTablet, isShort } = useWindowLayout();
  const { view, scrollMode, zoom, isSightReading, isChart, hasTwoVoices, hasLaneColors } = useSheetViewStore();
  const isNotation = view === 'notation';
  const isTransportFloating = isNotation && isTablet && !hasPads;
  const padStyle = isShort
    ? styles.sidePads
    : { height: width > height ? width / LANE_IDS.length : height * PAD_HEIGHT_RATIO };

  return (
    <>
      <View style={[styles.stage, { flexDirection: isShort ? 'row' : 'column' }]}>
        <Card flex={1} padding={0}>
          <RunStatus session={session} />
          {isNotation ? (
            <NotationSheet
              session={session}
              part={part}
              isChart={isChart}
              hasTwoVoices={hasTwoVoices}
              hasLaneColors={hasLaneColors}
              scrollMode={scrollMode}
              zoom={zoom}
              onZoomChange={(value) => updateSheetView({ zoom: value })}
              isSightReading={isSightReading}
              bottomInset={isTransportFloating ? TRANSPORT_HEIGHT + SPACING.sm : 0}
              style={styles.notation}
            />
          ) : (
            <Highway session={session} isSightReading={isSightReading} style={styles.highway} />
          )}
          <View style={styles.floatingControls}>
            {isNotation && <SkipIntroButton session={session} style={styles.notationSkip} />}
            {isNotation && <SkipOutroButton session={session} style={styles.notationSkip} />}
            {hasKitControl && <SessionKitControl session={session} />}
            {isTransportFloating && transport}
          </View>
          {!isNotation && <SkipIntroButton session={session} style={styles.highwaySkip} />}
          {!isNotation && <SkipOutroButton session={session} style={styles.highwaySkip} />}
          <CountInOverlay session={session} />
        </Card>
        {isNotation && hasPads && <KitPads session={session} style={padStyle} />}
      </View>
      {!isTransportFloating && transport}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: SPACING.sm },
  notation: { flex: 1 },
  highway: { flex: 1, margin: SPACING.sm },
  notationSkip: { alignSelf: 'center' },
  // The highway's pads are at the bottom of the card.
  highwaySkip: { position: 'absolute', top: '20%', alignSelf: 'center' },
  sidePads: { width: '38%' },
  floatingControls: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
