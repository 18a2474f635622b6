import { XStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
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
/** An enlarged page takes this many times the height of the pads. */
const ENLARGED_FLEX = 2.5;
const LOAD_TIMEOUT_MS = 20_000;
const INACTIVE_STATES = {
  failed: {
    icon: 'cloud-offline',
    title: 'Needs internet',
    message: 'Check your connection and the link. The page must support https.',
    action: 'Retry',
  },
  timedOut: {
    icon: 'cloud-offline',
    title: 'Needs internet',
    message: 'The page didn’t answer. Check your connection and the link.',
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

type VideoPanelProps = { url: string; isEnlarged: boolean; onChangeLink: () => void };

export function VideoPanel({ url, isEnlarged, onChangeLink }: VideoPanelProps): ReactElement {
  const colors = useColors();
  const { audioOutput, videoEmbed } = useServices();
  const { width, height, gutter, isTablet } = useWindowLayout();
  const [status, setStatus] = useState<VideoStatus>('loading');
  const maxHeight = height * MAX_WINDOW_HEIGHT_FRACTION;
  const panelHeight = Math.min((width - 2 * gutter) / ASPECT_RATIO, maxHeight);
  const sizeProps = isEnlarged ? { flex: ENLARGED_FLEX } : { height: panelHeight };
  const maxPageWidth = isEnlarged ? undefined : maxHeight * ASPECT_RATIO;

  useLayoutEffect(() => {
    audioOutput.setMixingWithOthers(true);
    return () => audioOutput.setMixingWithOthers(false);
  }, [audioOutput]);
  // The app runs no script in the page, so only unmounting it is certain to silence it.
  useSuspension(() => setStatus((current) => (current in INACTIVE_STATES ? current : 'suspended')));
  useEffect(() => {
    if (status !== 'loading') return;
    const timeout = setTimeout(() => {
      writeLog('warn', 'jam', `The video page did not load within ${LOAD_TIMEOUT_MS} ms`);
      setStatus('timedOut');
    }, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  function handleError(reason: string): void {
    writeLog('warn', 'jam', `Loading the video page failed: ${reason}`);
    setStatus('failed');
  }

  if (status === 'loading' || status === 'loaded') {
    return (
      <Card alignSelf="center" width="100%" maxWidth={maxPageWidth} {...sizeProps} padding={0}>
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
    <Card {...sizeProps} padding={0}>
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
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
