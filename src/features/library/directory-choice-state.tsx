import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { LibraryLocation } from '@/services/files/file-store';

import { StatePanel } from './state-panel';

type DirectoryChoiceStateProps = { location: LibraryLocation; onChoose: () => void; onRetry: () => void };

/** Android, before the app folder is chosen and after access to it is lost. */
export function DirectoryChoiceState({ location, onChoose, onRetry }: DirectoryChoiceStateProps): ReactElement {
  const chooseButton = <Button icon="folder-open" label="Choose folder" onPress={onChoose} />;
  return (
    <StatePanel>
      {location.status === 'inaccessible' ? (
        <EmptyState
          isError
          icon="lock-closed"
          title="Can’t open the app folder"
          message={`“${location.directoryName}” has moved, or Stickwork no longer has access to it. Choose it again to carry on. Your scores are safe.`}
        >
          {chooseButton}
          <Button icon="refresh" label="Try again" variant="secondary" onPress={onRetry} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="folder-open"
          title="Choose your app folder"
          message="Pick the folder that holds your songs and sheet music, or make a new one. Stickwork plays your files where they are and never changes them."
        >
          {chooseButton}
        </EmptyState>
      )}
    </StatePanel>
  );
}
