import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';

export function NotFoundScreen(): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState icon="compass" title="Page not found" message="This link doesn’t lead anywhere in Stickwork.">
        <Button label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </CenteredScreen>
  );
}
