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
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
}

/** A throw-away server on loopback, or null where PostgreSQL is not installed. */
export async function startPostgres() {
  const binaries = findBinaries();
  if (!binaries) return null;

  const cwd = mkdtempSync(join(tmpdir(), 'erg-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : null;
  if (user) chownSync(cwd, user.uid, user.gid);
  const run = (name, ...args) =>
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
  run('pg_ctl', '-l', 'log', '-o', `-F -h 127.0.0.1 -p ${port} -k "" -N 300`, 'start');

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(cwd, { recursive: true });
    },
  };
}
