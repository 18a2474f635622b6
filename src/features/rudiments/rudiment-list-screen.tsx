import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { SectionGrid } from '@/components/ui/section-grid';
import { SectionTitle } from '@/components/ui/section-title';
import { TextField } from '@/components/ui/text-field';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { RUDIMENT_FAMILIES } from '@/lib/rudiments/rudiment-patterns';
import type { Rudiment } from '@/lib/rudiments/rudiments';
import { searchRudiments } from '@/lib/rudiments/search-rudiments';

import { RudimentCard } from './rudiment-card';

const COLUMN_MIN_WIDTH = 340;

export function RudimentListScreen(): ReactElement {
  const { width, gutter } = useWindowLayout();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => {
    const matches = searchRudiments(query);
    return Object.entries(RUDIMENT_FAMILIES).map(([family, title]) => ({
      title,
      items: matches.filter((rudiment) => rudiment.family === family),
    }));
  }, [query]);

  return (
    <Page title="Rudiments" hasBackButton isScrollable={false}>
      <TextField
        label="Search rudiments"
        placeholder="Search by name, number or sticking"
        icon="search"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <SectionGrid
        sections={sections}
        columnCount={Math.max(1, Math.floor((width - 2 * gutter) / COLUMN_MIN_WIDTH))}
        renderHeader={({ title }) => <SectionTitle title={title} />}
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
