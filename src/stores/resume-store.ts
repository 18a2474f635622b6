import { resumeDefinition, type ResumeActivity } from '@/storage/definitions/resume';
import { getPersistentStore } from '@/storage/persistent-store';

export const useResumeStore = getPersistentStore(resumeDefinition);

/** Sets what the resume bar offers. */
export function setResumeActivity(activity: ResumeActivity): void {
  useResumeStore.setState({ activity });
}
