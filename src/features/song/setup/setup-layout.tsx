import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

const MAX_CONTENT_WIDTH = 1080;

type SetupLayoutProps = {
  background: ReactNode;
  /** A row of icon buttons. */
  header: ReactNode;
  summary: ReactNode;
  /** Stays visible below the scrolling `children`. */
  footer: ReactNode;
  children: ReactNode;
};

/** One scrolling column in portrait. In landscape, `header` and `summary` have a column of their own. */
export function SetupLayout({ background, header, summary, footer, children }: SetupLayoutProps): ReactElement {
  const colors = useColors();
  const { width, height, gutter, insets, isTablet, isShort } = useWindowLayout();
  const isLandscape = width > height;
  const gap = isTablet ? SPACING.xl : SPACING.lg;
  const sidePadding = Math.max(gutter, (width - MAX_CONTENT_WIDTH) / 2);
  const columnPadding = { paddingLeft: isLandscape ? 0 : sidePadding, paddingRight: sidePadding };
  const summaryPadding = { paddingLeft: sidePadding, paddingRight: isLandscape ? 1.5 * gap : sidePadding };
  const contentStyle = { gap, paddingVertical: SPACING.md };
  const headerRow = (
    <XStack justifyContent="space-between" {...summaryPadding}>
      {header}
    </XStack>
  );

  return (
    <YStack flex={1} backgroundColor={colors.background}>
      {background}
      <XStack flex={1} minHeight={0} marginTop={Math.max(insets.top + SPACING.md, isTablet ? SPACING.xxl : 0)}>
        {isLandscape && (
          <YStack width={sidePadding + (isTablet ? 0.41 : 0.46) * (width - 2 * sidePadding)}>
            {headerRow}
            <ScrollView contentContainerStyle={[contentStyle, summaryPadding]}>{summary}</ScrollView>
          </YStack>
        )}
        <YStack flex={1} flexBasis={0}>
          {!isLandscape && headerRow}
          <ScrollView style={styles.fill} contentContainerStyle={[contentStyle, columnPadding]}>
            {!isLandscape && summary}
            {children}
          </ScrollView>
          <YStack
            {...columnPadding}
            gap={SPACING.sm}
            paddingTop={SPACING.sm}
            paddingBottom={Math.max(insets.bottom, isShort ? SPACING.sm : gap)}
          >
            <ScreenToast />
            {footer}
          </YStack>
        </YStack>
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
