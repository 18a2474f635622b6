import { presentToast } from '@/components/ui/toast-store';
import type { Achievement } from '@/lib/progress/evaluate-achievements';

/** Shows a toast for achievements earned by a run that ends without a results sheet. */
export function announceAchievements(achievements: readonly Achievement[]): void {
  if (achievements.length === 0) return;
  const titles = achievements.map(({ title }) => title).join(' · ');
  presentToast(`${achievements.length === 1 ? 'New achievement' : 'New achievements'}: ${titles}`);
}
