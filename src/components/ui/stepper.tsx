import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { clamp } from '@/lib/math';

import { IconButton } from './icon-button';
import { Text } from './text';

type StepperProps = {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  valueText: string;
  /** The least width of `valueText`. */
  valueWidth?: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper(props: StepperProps): ReactElement {
  const { label, value, valueText, valueWidth = 80, minimum, maximum, step = 1, onChange } = props;
  const addToValue = (difference: number): void => onChange(clamp(value + difference, minimum, maximum));
  return (
    <XStack alignItems="center" gap={SPACING.xs}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => addToValue(-step)}
      />
      <Text
        variant="card"
        isNumeric
        align="center"
        style={{ minWidth: valueWidth }}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {valueText}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => addToValue(step)}
      />
    </XStack>
  );
}
