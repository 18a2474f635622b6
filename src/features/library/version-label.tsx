import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** A file name or path. Versions differ at its end, so that part is never cut off. */
export function VersionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="label" weight="medium" isMuted numberOfLines={2} ellipsizeMode="middle">
      {label.replaceAll('/', ' › ')}
    </Text>
  );
}
