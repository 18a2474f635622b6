import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { PageHeader, type PageHeaderProps } from './page-header';
import { ScreenToast } from './toast';
import { useHasScreenToast } from './toast-store';

type PageProps = PageHeaderProps & {
  /** Centres the header and content in a column of at most this width. */
  maxWidth?: number;
  /** False for a page whose content is a list; that list pads its end with `useBottomInset`. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The frame of every screen that is not a player: safe areas, a large title and scrolling content. */
export function Page(props: PageProps): ReactElement {
  const { title, subtitle, hasBackButton, actions, maxWidth = Infinity, isScrollable = true, children } = props;
  const colors = useColors();
  const { width, gutter, insets, isTablet, isShort } = useWindowLayout();
  const paddingBottom = useBottomInset();
  const paddingHorizontal = Math.max(gutter, (width - maxWidth) / 2);
  const paddingTop = Math.max(insets.top + SPACING.md, isTablet ? SPACING.xxl : SPACING.md);
  return (
    <YStack flex={1} paddingTop={paddingTop} backgroundColor={colors.background}>
      <YStack paddingHorizontal={paddingHorizontal} paddingBottom={isShort ? SPACING.sm : SPACING.lg}>
        <PageHeader title={title} subtitle={subtitle} hasBackButton={hasBackButton} actions={actions} />
      </YStack>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: isTablet ? SPACING.xl : SPACING.lg, paddingHorizontal, paddingBottom }}
        >
          {children}
        </ScrollView>
      ) : (
        <YStack flex={1} gap={isShort ? SPACING.sm : SPACING.md} paddingHorizontal={paddingHorizontal}>
          {children}
        </YStack>
      )}
      <PageToast />
    </YStack>
  );
}

function PageToast(): ReactElement | null {
  const { gutter } = useWindowLayout();
  const marginBottom = useBottomInset() - SPACING.md;
  if (!useHasScreenToast()) return null;
  return (
    <KeyboardAvoidingView behavior="padding">
      <ScreenToast style={{ marginTop: SPACING.sm, marginBottom, marginHorizontal: gutter }} />
    </KeyboardAvoidingView>
  );
}
