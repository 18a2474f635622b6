import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';

const NUDGE_MS = 10;

type BarPanelProps = {
  width?: number;
  barIndex: number;
  barCount: number;
  barLabel: string;
  /** The time of the bar's sync point, when it has one. */
  pointMs: number | undefined;
  onSelectBar: (barIndex: number) => void;
  onPlaceBar: () => void;
  onMovePoint: (recordingMs: number) => void;
  onRemovePoint: () => void;
};

/** Selects a bar, and adds, nudges or removes its sync point. */
export function BarPanel(props: BarPanelProps): ReactElement {
  const { barIndex, barCount, barLabel, pointMs, onSelectBar, onPlaceBar, onMovePoint, onRemovePoint } = props;
  const isDisabled = pointMs === undefined;
  const nudgePoint = (distanceMs: number): void => onMovePoint((pointMs ?? 0) + distanceMs);
  return (
    <Card width={props.width} padding={SPACING.md} gap={SPACING.sm} justifyContent="center">
      <XStack alignItems="center" gap={SPACING.md}>
        <Stepper
          label="bar"
          value={barIndex}
          valueText={`Bar ${barLabel}`}
          minimum={0}
          maximum={barCount - 1}
          onChange={onSelectBar}
        />
        <Button
          label="Place here"
          accessibilityLabel={`Place bar ${barLabel} here`}
          onPress={onPlaceBar}
          style={{ flex: 1 }}
        />
      </XStack>
      <XStack alignItems="center" gap={SPACING.sm}>
        <Text variant="caption" weight="semibold" isNumeric isMuted={isDisabled} style={{ flex: 1 }}>
          {isDisabled ? 'No sync point here' : `Synced at ${(pointMs / 1000).toFixed(2)} s`}
        </Text>
        <IconButton
          icon="play-back"
          label={`Nudge ${NUDGE_MS} ms earlier`}
          isDisabled={isDisabled}
          onPress={() => nudgePoint(-NUDGE_MS)}
        />
        <Text variant="label" isMuted>{`${NUDGE_MS} ms`}</Text>
        <IconButton
          icon="play-forward"
          label={`Nudge ${NUDGE_MS} ms later`}
          isDisabled={isDisabled}
          onPress={() => nudgePoint(NUDGE_MS)}
        />
        <IconButton icon="trash-outline" label="Remove sync point" isDisabled={isDisabled} onPress={onRemovePoint} />
      </XStack>
    </Card>
  );
}
