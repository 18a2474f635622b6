import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';

import { updateSheetView, useSheetViewStore } from './sheet-view-store';

const VIEWS = [
  { value: 'notation', label: 'Notation' },
  { value: 'highway', label: 'Highway' },
] as const;
const SCROLL_MODES = [
  { value: 'page', label: 'Page' },
  { value: 'scroll', label: 'Scroll' },
] as const;

export function ViewSwitch({ isCompact }: { isCompact?: boolean }): ReactElement {
  const view = useSheetViewStore((state) => state.view);
  if (!isCompact)
    return (
      <SegmentedControl
        label="View"
        options={VIEWS}
        value={view}
        onChange={(value) => updateSheetView({ view: value })}
      />
    );
  if (view === 'highway')
    return (
      <IconButton
        icon="musical-notes-outline"
        label="Show notation"
        onPress={() => updateSheetView({ view: 'notation' })}
      />
    );
  return (
    <IconButton
      icon="game-controller-outline"
      label="Show highway"
      onPress={() => updateSheetView({ view: 'highway' })}
    />
  );
}

export function ScrollModeSwitch(): ReactElement {
  const scrollMode = useSheetViewStore((state) => state.scrollMode);
  return (
    <SegmentedControl
      label="Page turning"
      options={SCROLL_MODES}
      value={scrollMode}
      onChange={(value) => updateSheetView({ scrollMode: value })}
    />
  );
}
