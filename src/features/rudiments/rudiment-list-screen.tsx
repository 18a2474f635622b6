import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { SectionGrid } from '@/components/ui/section-grid';
import { SectionTitle } from '@/components/ui/section-title';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { RUDIMENT_STAGES } from '@/lib/rudiments/rudiment-guide';
import { RUDIMENT_FAMILIES } from '@/lib/rudiments/rudiment-patterns';
import type { Rudiment } from '@/lib/rudiments/rudiments';
import { searchRudiments } from '@/lib/rudiments/search-rudiments';

import { RudimentCard } from './rudiment-card';

const COLUMN_MIN_WIDTH = 340;

const ORDER_OPTIONS = [
  { value: 'suggested', label: 'Suggested order' },
  { value: 'family', label: 'By number' },
] as const;

type RudimentOrder = (typeof ORDER_OPTIONS)[number]['value'];
type RudimentSection = { title: string; subtitle?: string; items: Rudiment[] };

function groupRudiments(rudiments: readonly Rudiment[], order: RudimentOrder): RudimentSection[] {
  if (order === 'suggested') {
    return RUDIMENT_STAGES.map(({ title, subtitle, ids }) => ({
      title,
      subtitle,
      items: ids.flatMap((id) => rudiments.filter((rudiment) => rudiment.id === id)),
    }));
  }
  return Object.entries(RUDIMENT_FAMILIES).map(([family, title]) => ({
    title,
    items: rudiments.filter((rudiment) => rudiment.family === family),
  }));
}

export function RudimentListScreen(): ReactElement {
  const { width, gutter, isWide, isShort } = useWindowLayout();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<RudimentOrder>('suggested');
  const sections = useMemo(() => groupRudiments(searchRudiments(query), order), [query, order]);
  const hasHeaderControl = isWide || isShort;
  const orderControl = <SegmentedControl label="Order" options={ORDER_OPTIONS} value={order} onChange={setOrder} />;

  return (
    <Page title="Rudiments" hasBackButton isScrollable={false} actions={hasHeaderControl && orderControl}>
      <TextField
        label="Search rudiments"
        placeholder="Search by name, number or sticking"
        icon="search"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {!hasHeaderControl && orderControl}
      <SectionGrid
        key={order}
        sections={sections}
        columnCount={Math.max(1, Math.floor((width - 2 * gutter) / COLUMN_MIN_WIDTH))}
        renderHeader={({ title, subtitle }) => <SectionTitle title={title} subtitle={subtitle} />}
        renderItem={(rudiment: Rudiment) => <RudimentCard rudiment={rudiment} />}
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try a name like “paradiddle” or a sticking like RLRR.">
            <Button label="Show all 40" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </Page>
  );
}
