import type { Settings } from '../settings';
import { openOnDisk } from './embedded';
import { isOutage } from './outage';
import { openPostgres } from './postgres';

export async function openDatabase({ databaseUrl, dataDir }: Settings, toVersion?: number) {
  if (!databaseUrl) return openOnDisk(dataDir, toVersion);
  return openPostgres(databaseUrl, toVersion).catch((cause: unknown) => {
    throw isOutage(cause)
      ? new Error('Cannot reach the database at DATABASE_URL.', { cause })
      : cause;
  });
}
