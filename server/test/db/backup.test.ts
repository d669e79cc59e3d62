import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { restoreBackup } from '../../src/db/backup/restore';
import { writeBackup } from '../../src/db/backup/write';
import { knownSchemaVersions, schemaVersionOf } from '../../src/db/migrate';
import { authUsers } from '../../src/db/schema/auth';
import { fieldOf } from '../support/competitors';
import { isPostgres } from '../support/database';
import { startSeededServer } from '../support/seeded';
import { startTestServer } from '../support/server';
import { contentsOf, lastingStorage, scratchFolder } from '../support/storage';

const server = await startSeededServer();
afterAll(server.close);

async function backupOf(db = server.db) {
  const file = join(await scratchFolder(), 'ladder.jsonl.gz');
  await writeBackup(db, file);
  return file;
}

describe('a backup', () => {
  it('restores every row, into a database that goes on working', async () => {
    const storage = await lastingStorage();
    await restoreBackup(await backupOf(), storage.open);
    const database = await storage.open();
    const contents = await contentsOf(database.db);
    expect(contents).toEqual(await contentsOf(server.db));
    expect(contents.weigh_in_photos).not.toEqual([]);

    const restored = await startTestServer({ database });
    const field = await fieldOf(restored, 2, { inGym: true });
    await field.duel(2, 1);
    expect(await field.order()).toEqual([2, 1]);
    await restored.close();
  });

  it.runIf(isPostgres)('moves from PostgreSQL to PGlite and back', async () => {
    const [embedded, postgres] = [
      await lastingStorage({ onPostgres: false }),
      await lastingStorage(),
    ];
    await restoreBackup(await backupOf(), embedded.open);
    const between = await embedded.open();
    await restoreBackup(await backupOf(between.db).finally(between.close), postgres.open);
    const { db, close } = await postgres.open();
    expect(await contentsOf(db).finally(close)).toEqual(await contentsOf(server.db));
  });

  it('of an older schema is restored as it was, and migrated at the next start', async () => {
    const [old, target] = [await lastingStorage(), await lastingStorage()];
    const source = await old.open(knownSchemaVersions()[0]);
    await source.db.insert(authUsers).values({ id: 'a', name: '', email: 'a@example.com' });
    await restoreBackup(await backupOf(source.db).finally(source.close), target.open);
    const { db, close } = await target.open();
    expect(await db.$count(authUsers)).toBe(1);
    expect(await schemaVersionOf(db)).toBe(knownSchemaVersions().at(-1));
    await close();
  });

  it('is private, and never replaces a file', async () => {
    const file = await backupOf();
    expect((await stat(file)).mode & 0o077).toBe(0);
    await expect(writeBackup(server.db, file)).rejects.toThrow('already exists');
  });
});

describe('restoring', () => {
  it('takes nothing from a damaged file, and leaves accounts alone', async () => {
    const { open } = await lastingStorage();
    const file = await backupOf();
    const whole = await readFile(file);
    for (const damaged of [whole.subarray(0, -10), 'plain text', '', gzipSync('{}')]) {
      await writeFile(file, damaged);
      await expect(restoreBackup(file, open)).rejects.toThrow('is damaged');
    }
    await writeFile(file, whole);
    await restoreBackup(file, open);
    await expect(restoreBackup(file, open)).rejects.toThrow('already in use');
  });

  it("refuses a newer release's backup", async () => {
    const file = await backupOf();
    const text = gunzipSync(await readFile(file)).toString();
    await writeFile(file, gzipSync(text.replace('"schemaVersion":', '"schemaVersion":9')));
    await expect(restoreBackup(file, (await lastingStorage()).open)).rejects.toThrow(
      'newer release',
    );
  });
});

it.runIf(isPostgres)('lets several instances migrate one database at once', async () => {
  const { open } = await lastingStorage();
  for (const { db, close } of await Promise.all([open(), open(), open()])) {
    expect(await schemaVersionOf(db).finally(close)).toBe(knownSchemaVersions().at(-1));
  }
});
