import { BlurTargetView } from 'expo-blur';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RESUME_BAR, SPACING, TAB_CAPSULE, TAB_RAIL_WIDTH } from '@/constants/layout';
import { FloatingBarHeightContext } from '@/hooks/use-bottom-inset';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { ResumeBar } from './resume-bar';
import { TabCapsule } from './tab-capsule';
import { useResumeOffer } from './use-resume-offer';

export function TabLayout(): ReactElement {
  const colors = useColors();
  const { insets, gutter, isShort } = useWindowLayout();
  const blurTarget = useRef<View>(null);
  const resumeOffer = useResumeOffer();
  const resumeBarHeight = resumeOffer ? RESUME_BAR.height + RESUME_BAR.bottomMargin : 0;
  // A phone in landscape has no height to spare, so its bars form a rail beside the content.
  const bars = isShort
    ? { height: 0, width: TAB_RAIL_WIDTH + SPACING.md }
    : { height: TAB_CAPSULE.bottomMargin + TAB_CAPSULE.height + resumeBarHeight, width: 0 };
  const barStyle = isShort
    ? [styles.rail, { left: gutter, top: insets.top + SPACING.md }]
    : { left: gutter, right: gutter, bottom: insets.bottom + TAB_CAPSULE.bottomMargin };
  return (
    <FloatingBarHeightContext value={bars.height}>
      <BlurTargetView ref={blurTarget} style={{ flex: 1, paddingLeft: bars.width, backgroundColor: colors.background }}>
        <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />
      </BlurTargetView>
      <View style={[styles.floatingBars, barStyle]}>
        {resumeOffer && <ResumeBar offer={resumeOffer} isVertical={isShort} blurTarget={blurTarget} />}
        <TabCapsule isVertical={isShort} blurTarget={blurTarget} />
      </View>
    </FloatingBarHeightContext>
  );
}

const styles = StyleSheet.create({
  floatingBars: { position: 'absolute', alignItems: 'center', gap: RESUME_BAR.bottomMargin, pointerEvents: 'box-none' },
  rail: { width: TAB_RAIL_WIDTH, flexDirection: 'column-reverse' },
});
