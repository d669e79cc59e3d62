import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { z } from 'zod';
import { tablesOf } from '../../src/db/backup/format';
import { selectRows, type Database } from '../../src/db/database';
import { openDatabase } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { createPostgresDatabase, isPostgres } from './database';

/** Removed when the test ends. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'erg-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty database that outlives a process: a data directory, or one on PostgreSQL. */
export async function lastingStorage({ onPostgres = isPostgres } = {}) {
  const postgres = onPostgres ? await createPostgresDatabase() : null;
  if (postgres) onTestFinished(postgres.drop);
  const environment = { DATA_DIR: await scratchFolder(), DATABASE_URL: postgres?.url };
  const open = (toVersion?: number) => openDatabase(readSettings(environment), toVersion);
  return { environment, open };
}

/** Every row of every table, as text. */
export async function contentsOf(db: Database) {
  const contents: Record<string, string[]> = {};
  for (const { name } of await tablesOf(db)) {
    const rows = await db.transaction(async (tx) => {
      await tx.execute(sql`set local time zone 'UTC'`);
      const query = sql`select t::text as row from ${sql.identifier(name)} t`;
      return selectRows(tx, query, z.object({ row: z.string() }));
    });
    contents[name] = rows.map(({ row }) => row).sort();
  }
  return contents;
}
