import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/lib/format-text';
import { hasNotes } from '@/lib/groove/groove';
import { PlayerHeader } from '@/player/player-header';
import { useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';
import { useSettingsStore } from '@/stores/settings-store';

import { HistoryButtons } from './history-buttons';
import { formatTitle } from './labels';
import type { FileActions } from './use-file-actions';

type EditorHeaderProps = {
  isRecording: boolean;
  fileActions: FileActions;
  onOpenSheet: (name: 'details' | 'menu') => void;
};

export function EditorHeader({ isRecording, fileActions, onOpenSheet }: EditorHeaderProps): ReactElement {
  const { isShort } = useWindowLayout();
  const { grooveTitle, barCount, isEmpty, hasFile, hasUnsavedChanges } = useGrooveDraftStore(
    useShallow((draft) => ({
      grooveTitle: draft.groove.title,
      barCount: draft.groove.bars.length,
      isEmpty: !hasNotes(draft.groove.bars),
      hasFile: draft.file !== null,
      hasUnsavedChanges: draft.hasUnsavedChanges,
    })),
  );
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const title = formatTitle(grooveTitle);
  if (isRecording) return <PlayerHeader title={title} subtitle="Recording · each pass adds to the last" />;

  const isSaved = hasFile && !hasUnsavedChanges;
  const status = hasOwnKitSounds ? 'Silent with own kit sounds' : formatCount(barCount, 'bar');
  // An untitled groove asks for a title first, because the title becomes the file name.
  const handleSave = grooveTitle.trim() === '' && !hasFile ? () => onOpenSheet('details') : fileActions.saveDraft;
  return (
    <PlayerHeader title={title} subtitle={`${isSaved ? 'Saved' : 'Draft'} · ${status}`}>
      {isShort && <HistoryButtons />}
      <IconButton icon="ellipsis-horizontal" label="Groove menu" onPress={() => onOpenSheet('menu')} />
      <Button
        label={isSaved ? 'Practise' : 'Save'}
        isDisabled={isEmpty || fileActions.isWriting}
        onPress={isSaved ? fileActions.practiseDraft : handleSave}
        style={{ minHeight: TOUCH_TARGET_SIZE }}
      />
    </PlayerHeader>
  );
}
