import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { LANE_IDS } from '@/lib/score/lanes';
import type { DrumPart } from '@/lib/score/score';
import { Highway } from '@/player/highway/highway';
import { NotationSheet } from '@/player/notation/notation-sheet';
import { KitPads } from '@/player/pads/kit-pads';
import type { PracticeSession } from '@/player/session/practice-session';
import { ControlGroup } from '@/player/stage/reveal-area';
import { StageCard } from '@/player/stage/stage-card';
import type { RecedingControls } from '@/player/stage/use-receding-controls';

import { OverviewRow } from './overview-row';
import { updateSheetView, useSheetViewStore, useSheetZoom } from './sheet-view-store';

/** The pads' share of the window height in portrait. In landscape they form one row. */
const PAD_HEIGHT_RATIO = 0.23;

type SheetStageProps = {
  session: PracticeSession;
  part: DrumPart;
  controls: RecedingControls;
  /** True while either view shows touch pads. */
  hasPads: boolean;
  /** The controls below the music. */
  children: ReactNode;
};

/** The music and the pads. Below a page the pads come last, so that they stay still when the controls recede. */
export function SheetStage({ session, part, controls, hasPads, children }: SheetStageProps): ReactElement {
  const { width, height, isShort } = useWindowLayout();
  const { view, scrollMode, isSightReading, isChart, hasTwoVoices, hasLaneColors } = useSheetViewStore();
  const { zoom } = useSheetZoom();
  const isNotation = view === 'notation';
  const padStyle = isShort
    ? styles.sidePads
    : { height: width > height ? width / LANE_IDS.length : height * PAD_HEIGHT_RATIO };
  const pads = isNotation && hasPads && <KitPads session={session} style={padStyle} />;

  return (
    <>
      <View style={styles.stage}>
        <StageCard
          session={session}
          controls={controls}
          heading={!isShort && <OverviewRow session={session} />}
          isFullWidth={!hasPads}
          containsPads={!isNotation && hasPads}
        >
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
              style={styles.music}
            />
          ) : (
            <Highway
              session={session}
              isSightReading={isSightReading}
              style={[styles.music, hasPads && styles.inset]}
            />
          )}
        </StageCard>
        {isShort && pads}
      </View>
      <ControlGroup controls={controls}>{children}</ControlGroup>
      {!isShort && pads}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  music: { flex: 1 },
  inset: { margin: SPACING.sm },
  sidePads: { width: '38%' },
});
