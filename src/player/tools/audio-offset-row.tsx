import type { ReactElement } from 'react';

import { SliderRow } from '@/components/ui/slider-row';

const MAX_AUDIO_OFFSET_MS = 300;

type AudioOffsetRowProps = {
  /** The song's `EngineSettings.recordingOffsetMs`; a positive value plays the recording earlier. */
  offsetMs: number;
  onChange: (offsetMs: number) => void;
};

export function AudioOffsetRow({ offsetMs, onChange }: AudioOffsetRowProps): ReactElement {
  return (
    <SliderRow
      title="Audio offset"
      subtitle="For this song. Raise it if the music comes after the notes"
      icon="musical-notes"
      value={offsetMs}
      valueText={`${offsetMs > 0 ? '+' : ''}${offsetMs} ms`}
      minimum={-MAX_AUDIO_OFFSET_MS}
      maximum={MAX_AUDIO_OFFSET_MS}
      step={5}
      onChange={onChange}
    />
  );
}
