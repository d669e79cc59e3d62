import Constants from 'expo-constants';
import { z } from 'zod';

/** Set at build time by SERVER_URL: see app.config.ts. */
export const serverUrl = z
  .object({ serverUrl: z.string() })
  .parse(Constants.expoConfig?.extra).serverUrl;
