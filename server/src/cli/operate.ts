import { existsSync } from 'node:fs';
import { restoreBackup } from '../db/backup/restore';
import { DirectoryInUse } from '../db/directoryLock';
import { embeddedFolderIn } from '../db/embedded';
import { openDatabase } from '../db/open';
import { publicUrlOf, readSettings } from '../settings';
import { sendTask } from './operatorChannel';
import { TASKS, type TaskName } from './tasks';

/** Does the task here, or hands it to the server that has the embedded database open. */
export async function runTask(name: TaskName, argument: string) {
  const settings = readSettings(process.env);
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl && !existsSync(embeddedFolderIn(dataDir))) {
    throw new Error(
      `There is no database in ${dataDir}. Use the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  try {
    const { db, close } = await openDatabase(settings);
    return await TASKS[name]({ db, publicUrl: publicUrlOf(settings) }, argument).finally(close);
  } catch (error) {
    if (error instanceof DirectoryInUse) return sendTask(dataDir, name, argument);
    throw error;
  }
}

export async function restore(file: string) {
  const settings = readSettings(process.env);
  await restoreBackup(file, (schemaVersion) => openDatabase(settings, schemaVersion));
  return `Restored ${file}`;
}
