import { YStack } from '@tamagui/stacks';
import { type Href, router } from 'expo-router';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, RESUME_BAR, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { ResumeOffer } from './use-resume-offer';

type ResumeBarProps = { offer: ResumeOffer; isVertical: boolean; blurTarget: RefObject<View | null> };

export function ResumeBar({ offer, isVertical, blurTarget }: ResumeBarProps): ReactElement {
  return (
    <Touchable
      aria-label={`Resume ${offer.title}`}
      accessibilityHint={offer.subtitle}
      onPress={() => router.navigate(offer.path as Href)}
      style={styles.bar}
    >
      {isVertical ? (
        <FrostedPanel
          blurTarget={blurTarget}
          flexDirection="column"
          gap={SPACING.xs}
          paddingHorizontal={SPACING.xs}
          paddingVertical={SPACING.md}
          borderRadius={RADIUS.xxl}
        >
          <PlayIcon />
          <Text variant="label" align="center" numberOfLines={3} allowFontScaling={false}>
            {offer.title}
          </Text>
        </FrostedPanel>
      ) : (
        <FrostedPanel
          blurTarget={blurTarget}
          height={RESUME_BAR.height}
          gap={SPACING.md}
          paddingHorizontal={9}
          borderRadius={RESUME_BAR.height / 2}
        >
          <Artwork seed={offer.title} size={40} radius={20} />
          <YStack flex={1}>
            <Text weight="semibold" numberOfLines={1}>
              {offer.title}
            </Text>
            <Text variant="label" weight="medium" isMuted numberOfLines={1}>
              {offer.subtitle}
            </Text>
          </YStack>
          <PlayIcon />
        </FrostedPanel>
      )}
    </Touchable>
  );
}

function PlayIcon(): ReactElement {
  const colors = useColors();
  return (
    <YStack
      width={40}
      height={40}
      alignItems="center"
      justifyContent="center"
      borderRadius={RADIUS.pill}
      backgroundColor={colors.primaryTint}
    >
      <Icon name="play" size={18} color={colors.primary} />
    </YStack>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%', maxWidth: RESUME_BAR.maxWidth } });
