import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { OverviewTrack } from './overview-track';
import { RevealArea } from './reveal-area';
import type { RecedingControls } from './use-receding-controls';
import { useFramePadding } from '../player-frame';
import type { PracticeSession } from '../session/practice-session';

const OVERVIEW_HEIGHTS = { tablet: 6, phone: 4 };

type StageCardProps = {
  session: PracticeSession;
  controls: RecedingControls;
  /** Shown above the music. A slim overview replaces it while the controls are receded. */
  heading: ReactNode;
  /** Spans the safe area, also while stopped, so that Play does not change the line breaks. */
  isFullWidth: boolean;
  /** A touch then plays a drum and does not reveal the controls. */
  containsPads?: boolean;
  children: ReactNode;
};

/** The card that holds the music. It takes the height that the controls leave in `PlayerFrame`. */
export function StageCard(props: StageCardProps): ReactElement {
  const { session, controls, heading, isFullWidth, containsPads, children } = props;
  const overviewHeight = OVERVIEW_HEIGHTS[useWindowLayout().isTablet ? 'tablet' : 'phone'];
  const framePadding = useFramePadding();
  const isBorderless = isFullWidth && controls.isReceded;
  return (
    <RevealArea
      controls={controls}
      isDisabled={containsPads}
      style={{ flex: 1, marginHorizontal: isFullWidth ? -framePadding : 0 }}
    >
      <Card
        flex={1}
        padding={0}
        {...(isFullWidth && { borderLeftWidth: 0, borderRightWidth: 0, borderRadius: 0 })}
        {...(isBorderless && { borderTopWidth: 0, borderBottomWidth: 0 })}
      >
        {controls.isReceded ? <OverviewTrack session={session} height={overviewHeight} /> : heading}
        {children}
      </Card>
    </RevealArea>
  );
}
