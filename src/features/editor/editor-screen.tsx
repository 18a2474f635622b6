import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SPACING } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import type { Cell } from '@/lib/groove/edit-groove';
import { CountInOverlay } from '@/player/count-in-overlay';
import { KitPads } from '@/player/pads/kit-pads';
import { PlayerFrame } from '@/player/player-frame';
import { replaceDraft, useDraftLoadStore, useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';
import { useSettingsStore } from '@/stores/settings-store';

import { BarStrip } from './bar-strip';
import { EditorHeader } from './editor-header';
import { resetEditor, useEditorStore } from './editor-store';
import { EditorTransport } from './editor-transport';
import { getGridLayout } from './grid/grid-layout';
import { StepGrid } from './grid/step-grid';
import { useGridPages } from './grid/use-grid-pages';
import { formatTitle } from './labels';
import { NotationCard } from './notation-card';
import { BarSheet } from './sheets/bar-sheet';
import { DetailsSheet } from './sheets/details-sheet';
import { MenuSheet } from './sheets/menu-sheet';
import { NoteSheet } from './sheets/note-sheet';
import { StartersSheet } from './sheets/starters-sheet';
import { TempoSheet } from './sheets/tempo-sheet';
import { useEditorSession } from './use-editor-session';
import { useFileActions } from './use-file-actions';
import { useOverdub } from './use-overdub';

/** Leaves eight columns for the grid in a window that is 667 points wide. */
const SHORT_SIDEBAR_WIDTH = 278;

type OpenSheet =
  | { name: 'menu' | 'details' | 'starters' | 'tempo' }
  | { name: 'bar'; beatIndex?: number }
  | { name: 'note'; cell: Cell };

export function EditorScreen(): ReactElement {
  const { loadCount, pendingDraft } = useDraftLoadStore();
  const title = useGrooveDraftStore(({ groove }) => formatTitle(groove.title));
  return (
    <>
      <GrooveEditor key={loadCount} />
      {pendingDraft && (
        <ConfirmSheet
          isOpen
          title="Replace your unsaved groove?"
          message={`“${title}” has changes that you haven’t saved. Keep it to carry on where you stopped.`}
          confirmLabel="Replace"
          onConfirm={() => replaceDraft(pendingDraft)}
          onClose={() => useDraftLoadStore.setState({ pendingDraft: null })}
        />
      )}
    </>
  );
}

function GrooveEditor(): ReactElement {
  const { isTablet, isShort, width } = useWindowLayout();
  const isKitConnected = useIsKitConnected();
  const groove = useGrooveDraftStore((draft) => draft.groove);
  const selection = useEditorStore((state) => state.selection);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // With own kit sounds the groove is silent, so the click is all that playback can offer.
  const [hasClick, setHasClick] = useState(() => useSettingsStore.getState().useKitSounds);
  const [gridSize, handleGridLayout] = useMeasuredSize();
  const session = useEditorSession();
  const { isRecording, startRecording } = useOverdub(session);
  const fileActions = useFileActions();
  useEffect(
    () => session.updateSettings({ isMetronomeEnabled: hasClick || isRecording }),
    [session, hasClick, isRecording],
  );
  useEffect(() => resetEditor, []);

  const barIndex = Math.min(selection.barIndex, groove.bars.length - 1);
  const pages = useGridPages(groove, barIndex, getGridLayout(gridSize?.width ?? width).capacity);
  const pageIndex = pages.findLastIndex(([column]) => column.barTick <= selection.barTick);
  const hasPads = isRecording && !isKitConnected;
  const closeSheet = (): void => setOpenSheet(null);
  // With stable handlers, an edit renders neither the beat headers nor the transport's controls.
  const recordFromSelectedBar = useCallback(() => startRecording(barIndex), [startRecording, barIndex]);
  const openBeatSheet = useCallback((beatIndex: number) => setOpenSheet({ name: 'bar', beatIndex }), []);
  const openNoteSheet = useCallback((cell: Cell) => setOpenSheet({ name: 'note', cell }), []);

  function saveFromDetails(): void {
    closeSheet();
    fileActions.saveDraft();
  }

  const overview = (
    <>
      <NotationCard
        groove={groove}
        barIndex={barIndex}
        isRecording={isRecording}
        onOpenStarters={() => setOpenSheet({ name: 'starters' })}
      />
      <BarStrip
        session={session}
        barCount={groove.bars.length}
        barIndex={barIndex}
        pages={pages}
        pageIndex={pageIndex}
        isReadOnly={isRecording}
        onOpenOptions={() => setOpenSheet({ name: 'bar' })}
      />
    </>
  );
  const transport = isRecording ? (
    <Button
      label="Stop recording"
      icon="stop"
      onPress={() => session.pausePlayback()}
      style={isTablet && styles.centered}
    />
  ) : (
    <EditorTransport
      session={session}
      barIndex={barIndex}
      onRecord={recordFromSelectedBar}
      onOpenTempo={() => setOpenSheet({ name: 'tempo' })}
    />
  );
  // On a phone the grid extends into the side margins, so that eight columns fit in 360 points.
  const stage = (
    <View
      onLayout={handleGridLayout}
      style={[styles.fill, !isTablet && !isShort && styles.fullBleed, isRecording && !hasPads && styles.readOnly]}
    >
      {hasPads && <KitPads session={session} hasAllLanes style={styles.fill} />}
      {!hasPads && gridSize && (
        <StepGrid
          session={session}
          groove={groove}
          barIndex={barIndex}
          columns={pages[pageIndex]}
          size={gridSize}
          onOpenBeat={openBeatSheet}
          onOpenCell={openNoteSheet}
        />
      )}
      <CountInOverlay session={session} />
    </View>
  );

  return (
    <PlayerFrame>
      <EditorHeader
        isRecording={isRecording}
        fileActions={fileActions}
        onOpenSheet={(name) => setOpenSheet({ name })}
      />
      {isShort ? (
        <XStack flex={1} gap={SPACING.md}>
          <YStack width={SHORT_SIDEBAR_WIDTH} gap={SPACING.sm}>
            {overview}
            {transport}
          </YStack>
          {stage}
        </XStack>
      ) : (
        <>
          {overview}
          {stage}
          {transport}
        </>
      )}

      {openSheet?.name === 'note' && <NoteSheet groove={groove} cell={openSheet.cell} onClose={closeSheet} />}
      {openSheet?.name === 'bar' && (
        <BarSheet groove={groove} barIndex={barIndex} beatIndex={openSheet.beatIndex} onClose={closeSheet} />
      )}
      {openSheet?.name === 'tempo' && (
        <TempoSheet groove={groove} hasClick={hasClick} onClickChange={setHasClick} onClose={closeSheet} />
      )}
      {openSheet?.name === 'details' && <DetailsSheet groove={groove} onSave={saveFromDetails} onClose={closeSheet} />}
      {openSheet?.name === 'menu' && (
        <MenuSheet fileActions={fileActions} onOpenSheet={(name) => setOpenSheet({ name })} onClose={closeSheet} />
      )}
      {openSheet?.name === 'starters' && (
        <StartersSheet onPractise={fileActions.practiseStarter} onClose={closeSheet} />
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignSelf: 'center' },
  fullBleed: { marginHorizontal: -SPACING.sm },
  readOnly: { pointerEvents: 'none' },
});
