import { BlurTargetView } from 'expo-blur';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RESUME_BAR, SPACING, TAB_CAPSULE } from '@/constants/layout';
import { FloatingBarHeightContext } from '@/hooks/use-bottom-inset';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { ResumeBar } from './resume-bar';
import { TabCapsule } from './tab-capsule';
import { useResumeOffer } from './use-resume-offer';

export function TabLayout(): ReactElement {
  const { insets, gutter, isShort } = useWindowLayout();
  const blurTarget = useRef<View>(null);
  const resumeOffer = useResumeOffer();
  const bottomMargin = isShort ? SPACING.sm : TAB_CAPSULE.bottomMargin;
  // A phone in landscape has no height to spare, so its two bars share one row.
  const resumeBarHeight = resumeOffer && !isShort ? RESUME_BAR.height + RESUME_BAR.bottomMargin : 0;
  return (
    <FloatingBarHeightContext value={bottomMargin + TAB_CAPSULE.height + resumeBarHeight}>
      <BlurTargetView ref={blurTarget} style={styles.content}>
        <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />
      </BlurTargetView>
      <View
        style={[
          styles.floatingBars,
          {
            left: gutter,
            right: gutter,
            bottom: insets.bottom + bottomMargin,
            flexDirection: isShort ? 'row' : 'column',
          },
        ]}
      >
        {resumeOffer && <ResumeBar offer={resumeOffer} blurTarget={blurTarget} />}
        <TabCapsule blurTarget={blurTarget} />
      </View>
    </FloatingBarHeightContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  floatingBars: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: RESUME_BAR.bottomMargin,
    pointerEvents: 'box-none',
  },
});
