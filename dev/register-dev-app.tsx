import { registerRootComponent } from 'expo';

import { App } from '@/app-root';

import { ControlPanel } from './control-panel';
import { createDevServices } from './create-dev-services';

export function registerDevApp(): void {
  const services = createDevServices();
  registerRootComponent(() => (
    <App services={services}>
      <ControlPanel services={services} />
    </App>
  ));
}
