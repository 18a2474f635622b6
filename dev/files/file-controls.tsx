import type { ReactElement } from 'react';

import type { DevServices } from '../create-dev-services';

export const FileControls: (props: { services: DevServices }) => ReactElement | null = () => null;
