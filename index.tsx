import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import { createDeviceServices } from '@/services/create-device-services';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
