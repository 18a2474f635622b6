import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Toast, type ToastSize } from '@/components/ui/toast';
import { useToastStore } from '@/components/ui/toast-store';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout, type WindowLayout } from '@/hooks/use-window-layout';

import { getFloatingBarLayout } from './floating-bar-layout';
import { useResumeOffer } from './use-resume-offer';

/** The Play button and its largest bottom padding. */
const SONG_SETUP_FOOTER_HEIGHT = 48 + SPACING.xl;

/** Shows the current toast over the focused route, unless a sheet is open and shows it. */
export function ScreenToast(): ReactElement | null {
  const isVisible = useToastStore((state) => state.message !== null && state.openSheetCount === 0);
  const [firstSegment] = useSegments();
  if (!isVisible) return null;
  return firstSegment === 'play' ? <PlayerToast /> : <PageToast routeSegment={firstSegment} />;
}

/** On a phone in landscape the highway starts 24 points below the top edge. */
function getPlayerToastLayout({ isTablet, isShort }: WindowLayout): { size: ToastSize; marginTop: number } {
  if (isTablet) return { size: 'bar', marginTop: SPACING.sm };
  return isShort ? { size: 'strip', marginTop: 2 } : { size: 'narrowBar', marginTop: SPACING.sm };
}

/** Lies in the top bar between its first and last button, the only area of a player without notes or pads. */
function PlayerToast(): ReactElement {
  const layout = useWindowLayout();
  const { size, marginTop } = getPlayerToastLayout(layout);
  const top = layout.insets.top + marginTop;
  return (
    <View style={[styles.playerContainer, { top, paddingHorizontal: layout.gutter + TOUCH_TARGET_SIZE }]}>
      <Toast size={size} />
    </View>
  );
}

/** Lies at the bottom of the page, above the floating bars, a footer and the keyboard. */
function PageToast({ routeSegment }: { routeSegment: string }): ReactElement {
  const { insets, gutter, isShort } = useWindowLayout();
  const hasResumeBar = useResumeOffer() !== null;
  const footer = { height: routeSegment === 'song' ? SONG_SETUP_FOOTER_HEIGHT : 0, width: 0 };
  const bars = routeSegment === '(tabs)' ? getFloatingBarLayout(isShort, hasResumeBar) : footer;
  const margins = {
    marginBottom: insets.bottom + bars.height + SPACING.md,
    marginLeft: gutter + bars.width,
    marginRight: gutter,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.pageContainer]}>
      <View style={[styles.pageToast, margins]}>
        <Toast />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  playerContainer: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  pageContainer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  pageToast: { alignItems: 'center', pointerEvents: 'box-none' },
});
