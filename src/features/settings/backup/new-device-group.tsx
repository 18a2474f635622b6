import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { BACKUP_DIRECTORY } from '@/storage/backup/backup-files';

export function NewDeviceGroup(): ReactElement {
  return (
    <RowGroup
      title="Moving to a new device"
      footer="A backup leaves this device only if you copy it. Keep a copy somewhere else in case you lose the device or delete the app."
    >
      <Row
        title="Copy the app folder"
        subtitle={`It holds your songs and the “${BACKUP_DIRECTORY}” folder`}
        icon="folder-open"
      />
      <Row
        title="Open Stickwork there"
        subtitle="It offers the backup once it’s in the app folder"
        icon="tablet-landscape"
      />
    </RowGroup>
  );
}
