import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StaticCanvas } from '@/components/ui/static-canvas';

import { type PreviewOptions, usePreviewDrawing } from './use-preview-drawing';

type NotationPreviewProps = PreviewOptions & {
  /** Describes the notation to screen readers; without it the notation is decorative. */
  label?: string;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

/** The opening bars of a score, scaled to fit. */
export function NotationPreview({ label, style, ...options }: NotationPreviewProps): ReactElement {
  const drawPreview = usePreviewDrawing(options);
  return <StaticCanvas draw={drawPreview} label={label} style={style} />;
}
