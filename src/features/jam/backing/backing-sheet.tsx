import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import type { JamLayout } from '@/lib/jam/jam-layout';

import { updateJamLayout, updateJamOptions, useJamLayoutStore, useJamOptionsStore } from '../jam-stores';
import { TrackPicker } from './track-picker';
import { VideoLinkForm } from './video-link-form';

const SOURCE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'audio', label: 'Local audio file' },
  { value: 'video', label: 'Video link' },
] as const;

type BackingSource = (typeof SOURCE_OPTIONS)[number]['value'];

export function BackingSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const backingSource = useJamOptionsStore((options) => options.backingSource);
  const { backingItemId, videoUrl } = useJamLayoutStore();
  // Held here, so that closing the sheet keeps a partly typed link.
  const [linkText, setLinkText] = useState(videoUrl ?? '');
  // The backing continues while the user only looks at another source.
  const [viewedSource, setViewedSource] = useState<BackingSource | null>(null);
  const source = viewedSource ?? backingSource;

  function viewSource(value: BackingSource): void {
    setViewedSource(value);
    if (value === 'none') updateJamOptions({ backingSource: value });
  }

  function closeSheet(): void {
    setViewedSource(null);
    onClose();
  }

  function chooseBacking(backing: Pick<JamLayout, 'backingItemId' | 'videoUrl'>): void {
    updateJamLayout(backing);
    updateJamOptions({ backingSource: source });
    closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title="Backing">
      <SegmentedControl label="Backing source" options={SOURCE_OPTIONS} value={source} onChange={viewSource} />
      {source === 'none' && (
        <EmptyState
          icon="hand-left"
          title="Just you and the kit"
          message="Hit the middle of a pad for an accent, or its edge for a ghost note."
        />
      )}
      {source === 'audio' && (
        <TrackPicker
          selectedId={backingSource === 'audio' ? backingItemId : undefined}
          onChoose={(id) => chooseBacking({ backingItemId: id })}
        />
      )}
      {source === 'video' && (
        <VideoLinkForm
          text={linkText}
          onChangeText={setLinkText}
          onSubmit={(url) => chooseBacking({ videoUrl: url })}
        />
      )}
    </Sheet>
  );
}
