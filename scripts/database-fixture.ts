// Stores the demo's data as this version's fixture, which every later release must still open.
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };
import { writeBackup } from '../server/src/db/backup/write';
import { startSeededServer } from '../server/test/support/seeded';
import { signInFlow } from '../server/test/support/signInFlow';

const file = fileURLToPath(
  new URL(`../server/test/fixtures/database-${manifest.version}.jsonl.gz`, import.meta.url),
);

const server = await startSeededServer();
await signInFlow(server.app).signUp('released@example.com');
await writeBackup(server.db, file).finally(server.close);
console.log(`Wrote ${file}`);
