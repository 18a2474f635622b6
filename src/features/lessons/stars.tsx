import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { MAX_LESSON_STARS } from '@/lib/progress/lesson-rewards';

const STAR_COLORS = { dark: '#FFC53D', paper: '#D98E00' };
const STAR_INTERVAL_MS = 220;

type StarsProps = { count: number; size: number; isAnimated?: boolean };

export function Stars({ count, size, isAnimated }: StarsProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} of ${MAX_LESSON_STARS} stars`}
      style={{ flexDirection: 'row', gap: size / 8 }}
    >
      {Array.from({ length: MAX_LESSON_STARS }, (_, index) => {
        const emptyStar = <Icon key={index} name="star" size={size} color={applyOpacity(colors.labelMuted, 0.28)} />;
        const earnedStar = <Icon key={index} name="star" size={size} color={STAR_COLORS[colors.themeName]} />;
        if (index >= count) return emptyStar;
        if (!isAnimated) return earnedStar;
        return (
          <View key={index}>
            {emptyStar}
            <Animated.View entering={ZoomIn.delay((index + 1) * STAR_INTERVAL_MS)} style={StyleSheet.absoluteFill}>
              {earnedStar}
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}
