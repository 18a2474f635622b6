import Constants from 'expo-constants';
import { z } from 'zod';

const httpsUrlSchema = z.string().startsWith('https://');
const configSchema = z.object({
  version: z.string(),
  extra: z.object({ soundPackUrl: httpsUrlSchema, communityUrl: httpsUrlSchema }),
});

type AppConfig = { version: string; soundPackUrl: string; communityUrl: string };

/** Returns the values that the build embedded from app.json. */
export function getAppConfig(): AppConfig {
  const { version, extra } = configSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}
