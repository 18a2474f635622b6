import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { formatDuration, formatPercent } from '@/lib/format-text';
import type { ActivityKind } from '@/lib/progress/activity';
import type { RecentRun } from '@/lib/progress/recent-runs';
import { useTodayKey } from '@/stores/progress/today-store';

import { formatRelativeDay } from './format-progress';
import { formatRunConditions } from './format-recent-run';

const ACTIVITY_ICONS: Record<ActivityKind, IconName> = {
  lesson: 'school',
  drill: 'eye',
  rudiment: 'repeat',
  sheet: 'musical-notes',
  song: 'game-controller',
  jam: 'headset',
};

type RunRowProps = {
  run: RecentRun;
  title: string;
  /** Replaces the icon of the activity's kind. */
  icon?: IconName;
  hasChevron?: boolean;
  onPress: () => void;
};

export function RunRow({ run, title, icon, hasChevron = true, onPress }: RunRowProps): ReactElement {
  const todayKey = useTodayKey();
  const facts = [formatRelativeDay(run.endedAt, todayKey), formatRunConditions(run), formatDuration(run.durationMs)];
  return (
    <Row
      title={title}
      subtitle={facts.join(' · ')}
      leading={
        <YStack paddingVertical={2}>
          <Artwork seed={title} icon={icon ?? ACTIVITY_ICONS[run.activity.kind]} />
        </YStack>
      }
      value={run.accuracy === null ? undefined : formatPercent(run.accuracy)}
      trailing={hasChevron ? undefined : <></>}
      onPress={onPress}
    />
  );
}
