import { router } from 'expo-router';
import { create } from 'zustand';

import { createBlankGroove, type Groove, hasNotes } from '@/lib/groove/groove';
import { type GrooveDraft, grooveDraftDefinition } from '@/storage/definitions/groove-draft';
import { getPersistentStore } from '@/storage/persistent-store';

/** The groove in the editor. */
export const useGrooveDraftStore = getPersistentStore(grooveDraftDefinition);

type DraftLoadState = {
  /** Increases each time another groove replaces the draft. */
  loadCount: number;
  /** Waits for the user to confirm that it may replace unsaved changes. */
  pendingDraft: GrooveDraft | null;
};

export const useDraftLoadStore = create<DraftLoadState>(() => ({ loadCount: 0, pendingDraft: null }));

export function createDraft(groove: Groove = createBlankGroove()): GrooveDraft {
  return { groove, file: null, hasUnsavedChanges: false };
}

function hasContent({ bars, title, instructions, goalBpm }: Groove): boolean {
  return hasNotes(bars) || `${title}${instructions}`.trim() !== '' || goalBpm !== null;
}

export function replaceDraft(draft: GrooveDraft): void {
  useGrooveDraftStore.setState(draft);
  useDraftLoadStore.setState(({ loadCount }) => ({ loadCount: loadCount + 1, pendingDraft: null }));
}

/** Replaces the draft, or lets the editor ask first when that would lose unsaved work. */
export function requestDraft(draft: GrooveDraft): void {
  const { groove, hasUnsavedChanges } = useGrooveDraftStore.getState();
  if (hasUnsavedChanges && hasContent(groove)) useDraftLoadStore.setState({ pendingDraft: draft });
  else replaceDraft(draft);
}

export function openEditor(draft: GrooveDraft): void {
  requestDraft(draft);
  router.navigate('/play/editor');
}
