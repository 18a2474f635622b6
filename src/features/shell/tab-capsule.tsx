import { router, usePathname } from 'expo-router';
import { type ReactElement, type RefObject, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { FrostedPanel } from '@/components/ui/frosted-panel';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPRING_CONFIG, TAB_CAPSULE, TAB_RAIL_WIDTH } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

const TABS = [
  { href: '/', label: 'Home', icon: 'home' },
  { href: '/library', label: 'Library', icon: 'musical-notes' },
  { href: '/progress', label: 'Progress', icon: 'stats-chart' },
] as const;

const PADDING = 3;
/** The padding and the border on both sides. */
const FRAME_SIZE = 2 * (PADDING + 1);
const TAB_HEIGHT = TAB_CAPSULE.height - FRAME_SIZE;
const ROW_TAB_WIDTH = (TAB_CAPSULE.width - FRAME_SIZE) / TABS.length;
const RAIL_TAB_WIDTH = TAB_RAIL_WIDTH - FRAME_SIZE;

type TabCapsuleProps = { isVertical: boolean; blurTarget: RefObject<View | null> };

export function TabCapsule({ isVertical, blurTarget }: TabCapsuleProps): ReactElement {
  const colors = useColors();
  const pathname = usePathname();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // While another screen covers the tabs, the path matches none and the selection stays.
  const pathIndex = TABS.findIndex((tab) => tab.href === pathname);
  if (pathIndex !== -1 && pathIndex !== selectedIndex) setSelectedIndex(pathIndex);

  const width = isVertical ? RAIL_TAB_WIDTH : ROW_TAB_WIDTH;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isVertical ? 0 : selectedIndex * ROW_TAB_WIDTH, SPRING_CONFIG) },
      { translateY: withSpring(isVertical ? selectedIndex * TAB_HEIGHT : 0, SPRING_CONFIG) },
    ],
  }));
  const highlightColors = {
    backgroundColor: applyOpacity(colors.label, colors.themeName === 'dark' ? 0.06 : 0.04),
    borderColor: applyOpacity(colors.label, 0.16),
  };

  return (
    <FrostedPanel
      role="tablist"
      blurTarget={blurTarget}
      flexDirection={isVertical ? 'column' : 'row'}
      padding={PADDING}
      borderRadius={TAB_CAPSULE.height / 2}
    >
      <Animated.View style={[styles.highlight, { width }, highlightColors, slideStyle]} />
      {TABS.map(({ href, label, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? colors.primary : colors.labelMuted;
        return (
          <Touchable
            key={href}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              router.navigate(href);
            }}
            style={[styles.tab, { width }]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: PADDING,
    left: PADDING,
    height: TAB_HEIGHT,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  tab: { height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
