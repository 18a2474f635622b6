import { redirectOpenedFile } from '@/stores/library/opened-files-store';

/** expo-router passes every URL from the system through this, at launch and while the app runs. */
export function redirectSystemPath({ path }: { path: string }): string {
  return redirectOpenedFile(path);
}
