import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';

type RecordChipProps = { isRecording: boolean; isIconOnly: boolean; onStart: () => void; onStop: () => void };

export function RecordChip({ isRecording, isIconOnly, onStart, onStop }: RecordChipProps): ReactElement {
  const colors = useColors();
  return (
    <Chip
      label={isRecording ? 'Stop' : 'Record'}
      accessibilityLabel={isRecording ? 'Stop recording' : 'Record'}
      icon={isRecording ? 'stop' : 'ellipse'}
      iconColor={colors.miss}
      isIconOnly={isIconOnly}
      onPress={isRecording ? onStop : onStart}
    />
  );
}
