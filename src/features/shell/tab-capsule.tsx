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
import { RADIUS, SPRING_CONFIG, TAB_CAPSULE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

const TABS = [
  { href: '/', label: 'Home', icon: 'home' },
  { href: '/library', label: 'Library', icon: 'musical-notes' },
  { href: '/progress', label: 'Progress', icon: 'stats-chart' },
] as const;

const PADDING = 3;
const BORDER_WIDTH = 1;
const TAB_WIDTH = (TAB_CAPSULE.width - 2 * (PADDING + BORDER_WIDTH)) / TABS.length;

export function TabCapsule({ blurTarget }: { blurTarget: RefObject<View | null> }): ReactElement {
  const colors = useColors();
  const pathname = usePathname();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // While another screen covers the tabs, the path matches none and the selection stays.
  const pathIndex = TABS.findIndex((tab) => tab.href === pathname);
  if (pathIndex !== -1 && pathIndex !== selectedIndex) setSelectedIndex(pathIndex);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * TAB_WIDTH, SPRING_CONFIG) }],
  }));
  const highlightColors = {
    backgroundColor: applyOpacity(colors.label, colors.themeName === 'dark' ? 0.09 : 0.04),
    borderColor: applyOpacity(colors.label, 0.16),
  };

  return (
    <FrostedPanel
      role="tablist"
      blurTarget={blurTarget}
      width={TAB_CAPSULE.width}
      height={TAB_CAPSULE.height}
      padding={PADDING}
      borderRadius={TAB_CAPSULE.height / 2}
    >
      <Animated.View style={[styles.highlight, highlightColors, slideStyle]} />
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
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text variant="label" color={color}>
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
    bottom: PADDING,
    left: PADDING,
    width: TAB_WIDTH,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  tab: { width: TAB_WIDTH, height: '100%', alignItems: 'center', justifyContent: 'center' },
});
