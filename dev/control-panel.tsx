import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { DevServices } from './create-dev-services';
import { FileControls } from './files/file-controls';
import { KitControls } from './kit/kit-controls';
import { NetworkControls } from './network/network-controls';

/** A drawer that controls the fakes. Its content stays mounted while closed, so the keyboard keeps playing. */
export function ControlPanel({ services }: { services: DevServices }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {!isOpen && (
        <Pressable
          role="button"
          aria-label="Open developer panel"
          hitSlop={{ left: 8 }}
          onPress={() => setIsOpen(true)}
          style={[styles.handle, { backgroundColor: colors.surfaceRaised }]}
        >
          <Icon name="chevron-back" size={12} color={colors.labelMuted} />
        </Pressable>
      )}
      <View
        style={[
          styles.drawer,
          {
            display: isOpen ? 'flex' : 'none',
            paddingTop: insets.top,
            backgroundColor: colors.background,
            borderColor: colors.border,
          },
        ]}
      >
        <View style={styles.content}>
          <SectionTitle title="Developer panel">
            <IconButton icon="close" label="Close developer panel" onPress={() => setIsOpen(false)} />
          </SectionTitle>
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <KitControls services={services} />
          <FileControls services={services} />
          <NetworkControls services={services} />
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 12,
    height: 64,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  drawer: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 360, maxWidth: '100%', borderLeftWidth: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
