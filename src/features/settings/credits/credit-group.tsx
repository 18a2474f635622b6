import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import { type Credit, LICENCE_NAMES } from './credit-data';

type CreditGroupProps = { title: string; credits: readonly Credit[]; onSelect: (credit: Credit) => void };

export function CreditGroup({ title, credits, onSelect }: CreditGroupProps): ReactElement {
  return (
    <RowGroup title={title}>
      {credits.map((credit) => (
        <Row
          key={credit.name}
          title={credit.name}
          subtitle={credit.description}
          value={credit.licences.map((licence) => LICENCE_NAMES[licence]).join(', ')}
          onPress={() => onSelect(credit)}
        />
      ))}
    </RowGroup>
  );
}
