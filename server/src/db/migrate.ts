import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { MIGRATIONS_DIR } from '../paths';
import { selectRows, type Database } from './database';

// A schema's version is the time at which its newest migration was written.

const config = { migrationsFolder: MIGRATIONS_DIR };

export const knownSchemaVersions = () =>
  readMigrationFiles(config).map(({ folderMillis }) => folderMillis);

/** Applies what is missing, in one transaction. Only a restore stops short of the newest. */
export function migrate(db: Database, toVersion = Infinity) {
  const wanted = readMigrationFiles(config).filter(({ folderMillis }) => folderMillis <= toVersion);
  return new PgDialect().migrate(wanted, db._.session as unknown as PgSession, config);
}

export async function schemaVersionOf(db: Database) {
  const applied = await selectRows(
    db,
    sql`select created_at::float8 as version from drizzle.__drizzle_migrations`,
    z.object({ version: z.number() }),
  );
  return Math.max(...applied.map(({ version }) => version));
}
