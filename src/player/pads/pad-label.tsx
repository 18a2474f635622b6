import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Frame } from '@/components/ui/drawing';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

type PadLabelProps = {
  /** The accessible name is "<name> pad". */
  name: string;
  frame: Frame;
  /** Called when a screen reader activates the pad. Fingers go through `TouchSurface`. */
  onActivate?: () => void;
  children?: ReactNode;
};

/** Positions a drawn pad's caption and exposes the pad to screen readers. */
export function PadLabel({ name, frame, onActivate, children }: PadLabelProps): ReactElement {
  return (
    <View
      accessible
      role={onActivate ? 'button' : 'img'}
      aria-label={`${name} pad`}
      accessibilityActions={onActivate && ACTIVATE_ACTIONS}
      onAccessibilityAction={onActivate}
      style={[styles.label, { left: frame.x, top: frame.y, width: frame.width, height: frame.height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' } });
