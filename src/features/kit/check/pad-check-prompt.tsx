import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

type PadCheckPromptProps = { buttons: ReactNode; children: ReactNode };

/** The content of the pad check's card. Only `children` scrolls, so `buttons` is always visible. */
export function PadCheckPrompt({ buttons, children }: PadCheckPromptProps): ReactElement {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="center" gap={SPACING.sm}>
        {buttons}
      </XStack>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm } });
