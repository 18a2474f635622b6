import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';

type ErrorScreenProps = { error: unknown; retry: () => void };

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  useEffect(() => writeLog('error', 'app', `Unhandled error: ${getErrorMessage(error)}`), [error]);
  return (
    <CenteredScreen>
      <EmptyState
        isError
        icon="warning"
        title="Something went wrong"
        message="Your progress and files are safe. If this keeps happening, turn on logging in Settings and send us the log."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
      </EmptyState>
    </CenteredScreen>
  );
}
