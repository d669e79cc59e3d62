import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type OpenDatabase } from './database';
import { migrate } from './migrate';
import { isOutage } from './outage';

// A lost connection fails its own query and is replaced. Unheard, it would end the process.
const carryOn = () => undefined;

async function migrateAlone(url: string, toVersion?: number) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.on('error', carryOn).connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('erg-ladder migrations'))");
    await migrate(drizzle(client), toVersion);
  } finally {
    // This also releases the lock.
    await client.end();
  }
}

export async function openPostgres(url: string, toVersion?: number): Promise<OpenDatabase> {
  await migrateAlone(url, toVersion);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // A database that goes silent must not hold every connection for ever.
    query_timeout: 30_000,
    // An instance that vanishes in mid-transaction must not keep a ladder locked for the others.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  // drizzle's own never gives back a connection that fails at BEGIN, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let isBroken = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config);
    } catch (error) {
      // After a timeout the transaction may still be open, so nobody else may have the connection.
      isBroken = isOutage(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
  return { db, close: () => pool.end() };
}
