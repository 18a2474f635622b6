import { DRILL_LEVELS } from './drill-levels';
import { formatCount, formatPercent } from '../format-text';
import { CLEAN_LINE_ACCURACY, CLEAN_LINES_PER_LEVEL, MAX_DRILL_LEVEL } from '../progress/drill-progress';
import { getDueDrillLevel, type Profile } from '../progress/profile';
import type { RunOutcome } from '../progress/run-outcome';
import { isScoredRun } from '../progress/run-record';

/** Says what the drill run of `outcome` did to the level. `profile` already holds that run. */
export function describeDrillResult(
  { run, drillLevelChange }: RunOutcome,
  profile: Profile,
): { title: string; subtitle: string } {
  const { activity, accuracy } = run;
  if (activity.kind !== 'drill' || !activity.isFirstReading || !isScoredRun(run)) {
    return { title: 'Nice practice', subtitle: 'Only a new line, played at full tempo, changes your level.' };
  }
  const dueLevel = getDueDrillLevel(profile);
  const dueLevelText = `${dueLevel}: ${DRILL_LEVELS[dueLevel - 1].title}`;
  if (drillLevelChange > 0) return { title: 'Moving up', subtitle: `You’re now on level ${dueLevelText}.` };
  if (drillLevelChange < 0)
    return { title: 'One step back', subtitle: `Build it up again from level ${dueLevelText}.` };
  if (accuracy < CLEAN_LINE_ACCURACY) {
    return { title: 'Keep reading', subtitle: `Reach ${formatPercent(CLEAN_LINE_ACCURACY)} for a clean line.` };
  }
  const title = 'Clean line';
  if (activity.level !== dueLevel) return { title, subtitle: `Your level stays at ${dueLevelText}.` };
  if (dueLevel === MAX_DRILL_LEVEL) return { title, subtitle: 'You’re reading at the top level.' };
  const remainingLines = formatCount(CLEAN_LINES_PER_LEVEL - profile.drills.cleanLineCount, 'more clean line');
  return { title, subtitle: `${remainingLines} to reach level ${dueLevel + 1}.` };
}
