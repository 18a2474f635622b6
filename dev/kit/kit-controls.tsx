import type { ReactElement } from 'react';

import type { DevServices } from '../create-dev-services';

export const KitControls: (props: { services: DevServices }) => ReactElement | null = () => null;
