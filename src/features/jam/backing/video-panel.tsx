import { XStack } from '@tamagui/stacks';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { writeLog } from '@/logging/logger';
import { useSuspension } from '@/player/session/use-suspension';

const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const INACTIVE_STATES = {
  failed: {
    icon: 'cloud-offline',
    title: 'Needs internet',
    message: 'Check your connection and the link.',
    action: 'Retry',
  },
  suspended: {
    icon: 'pause-circle',
    title: 'Video stopped',
    message: 'Load it again when you’re ready.',
    action: 'Reload',
  },
} as const;

type VideoStatus = 'loading' | 'loaded' | keyof typeof INACTIVE_STATES;

export function VideoPanel({ url, onChangeLink }: { url: string; onChangeLink: () => void }): ReactElement {
  const colors = useColors();
  const { audioOutput, videoEmbed } = useServices();
  const { width, height, gutter, isTablet } = useWindowLayout();
  const [status, setStatus] = useState<VideoStatus>('loading');
  const maxHeight = height * MAX_WINDOW_HEIGHT_FRACTION;
  const panelHeight = Math.min((width - 2 * gutter) / ASPECT_RATIO, maxHeight);

  useLayoutEffect(() => {
    audioOutput.setMixingWithOthers(true);
    return () => audioOutput.setMixingWithOthers(false);
  }, [audioOutput]);
  // The app runs no script in the page, so only unmounting it is certain to silence it.
  useSuspension(() => setStatus((current) => (current === 'failed' ? current : 'suspended')));

  function handleError(reason: string): void {
    writeLog('warn', 'jam', `Loading the video page failed: ${reason}`);
    setStatus('failed');
  }

  if (status === 'loading' || status === 'loaded') {
    return (
      <Card alignSelf="center" width="100%" maxWidth={maxHeight * ASPECT_RATIO} height={panelHeight} padding={0}>
        <videoEmbed.VideoPage
          url={url}
          onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
          onError={handleError}
        />
        {status === 'loading' && (
          <ActivityIndicator
            aria-label="Loading video"
            size="large"
            color={colors.primary}
            style={[StyleSheet.absoluteFill, styles.spinner]}
          />
        )}
      </Card>
    );
  }

  const { icon, title, message, action } = INACTIVE_STATES[status];
  return (
    <Card height={panelHeight} padding={0}>
      <ScrollView contentContainerStyle={styles.message}>
        {isTablet && <Icon name={icon} size={48} color={colors.labelMuted} />}
        <Text role="alert" variant="section">
          {title}
        </Text>
        <Text isMuted align="center">
          {message}
        </Text>
        <XStack gap={SPACING.md} marginTop={SPACING.sm}>
          <Button label={action} icon="refresh" onPress={() => setStatus('loading')} />
          <Button label="Change link" variant="secondary" onPress={onChangeLink} />
        </XStack>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
});
