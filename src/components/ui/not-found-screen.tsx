import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from './button';
import { CenteredScreen } from './centered-screen';
import { EmptyState } from './empty-state';

export function NotFoundScreen(): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState icon="compass" title="Page not found" message="This link doesn’t lead anywhere in Stickwork.">
        <Button label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </CenteredScreen>
  );
}
