import { type ReactElement, useState } from 'react';

import { Page } from '@/components/ui/page';
import { FORM_MAX_WIDTH } from '@/constants/layout';

import { type Credit, CREDITS } from './credit-data';
import { CreditGroup } from './credit-group';
import { LicenceSheet } from './licence-sheet';

export function LibrariesScreen(): ReactElement {
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  return (
    <Page
      title="Open-source libraries"
      subtitle="With thanks to everyone who makes them"
      hasBackButton
      maxWidth={FORM_MAX_WIDTH}
    >
      <CreditGroup
        title="Graphics, audio and system"
        credits={CREDITS.embeddedLibraries}
        onSelect={setSelectedCredit}
      />
      <CreditGroup title="Packages" credits={CREDITS.packages} onSelect={setSelectedCredit} />
      {selectedCredit && <LicenceSheet credit={selectedCredit} onClose={() => setSelectedCredit(null)} />}
    </Page>
  );
}
