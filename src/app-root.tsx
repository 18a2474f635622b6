import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/services';

void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

type AppProps = {
  services: Services;
  /** Rendered above the routes, inside the providers. */
  children?: ReactNode;
};

export function App({ services, children }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
