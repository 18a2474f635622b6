import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import type { Credit } from './credit-data';
import { LICENCES } from './licences';

type CreditGroupProps = { title: string; credits: readonly Credit[]; onSelect: (credit: Credit) => void };

function formatSubtitle({ description, licences }: Credit): string {
  return [licences.map((licence) => LICENCES[licence].name).join(', '), description].filter(Boolean).join(' · ');
}

export function CreditGroup({ title, credits, onSelect }: CreditGroupProps): ReactElement {
  return (
    <RowGroup title={title}>
      {credits.map((credit, index) => (
        <Row key={index} title={credit.name} subtitle={formatSubtitle(credit)} onPress={() => onSelect(credit)} />
      ))}
    </RowGroup>
  );
}
