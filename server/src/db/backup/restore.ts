import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Database, OpenDatabase } from '../database';
import { knownSchemaVersions, schemaVersionOf } from '../migrate';
import { authUsers } from '../schema/auth';
import { BACKUP_FORMAT, batchSchema, headerSchema, tablesOf } from './format';

const notABackup = (file: string) =>
  new Error(`${file} is damaged, or is not an Erg Ladder backup. Nothing was restored.`);

/** Reads only as fast as the lines are used. */
async function* linesOf(text: AsyncIterable<string>) {
  let unfinished = '';
  for await (const chunk of text) {
    const [first, ...rest] = chunk.split('\n');
    const lines = [`${unfinished}${first}`, ...rest];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished) yield unfinished;
}

/** gzip's own length and checksum catch a file that was cut short or altered. */
async function* recordsOf(file: string): AsyncGenerator<unknown, void> {
  const packed = (await open(file)).createReadStream();
  // A failure reaches the loop below, so the callback has nothing to do.
  const text = pipeline(packed, createGunzip(), () => undefined).setEncoding('utf8');
  try {
    for await (const line of linesOf(text)) yield JSON.parse(line);
  } catch {
    throw notABackup(file);
  }
}

const identifiers = (names: string[]) =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

async function replaceRows(tx: Database, batches: AsyncIterable<unknown>, file: string) {
  const tables = await tablesOf(tx);
  await tx.execute(sql`truncate ${identifiers(tables.map(({ name }) => name))}`);

  for await (const record of batches) {
    const batch = batchSchema.safeParse(record).data;
    const known = tables.find(({ name }) => name === batch?.table);
    if (!batch || !known) throw notABackup(file);
    const [table, columns] = [sql.identifier(known.name), identifiers(known.columns)];
    await tx.execute(sql`
      insert into ${table} (${columns}) select ${columns}
      from json_populate_recordset(null::${table}, ${JSON.stringify(batch.rows)}::text::json)`);
  }

  for (const { name, serialColumns } of tables) {
    for (const column of serialColumns) {
      await tx.execute(sql`
        select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.identifier(column)}))
        from ${sql.identifier(name)}`);
    }
  }
}

/**
 * Fills a database that has no accounts, in one transaction. It is opened at the backup's own
 * schema version; the next start migrates it like any older database.
 */
export async function restoreBackup(
  file: string,
  openAt: (schemaVersion: number) => Promise<OpenDatabase>,
) {
  const records = recordsOf(file);
  const header = headerSchema.safeParse((await records.next()).value).data;
  if (!header) throw notABackup(file);
  const { format, schemaVersion } = header;
  if (format > BACKUP_FORMAT.format || !knownSchemaVersions().includes(schemaVersion)) {
    throw new Error(`${file} is from a newer release. Upgrade Erg Ladder to restore it.`);
  }

  const { db, close } = await openAt(schemaVersion);
  await db
    .transaction(async (tx) => {
      if ((await tx.$count(authUsers)) > 0 || (await schemaVersionOf(tx)) !== schemaVersion) {
        throw new Error(
          'That database is already in use. Restore into a new DATA_DIR or an empty PostgreSQL database.',
        );
      }
      await replaceRows(tx, records, file);
    })
    .finally(close);
}
