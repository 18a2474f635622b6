import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useColors } from '@/hooks/use-colors';
import { useSettingsStore } from '@/stores/settings-store';

import { ClearLogSheet } from './clear-log-sheet';
import { setLoggingEnabled } from './set-logging-enabled';
import { useLogSharing } from './use-log-sharing';

export function DiagnosticsGroup(): ReactElement {
  const colors = useColors();
  const isLoggingEnabled = useSettingsStore((settings) => settings.loggingEnabled);
  const { isSharing, shareLog } = useLogSharing();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup
        title="Logging & Diagnostics"
        footer="Something not working? Turn on logging, make it happen again, then share the log. It stays on this device until you do."
      >
        <SwitchRow
          title="Logging"
          subtitle="Records pad hits, connections and errors"
          icon="pulse"
          value={isLoggingEnabled}
          onChange={setLoggingEnabled}
        />
        <Row title="View log" icon="reader" onPress={() => router.navigate('/settings/log')} />
        <Row
          title="Share log"
          icon="share"
          trailing={isSharing && <ActivityIndicator color={colors.primary} />}
          onPress={shareLog}
        />
        <Row title="Clear log" icon="trash" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      <ClearLogSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
