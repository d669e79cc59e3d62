import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { DRIZZLE_OPTIONS, type OpenDatabase } from './database';

async function migrateAlone(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('erg-ladder migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Closing the connection is what releases the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  const carryOn = () => undefined;
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));
  await migrateAlone(pool);
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
