import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { updatePlayerOptions, usePlayerOptionsStore } from '@/stores/player-options-store';

import type { LaneChoice } from '../lane-variants';

function chooseLanes(choice: Partial<LaneChoice>): void {
  updatePlayerOptions({ ...choice, hasChosenLanes: true });
}

/** The highway's layouts for the current input. */
export function LaneOptions(): ReactElement {
  const isKitConnected = useIsKitConnected();
  const options = usePlayerOptionsStore();
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Lanes" />
      <RowGroup>
        {isKitConnected ? (
          <SwitchRow
            title="Kick as a bar"
            subtitle="Kick notes run across the whole highway"
            icon="remove"
            value={options.showsKickBar}
            onChange={(showsKickBar) => updatePlayerOptions({ showsKickBar })}
          />
        ) : (
          <SwitchRow
            title="Four wide lanes"
            subtitle="Cymbals, snare, kick and toms. Own bests"
            icon="hand-left"
            value={options.hasWideLanes}
            onChange={(hasWideLanes) => chooseLanes({ hasWideLanes })}
          />
        )}
        <SwitchRow
          title="Automatic kick"
          subtitle="The app plays the kick. Own bests"
          icon="sparkles"
          value={options.isKickAutomatic}
          onChange={(isKickAutomatic) => chooseLanes({ isKickAutomatic })}
        />
      </RowGroup>
    </YStack>
  );
}

/** Offers the layout for thumbs on a phone without a kit, until the user has chosen a layout. */
export function LaneSuggestion(): ReactElement | null {
  const { isTablet } = useWindowLayout();
  const isKitConnected = useIsKitConnected();
  const hasChosenLanes = usePlayerOptionsStore((options) => options.hasChosenLanes);
  if (isTablet || isKitConnected || hasChosenLanes) return null;
  return (
    <Notice icon="hand-left" message="Playing with thumbs? Four wide lanes and an automatic kick are easier.">
      <Chip label="Use them" onPress={() => chooseLanes({ hasWideLanes: true, isKickAutomatic: true })} />
    </Notice>
  );
}
