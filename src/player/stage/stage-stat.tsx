import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** From this window width the caption stands beside the figure. */
const INLINE_CAPTION_MIN_WIDTH = 960;
/** Each holds "100 %", so that a changing figure does not move its neighbours. */
const MIN_WIDTHS = { inline: 210, tablet: 110, phone: 78 };
/** The figure on the right is a count, which leaves a phone's timing meter more room. */
const PHONE_COUNT_MIN_WIDTH = 52;

type StageStatProps = { label: string; value: string; align: 'left' | 'right' };

/** The largest figure that fits `StageBar`, whose height does not follow the system text size. */
export function StageStat({ label, value, align }: StageStatProps): ReactElement {
  const { width, isTablet } = useWindowLayout();
  const isInline = isTablet && width >= INLINE_CAPTION_MIN_WIDTH;
  const stackedVariant = isTablet ? 'page' : 'header';
  const phoneMinWidth = align === 'left' ? MIN_WIDTHS.phone : PHONE_COUNT_MIN_WIDTH;
  const style = isInline
    ? ({
        minWidth: MIN_WIDTHS.inline,
        flexDirection: align === 'left' ? 'row' : 'row-reverse',
        alignItems: 'baseline',
        gap: SPACING.sm,
      } as const)
    : { minWidth: isTablet ? MIN_WIDTHS.tablet : phoneMinWidth };
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant={isInline ? 'display' : stackedVariant} isNumeric align={align} allowFontScaling={false}>
        {value}
      </Text>
      <Text variant={isTablet ? 'body' : 'label'} weight="medium" isMuted align={align} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}
