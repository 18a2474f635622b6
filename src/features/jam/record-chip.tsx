import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';

import type { JamRecording } from './use-jam-recording';

export function RecordChip({ recording }: { recording: JamRecording }): ReactElement {
  const { isRecording, startRecording, stopRecording } = recording;
  const colors = useColors();
  return (
    <Chip
      label={isRecording ? 'Stop' : 'Record'}
      accessibilityLabel={isRecording ? 'Stop recording' : 'Record'}
      icon={isRecording ? 'stop' : 'ellipse'}
      iconColor={colors.miss}
      onPress={isRecording ? stopRecording : startRecording}
    />
  );
}
