import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';

const MESSAGES = {
  screen: {
    title: 'Something went wrong',
    message:
      'Your progress and files are safe. If this keeps happening, turn on logging in Settings and send us the log.',
  },
  start: {
    title: 'Stickwork couldn’t start',
    message: 'Your progress and files are safe. If this keeps happening, free up some storage and restart your device.',
  },
};

type ErrorScreenProps = { error: unknown; retry: () => void; source?: keyof typeof MESSAGES };

export function ErrorScreen({ error, retry, source = 'screen' }: ErrorScreenProps): ReactElement {
  useEffect(() => writeLog('error', 'app', `Unhandled error: ${getErrorMessage(error)}`), [error]);
  return (
    <CenteredScreen>
      <EmptyState isError icon="warning" {...MESSAGES[source]}>
        <Button label="Try again" icon="refresh" onPress={retry} />
      </EmptyState>
    </CenteredScreen>
  );
}
