import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';

/** The row that opens `PassageSheet`. */
export function PassagesRow({ onPress }: { onPress: () => void }): ReactElement {
  return <Row title="Passages" subtitle="Learn it one groove or fill at a time" icon="layers" onPress={onPress} />;
}
