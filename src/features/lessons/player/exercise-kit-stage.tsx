import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Exercise } from '@/lib/lessons/exercise';
import type { PracticeSession } from '@/player/session/practice-session';
import { StageCard } from '@/player/stage/stage-card';
import type { RecedingControls } from '@/player/stage/use-receding-controls';

import { ExerciseInstruction } from './exercise-instruction';
import { ExerciseNotation } from './exercise-notation';

/** The drummer reads from behind the kit, so the staff is larger than in the sheet player. */
const ZOOMS = { tablet: 1.35, phone: 1.15 };
/** The page's least share of the safe area during playback. */
const PAGE_HEIGHT_RATIO = 0.85;

type ExerciseKitStageProps = {
  exercise: Exercise;
  session: PracticeSession;
  controls: RecedingControls;
  /** Shown below the instruction on a phone in portrait, whose header has no room for it. */
  chip: ReactNode;
};

/** The exercise while a kit is connected: a page of music takes the space of the pads. */
export function ExerciseKitStage({ exercise, session, controls, chip }: ExerciseKitStageProps): ReactElement {
  const colors = useColors();
  const { height, insets, isTablet, isShort } = useWindowLayout();
  const pageZoom = isTablet ? ZOOMS.tablet : ZOOMS.phone;
  const instruction = (
    <YStack
      gap={SPACING.sm}
      paddingHorizontal={isTablet ? SPACING.xl : SPACING.lg}
      paddingVertical={isTablet ? SPACING.lg : SPACING.sm}
      borderBottomWidth={1}
      borderColor={colors.border}
    >
      <ExerciseInstruction exercise={exercise} isRow={isTablet || isShort} />
      {!isTablet && !isShort && chip}
    </YStack>
  );
  return (
    <StageCard session={session} controls={controls} heading={instruction} isFullWidth>
      <ExerciseNotation
        exercise={exercise}
        session={session}
        pageZoom={isShort ? undefined : pageZoom}
        pageHeight={PAGE_HEIGHT_RATIO * (height - insets.top - insets.bottom)}
        style={{ flex: 1 }}
      />
    </StageCard>
  );
}
