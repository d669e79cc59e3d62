import { openDatabase } from '../db/open';
import { closeOnSignal, startServer } from '../server';
import { readSettings } from '../settings';
import { acceptTasks } from './operatorChannel';

export async function serve() {
  const settings = readSettings(process.env);
  const server = await startServer({ settings, database: await openDatabase(settings) });
  const stopTasks = settings.databaseUrl
    ? null
    : await acceptTasks(settings.dataDir, server.context);
  closeOnSignal({
    async close() {
      await stopTasks?.();
      await server.close();
    },
  });
  console.log(`Erg Ladder is running at ${server.url}`);
}
