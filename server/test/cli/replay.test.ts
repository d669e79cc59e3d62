import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { replayCommand } from '../../src/cli/replay';

const ROOT = join(import.meta.dirname, '../../..');
const FIXTURE = join(ROOT, 'core/test/fixtures/row-100m.jsonl');
const RECORDINGS = join(ROOT, '../shared/recordings');
const ROW_100M = ['--machine', 'row', '--event', '100m'];

interface Expected {
  file: string;
  machine: string;
  event: string;
  status: string;
  fails?: string;
  flag?: string;
}

const scratch = await mkdtemp(join(tmpdir(), 'replay-'));
afterAll(() => rm(scratch, { recursive: true }));
afterEach(() => vi.restoreAllMocks());
replayCommand.exitOverride().configureOutput({ writeErr: () => {} });

async function replay(...args: string[]) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await replayCommand.parseAsync(args, { from: 'user' });
  return String(log.mock.lastCall?.[0]);
}

async function fileWith(text: string) {
  const file = join(scratch, 'recording.jsonl');
  await writeFile(file, text);
  return file;
}

describe('the shared recordings', () => {
  if (!existsSync(RECORDINGS)) {
    console.warn(`Skipped the shared recordings: ${RECORDINGS} is absent.`);
    test.skip('get their expected verdicts');
    return;
  }
  const all: Expected[] = JSON.parse(readFileSync(join(RECORDINGS, 'expected.json'), 'utf8'));

  // Among them is field case 11: a real monitor on old firmware, without FTMS, 0011 or 0016.
  test.each(all)('$file is $status', async ({ file, machine, event, fails, flag, ...figures }) => {
    const args = [join(RECORDINGS, file), '--machine', machine, '--event', event, '--json'];
    const report = JSON.parse(await replay(...args));
    expect(report).toMatchObject(figures);
    if (fails) expect(report.failed).toContain(fails);
    else expect(report).toMatchObject({ failed: [], flags: flag ? [flag] : [] });
  });
});

test('prints the verdict, the checks and the splits', async () => {
  const text = await replay(FIXTURE, '--machine', 'row', '--event', '500 M');
  expect(text).toContain('INVALID: row 500 m\n100 m in 0:20.0, 350.0 W');
  expect(text).toContain('FAIL  workout   wrongTarget: 100 m, must be exactly 500 m');
  expect(text).toContain('1:40.0/500 m');
});

test.each([
  ['{"t":0,"kind":"device"}\n{"t":5,"kind":"not', 'line 2: it is not JSON'],
  ['\n', 'line 1: the file holds no recording events'],
])('exits 2 with the line and the cause for %j', async (text, cause) => {
  await expect(replay(await fileWith(text), ...ROW_100M)).rejects.toMatchObject({
    exitCode: 2,
    message: expect.stringContaining(cause),
  });
});

test('exits 2 for a missing file', async () => {
  await expect(replay(join(scratch, 'absent'), ...ROW_100M)).rejects.toMatchObject({ exitCode: 2 });
});

test('says how to write an event', async () => {
  await expect(replay(FIXTURE, '--machine', 'row', '--event', '2k')).rejects.toThrow(
    '2000m, 1800s',
  );
});

test('`npm run replay` prints one JSON object, and exits 0 for an invalid piece too', async () => {
  const args = [
    'run',
    '-s',
    'replay',
    '--',
    FIXTURE,
    '--machine',
    'ski',
    '--event',
    '100m',
    '--json',
  ];
  const { stdout } = await promisify(execFile)('npm', args, { cwd: ROOT });
  expect(JSON.parse(stdout)).toMatchObject({
    status: 'invalid',
    failed: ['workout'],
    elapsedSec: 20,
  });
});
