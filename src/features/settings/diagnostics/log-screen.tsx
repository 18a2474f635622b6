import { type ReactElement, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/lib/format-text';
import type { LogLevel } from '@/logging/log-buffer';
import { useSettingsStore } from '@/stores/settings-store';

import { ClearLogSheet } from './clear-log-sheet';
import { LogTable } from './log-table';
import { setLoggingEnabled } from './set-logging-enabled';
import { type ListedLogEntry, useLogEntries } from './use-log-entries';
import { useLogSharing } from './use-log-sharing';

type LevelFilter = LogLevel | 'all';

const FILTER_OPTIONS: SegmentOption<LevelFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'info', label: 'Info' },
  { value: 'warn', label: 'Warnings' },
  { value: 'error', label: 'Errors' },
];

export function LogScreen(): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  const isLoggingEnabled = useSettingsStore((settings) => settings.loggingEnabled);
  const { status, entries, reloadLog } = useLogEntries();
  const { isSharing, shareLog } = useLogSharing();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEntries = entries.length > 0;
  const stateText = isLoggingEnabled ? 'On' : 'Off';
  const subtitle = status === 'failed' ? stateText : `${stateText} · ${formatCount(entries.length, 'line')}`;
  const actions = (
    <>
      <Chip
        label="Logging"
        icon="pulse"
        isIconOnly={!isWide}
        isSelected={isLoggingEnabled}
        onPress={() => setLoggingEnabled(!isLoggingEnabled)}
      />
      <IconButton icon="share-outline" label="Share log" isDisabled={!hasEntries || isSharing} onPress={shareLog} />
      <IconButton
        icon="trash-outline"
        label="Clear log"
        isDisabled={!hasEntries && status !== 'failed'}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Page title="Log" subtitle={subtitle} hasBackButton isScrollable={false} actions={actions}>
      {hasEntries ? (
        <FilteredLog entries={entries} />
      ) : (
        <ScrollView contentContainerStyle={styles.centeredContent}>
          {status === 'loading' && <ActivityIndicator aria-label="Loading log" size="large" color={colors.primary} />}
          {status === 'ready' && <EmptyLog isLoggingEnabled={isLoggingEnabled} />}
          {status === 'failed' && (
            <EmptyState
              isError
              icon="alert-circle"
              title="The log couldn’t be read"
              message="Try again, or clear it to start afresh."
            >
              <Button label="Try again" icon="refresh" onPress={reloadLog} />
            </EmptyState>
          )}
        </ScrollView>
      )}
      <ClearLogSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} onLogChange={reloadLog} />
    </Page>
  );
}

function EmptyLog({ isLoggingEnabled }: { isLoggingEnabled: boolean }): ReactElement {
  if (isLoggingEnabled) {
    return (
      <EmptyState
        icon="reader"
        title="Nothing logged yet"
        message="Hit a pad on your kit or repeat the problem, and it shows up here."
      />
    );
  }
  return (
    <EmptyState icon="pulse" title="Logging is off" message="Turn it on to record pad hits, connections and errors.">
      <Button label="Turn on logging" onPress={() => setLoggingEnabled(true)} />
    </EmptyState>
  );
}

function FilteredLog({ entries }: { entries: readonly ListedLogEntry[] }): ReactElement {
  const [filter, setFilter] = useState<LevelFilter>('all');
  const matchingEntries = filter === 'all' ? entries : entries.filter(({ level }) => level === filter);
  return (
    <>
      <SegmentedControl label="Level" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      {matchingEntries.length > 0 ? (
        <LogTable key={filter} entries={matchingEntries} />
      ) : (
        <ScrollView contentContainerStyle={styles.centeredContent}>
          <EmptyState icon="funnel" title="Nothing at this level" message="The log has lines at other levels.">
            <Button label="Show all" variant="secondary" onPress={() => setFilter('all')} />
          </EmptyState>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
});
