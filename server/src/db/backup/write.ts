import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { selectRows, type Database } from '../database';
import { schemaVersionOf } from '../migrate';
import { BACKUP_FORMAT, tablesOf } from './format';

const line = (value: object) => `${JSON.stringify(value)}\n`;
const fetchedRow = z.object({ row: z.unknown() }).transform(({ row }) => row);

async function* linesOf(tx: Database) {
  yield line({ ...BACKUP_FORMAT, schemaVersion: await schemaVersionOf(tx) });
  // Few rows at a time, since each may hold a photo.
  const nextRows = () => selectRows(tx, sql`fetch 50 from backup`, fetchedRow);
  for (const { name } of await tablesOf(tx)) {
    await tx.execute(
      sql`declare backup cursor for select to_json(t.*) as row from ${sql.identifier(name)} t`,
    );
    for (let rows = await nextRows(); rows.length > 0; rows = await nextRows()) {
      yield line({ table: name, rows });
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes one consistent moment of the database. The file appears whole or not at all. */
export async function writeBackup(db: Database, file: string) {
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  const draft = `${file}.${process.pid}.partial`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(linesOf(tx), createGzip(), createWriteStream(draft, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
