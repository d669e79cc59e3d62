import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { OpenDatabase } from '../../src/db/database';
import { openInMemory } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';

const adminUrl = process.env.TEST_DATABASE_URL ?? '';

/** PGlite runs one transaction at a time, so tests of concurrency need this to be true. */
export const isPostgres = adminUrl !== '';

async function administer(statement: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `erg_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export interface TestDatabase extends OpenDatabase {
  /** Null on PGlite. */
  url: string | null;
}

export async function openTestDatabase(): Promise<TestDatabase> {
  if (!isPostgres) return { ...(await openInMemory()), url: null };
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(url);
  return { db, url, close: () => close().then(drop) };
}
