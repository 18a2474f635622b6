import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatPercent } from '@/lib/format-text';
import { constrainPad, type PlacedPad, type StageSize } from '@/lib/jam/pad-geometry';

import { getCircleStyle } from './get-circle-style';
import { getVoiceLabel } from './get-voice-label';

/** Points per screen reader action. */
const STEP = 20;
const PAD_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', field: 'x', change: -STEP },
  { name: 'moveRight', label: 'Move right', field: 'x', change: STEP },
  { name: 'moveUp', label: 'Move up', field: 'y', change: -STEP },
  { name: 'moveDown', label: 'Move down', field: 'y', change: STEP },
  { name: 'enlarge', label: 'Make bigger', field: 'diameter', change: STEP },
  { name: 'shrink', label: 'Make smaller', field: 'diameter', change: -STEP },
] as const;
const ACCESSIBILITY_ACTIONS = PAD_ACTIONS.map(({ name, label }) => ({ name, label }));
const MIN_DRAG_DISTANCE = 4;

type PadHandlesProps = {
  /** The stored pad, which each gesture starts from. */
  pad: PlacedPad;
  displayedPad: PlacedPad;
  stage: StageSize;
  isSelected: boolean;
  onSelect: () => void;
  /** Reports the pad during a gesture, and null when the gesture ends or is cancelled. */
  onDraft: (pad: PlacedPad | null) => void;
  onCommit: (pad: PlacedPad) => void;
};

function describePlacement({ x, y, diameter }: PlacedPad, { width, height }: StageSize): string {
  return `${formatPercent(x / width)} across, ${formatPercent(y / height)} down, size ${Math.round(diameter)}`;
}

/** The edit controls of one pad: drag it to move, drag its handle to resize, or use screen reader actions. */
export function PadHandles(props: PadHandlesProps): ReactElement {
  const { pad, displayedPad, stage, isSelected, onSelect, onDraft, onCommit } = props;
  const colors = useColors();

  function createDrag(applyTranslation: (translationX: number, translationY: number) => PlacedPad): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin(onSelect)
      .onUpdate(({ translationX, translationY }) => onDraft(applyTranslation(translationX, translationY)))
      .onEnd(({ translationX, translationY }, isCompleted) => {
        if (isCompleted) onCommit(applyTranslation(translationX, translationY));
      })
      .onFinalize(() => onDraft(null));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect();
    const action = PAD_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const editedPad = constrainPad({ ...pad, [action.field]: pad[action.field] + action.change }, stage);
    onCommit(editedPad);
    AccessibilityInfo.announceForAccessibility(describePlacement(editedPad, stage));
  }

  // The handle faces the middle of the stage, so that it is on screen and has room to be dragged outwards.
  const directionX = pad.x > stage.width / 2 ? -Math.SQRT1_2 : Math.SQRT1_2;
  const directionY = pad.y > stage.height / 2 ? -Math.SQRT1_2 : Math.SQRT1_2;
  // On a small pad the handle moves off the rim, so that the pad itself can still be dragged.
  const handleDistance = Math.max(displayedPad.diameter / 2, TOUCH_TARGET_SIZE);
  const handleStyle = getCircleStyle({
    x: displayedPad.x + directionX * handleDistance,
    y: displayedPad.y + directionY * handleDistance,
    diameter: TOUCH_TARGET_SIZE,
  });
  const moveGesture = createDrag((x, y) => ({ ...pad, x: pad.x + x, y: pad.y + y }));
  const resizeGesture = createDrag((x, y) => ({
    ...pad,
    diameter: pad.diameter + 2 * (x * directionX + y * directionY),
  }));
  const name = `${getVoiceLabel(pad.voice)} pad`;

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View
          accessible
          role="radio"
          aria-label={name}
          aria-checked={isSelected}
          accessibilityHint={describePlacement(pad, stage)}
          accessibilityActions={[{ name: 'activate' }, ...ACCESSIBILITY_ACTIONS]}
          onAccessibilityAction={handleAccessibilityAction}
          onAccessibilityTap={onSelect}
          style={[
            getCircleStyle(displayedPad),
            isSelected && { backgroundColor: colors.primaryTint, boxShadow: `0 0 0 4px ${colors.primary}` },
          ]}
        />
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={resizeGesture}>
          <View aria-label={`Resize ${name}`} importantForAccessibility="no" style={[handleStyle, styles.handle]}>
            <View
              style={[styles.knob, { backgroundColor: colors.primary }, directionX === directionY && styles.mirrored]}
            >
              <Icon name="resize" size={18} color={colors.onPrimary} />
            </View>
          </View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { zIndex: 1, alignItems: 'center', justifyContent: 'center' },
  knob: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  mirrored: { transform: [{ scaleX: -1 }] },
});
