import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import { TAKE_LIMITS, type TakeSummary } from '@/lib/takes/take';
import { writeLog } from '@/logging/logger';
import { isLocationReadable, useLibraryStore } from '@/stores/library/library-store';
import { setTakeStarred } from '@/stores/takes/takes-store';
import { useAvailableTakes } from '@/stores/takes/use-available-takes';

export function StarButton({ summary: { id, isStarred } }: { summary: TakeSummary }): ReactElement {
  const { fileStore } = useServices();
  const hasAppFolder = useLibraryStore(({ location }) => isLocationReadable(location));
  const starredCount = useAvailableTakes().filter((take) => take.isStarred).length;

  function toggleStar(): void {
    if (!hasAppFolder)
      return presentToast('Starred takes are kept in your app folder. Choose one in the Library first.');
    if (!isStarred && starredCount >= TAKE_LIMITS.starredCount) {
      return presentToast(`You can star ${TAKE_LIMITS.starredCount} takes. Remove a star from another one first.`);
    }
    setTakeStarred(fileStore, id, !isStarred).then(
      () => presentToast(isStarred ? 'Star removed.' : 'Starred. Find it under Saved takes in Progress.'),
      (error: unknown) => {
        writeLog('error', 'storage', `setTakeStarred failed for take ${id}: ${getErrorMessage(error)}`);
        presentToast('Couldn’t change the star. Check your free space and try again.');
      },
    );
  }

  return (
    <Chip
      label="Star this take"
      icon={isStarred ? 'star' : 'star-outline'}
      isIconOnly
      isSelected={isStarred}
      onPress={toggleStar}
    />
  );
}
