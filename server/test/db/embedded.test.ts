import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { selectRows } from '../../src/db/database';
import { DirectoryInUse } from '../../src/db/directoryLock';
import { embeddedFolderIn, openOnDisk } from '../../src/db/embedded';
import { secrets } from '../../src/db/schema/instance';
import { isPostgres } from '../support/database';
import { scratchFolder } from '../support/storage';

describe.skipIf(isPostgres)('the embedded database', () => {
  it('syncs each commit to the disk before it returns, and nothing for a read', async () => {
    const { db, close } = await openOnDisk(await scratchFolder());
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (const name of ['a', 'b', 'c']) {
      fsync.mockClear();
      await db.insert(secrets).values({ name, value: name });
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockClear();
    await db.select().from(secrets);
    expect(fsync).not.toHaveBeenCalled();
    await close();
  });

  it('can be open only once at a time', async () => {
    const dataDir = await scratchFolder();
    const first = await openOnDisk(dataDir);
    await expect(openOnDisk(dataDir)).rejects.toThrow(DirectoryInUse);
    await first.close();
    await (await openOnDisk(dataDir)).close();
  });

  it('gives back the space of deleted rows when it is maintained', async () => {
    const { db, maintain, close } = await openOnDisk(await scratchFolder());
    const size = () =>
      selectRows(
        db,
        sql`select pg_relation_size('secrets')::int as bytes`,
        z.object({ bytes: z.int() }),
      );
    await db.insert(secrets).values({ name: 'a', value: 'a' });
    await db.delete(secrets);
    expect(await size()).toEqual([{ bytes: 8192 }]);
    await maintain?.();
    expect(await size()).toEqual([{ bytes: 0 }]);
    await close();
  });

  it('gets over an interrupted first start, and keeps the released major version', async () => {
    const dataDir = await scratchFolder();
    const folder = embeddedFolderIn(dataDir);
    fs.mkdirSync(`${folder}.new`);
    fs.writeFileSync(join(`${folder}.new`, 'PG_VERSION'), 'half written');
    await (await openOnDisk(dataDir)).close();
    // A PGlite with another major version could not open any existing data directory.
    expect(fs.readFileSync(join(folder, 'PG_VERSION'), 'utf8').trim()).toBe('19');
  });
});
