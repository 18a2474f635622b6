import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

import type { RecedingControls } from './use-receding-controls';

type RevealAreaProps = {
  controls: RecedingControls;
  /** Set while the area contains touch pads. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Reveals the controls on each touch inside it. The touch still reaches `children`. */
export function RevealArea({ controls, isDisabled, style, children }: RevealAreaProps): ReactElement {
  function handleTouchStart(): boolean {
    if (!isDisabled) controls.revealControls();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart} style={style}>
      {children}
    </View>
  );
}

/** A column of controls that is absent while they are receded. Using one of them keeps them visible. */
export function ControlGroup({
  controls,
  children,
}: Pick<RevealAreaProps, 'controls' | 'children'>): ReactElement | null {
  const { isShort } = useWindowLayout();
  if (controls.isReceded) return null;
  return (
    <RevealArea controls={controls} style={{ gap: isShort ? SPACING.sm : SPACING.md }}>
      {children}
    </RevealArea>
  );
}
