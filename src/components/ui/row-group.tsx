import { YStack } from '@tamagui/stacks';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Card } from './card';
import { Text } from './text';

type RowGroupProps = { title?: string; footer?: string; children: ReactNode };

/** A settings card whose rows are separated by inset dividers. */
export function RowGroup({ title, footer, children }: RowGroupProps): ReactElement {
  const colors = useColors();
  const captionStyle = { paddingHorizontal: SPACING.lg };
  return (
    <YStack gap={SPACING.sm}>
      {title ? (
        <Text role="heading" variant="caption" weight="semibold" isMuted style={captionStyle}>
          {title}
        </Text>
      ) : null}
      <Card padding={0} borderRadius={RADIUS.lg}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <YStack height={1} marginLeft={SPACING.lg} backgroundColor={colors.border} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer ? (
        <Text variant="caption" isMuted style={captionStyle}>
          {footer}
        </Text>
      ) : null}
    </YStack>
  );
}
