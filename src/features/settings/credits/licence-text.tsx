import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';

type TextState = { status: 'loading' | 'failed' } | { status: 'loaded'; text: string };

/** Reads and shows the text asset `moduleId`. */
export function LicenceText({ moduleId }: { moduleId: number }): ReactNode {
  const colors = useColors();
  const { fileStore } = useServices();
  const [state, setState] = useState<TextState>({ status: 'loading' });
  useEffect(() => {
    fileStore.readAsset(moduleId).then(
      (bytes) => setState({ status: 'loaded', text: new TextDecoder().decode(bytes).trim() }),
      () => setState({ status: 'failed' }),
    );
  }, [fileStore, moduleId]);

  if (state.status === 'failed')
    return <Notice tone="error" message="The licence couldn’t be read. Free up some storage and open it again." />;
  if (state.status !== 'loaded') return <ActivityIndicator color={colors.primary} />;
  return state.text.split('\n\n').map((paragraph, index) => (
    <Text key={index} variant="caption" isMuted>
      {paragraph}
    </Text>
  ));
}
