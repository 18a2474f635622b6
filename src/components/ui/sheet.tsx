import { XStack } from '@tamagui/stacks';
import { BlurView } from 'expo-blur';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SPACING, SPRING_CONFIG } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { IconButton } from './icon-button';
import { Text } from './text';
import { Toast } from './toast';
import { registerOpenSheet } from './toast-store';

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];
const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 90;
/** The height of a three-line toast and its margin. */
const TOAST_CLEARANCE = 96;

type SheetProps = {
  isOpen: boolean;
  /** Called by the close button, the backdrop, a downward drag and the Android back button. */
  onClose: () => void;
  /** Replaces `onClose` for the Android back button. */
  onBackPress?: () => void;
  title: string;
  /** Keeps `title` as the accessible name, for content that has its own heading. */
  isTitleHidden?: boolean;
  /** Ignores backdrop taps, for a sheet that opens while the user is still drumming. */
  ignoresBackdropPress?: boolean;
  maxWidth?: number;
  /** Drawn behind the content. */
  background?: ReactNode;
  /** Drawn over the whole window. */
  overlay?: ReactNode;
  /** A row of buttons that stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet on narrow screens and a centred dialog on wide ones.
 * iOS presents one sibling modal at a time, so a screen must never have two sheets open.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={props.onBackPress ?? props.onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <BlurView intensity={24} tint="dark" style={StyleSheet.absoluteFill} />
        <Pressable
          accessible={false}
          focusable={false}
          onPress={props.ignoresBackdropPress ? undefined : props.onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <SheetPanel {...props} />
        {props.overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  onClose,
  title,
  isTitleHidden,
  maxWidth = 560,
  background,
  footer,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const { height, isWide, isTablet, isShort, insets } = useWindowLayout();
  const [panelSize, handlePanelLayout] = useMeasuredSize();
  useEffect(() => registerOpenSheet(), []);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withSpring(0, { ...SPRING_CONFIG, overshootClamping: true })), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withSpring(0, SPRING_CONFIG));
    });
  const padding = isTablet ? SPACING.xl : SPACING.lg;
  const shapeStyle = isWide
    ? { maxWidth, marginBottom: insets.bottom + SPACING.md, borderRadius: RADIUS.xxl }
    : { paddingBottom: insets.bottom, borderTopLeftRadius: RADIUS.xxl, borderTopRightRadius: RADIUS.xxl };
  const surfaceStyle = {
    marginTop: insets.top + SPACING.md,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  const heightAbovePanel = (height - (panelSize?.height ?? height)) / (isWide ? 2 : 1) - insets.top;
  const isToastAbovePanel = heightAbovePanel >= TOAST_CLEARANCE;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { justifyContent: isWide ? 'center' : 'flex-end' }]}
    >
      <Animated.View onLayout={handlePanelLayout} style={[styles.panel, shapeStyle, surfaceStyle, offsetStyle]}>
        {background}
        <GestureDetector gesture={drag}>
          <View style={[styles.header, { paddingLeft: padding }, isTitleHidden && styles.floatingHeader]}>
            {!isTitleHidden && (
              <Text role="heading" variant="section" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
            )}
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={{ gap: SPACING.lg, padding, paddingTop: isTitleHidden ? padding : 0 }}
        >
          {children}
        </ScrollView>
        {!isToastAbovePanel && <Toast style={styles.inlineToast} />}
        {footer && (
          <XStack
            gap={SPACING.md}
            padding={isShort ? SPACING.md : padding}
            paddingTop={isShort ? SPACING.sm : SPACING.md}
            borderTopWidth={1}
            borderColor={colors.border}
          >
            {footer}
          </XStack>
        )}
      </Animated.View>
      {isToastAbovePanel && (
        <View style={[styles.toast, { top: insets.top + SPACING.sm }]}>
          <Toast />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: { width: '100%', flexShrink: 1, borderWidth: 1, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  floatingHeader: { position: 'absolute', right: 0, zIndex: 1 },
  toast: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  inlineToast: { margin: SPACING.sm },
  scroll: { flexGrow: 0 },
});
