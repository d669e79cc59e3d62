import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { OpenDatabase } from '../../src/db/database';
import { openInMemory } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';

const testUrl = process.env.TEST_DATABASE_URL ?? '';

/** PGlite runs one transaction at a time, so tests of concurrency need this to be true. */
export const isPostgres = testUrl !== '';

async function administer(adminUrl: string, statement: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(adminUrl = testUrl) {
  const name = `erg_test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(adminUrl, `drop database ${name} with (force)`) };
}

export interface TestDatabase extends OpenDatabase {
  /** Only on PostgreSQL. */
  url?: string | null;
}

export async function openTestDatabase(): Promise<TestDatabase> {
  if (!isPostgres) return openInMemory();
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(url);
  return { db, url, close: () => close().then(drop) };
}
