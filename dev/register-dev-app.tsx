import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import { StaticSurfaceContext } from '@/components/ui/static-surface';

import { ControlPanel } from './control-panel';
import { createDevServices } from './create-dev-services';
import { TransientCanvas } from './transient-canvas';

const STATIC_SURFACE = { Surface: TransientCanvas };

export function registerDevApp(): void {
  const services = createDevServices();
  registerRootComponent(() => (
    <StaticSurfaceContext value={STATIC_SURFACE}>
      <App services={services}>
        <ControlPanel services={services} />
      </App>
    </StaticSurfaceContext>
  ));
}
