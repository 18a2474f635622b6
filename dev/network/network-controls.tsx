import { type ReactElement, useState } from 'react';

import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import { DOWNLOAD_FAULTS, type DownloadFault } from './fake-download-source';
import type { DevServices } from '../create-dev-services';

const FAULT_TITLES: Record<DownloadFault, string> = {
  none: 'Serve a valid archive',
  stall: 'Stall the transfer',
  refuse: 'Refuse the request',
  drop: 'Drop the connection',
  corrupt: 'Serve a corrupt archive',
  escapingEntry: 'Serve an escaping entry',
};

export function NetworkControls({ services }: { services: DevServices }): ReactElement {
  const [isOffline, setIsOffline] = useState(false);
  const [selectedFault, setSelectedFault] = useState<DownloadFault>('none');

  function simulateOffline(isEnabled: boolean): void {
    setIsOffline(isEnabled);
    services.networkStatus.setOnline(!isEnabled);
  }

  function selectFault(fault: DownloadFault): void {
    setSelectedFault(fault);
    services.downloadSource.setFault(fault);
  }

  return (
    <RowGroup title="Network and downloads" footer="The fake archive replaces every drum with a beep.">
      <SwitchRow icon="airplane" title="Offline" value={isOffline} onChange={simulateOffline} />
      {DOWNLOAD_FAULTS.map((fault) => (
        <Row
          key={fault}
          title={FAULT_TITLES[fault]}
          isSelected={fault === selectedFault}
          onPress={() => selectFault(fault)}
        />
      ))}
    </RowGroup>
  );
}
