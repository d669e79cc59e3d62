import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import getPort from 'get-port';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

function findBinaries() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
}

/** TEST_DATABASE_URL, or else a throw-away server on loopback. Null where none is installed. */
export async function borrowPostgres({ isSynced }: { isSynced: boolean }) {
  const { TEST_DATABASE_URL } = process.env;
  if (TEST_DATABASE_URL) return { url: TEST_DATABASE_URL, stop: () => undefined };
  const binaries = findBinaries();
  if (!binaries) return null;

  const cwd = mkdtempSync(join(tmpdir(), 'erg-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : null;
  if (user) chownSync(cwd, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    execFileSync(join(binaries, name), ['-D', 'data', ...args], { cwd, ...user });

  const password = randomUUID();
  const port = await getPort({ host: '127.0.0.1' });
  writeFileSync(join(cwd, 'password'), password);
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const options = `-c fsync=${isSynced} -h 127.0.0.1 -p ${port} -k "" -N 300`;
  run('pg_ctl', '-l', 'log', '-o', options, 'start');

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(cwd, { recursive: true });
    },
  };
}
