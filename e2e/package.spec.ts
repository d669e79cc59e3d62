import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { commandAt } from '../server/test/support/command';
import { setUpProfile, signIn, signUp } from './support/accounts';
import { expect, openTab, pickPersona, test as base } from './support/fixtures';

const checkout = join(import.meta.dirname, '..');
const EMAIL = 'cox@example.test';

const test = base.extend<{ installed: ReturnType<typeof commandAt> }>({
  async installed({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'erg-package-'));
    const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });
    const { stdout } = await npm(checkout, 'pack', '--silent', '--pack-destination', folder);
    await npm(folder, 'install', '--prefix', '.', '--prefer-offline', '--no-audit', stdout.trim());

    const command = commandAt(join(folder, 'node_modules/.bin/erg-ladder'), [], folder);
    const started: { stop: () => Promise<unknown> }[] = [];
    await use({
      ...command,
      async runServer(...args) {
        const server = await command.runServer(...args);
        started.push(server);
        return server;
      },
    });
    for (const server of started) await server.stop();
    await rm(folder, { recursive: true });
  },
});

test('every command of the packed release works outside the checkout', async ({
  installed: { runCommand, runServer },
  openPhone,
}) => {
  test.slow();
  const printed = async (args: string[], settings = {}) => {
    const { stdout, stderr, exitCode } = await runCommand(args, settings);
    expect({ stderr, exitCode }).toEqual({ stderr: '', exitCode: 0 });
    return stdout;
  };
  for (const name of [
    'serve',
    'demo',
    'replay',
    'grant-reviewer',
    'reset-link',
    'backup',
    'restore',
  ]) {
    expect(await printed([name, '--help'])).toContain(`Usage: erg-ladder ${name}`);
  }

  const recording = join(checkout, 'core/test/fixtures/row-100m.jsonl');
  const verdict = await printed(['replay', recording, '--machine', 'row', '--event', '100m']);
  expect(verdict).toMatch(/^VALID: row 100 m/);

  const { url } = await runServer('serve');
  const page = await openPhone(url);
  await signUp(page, EMAIL);
  await setUpProfile(page, 'Cox');
  await printed(['grant-reviewer', EMAIL]);
  await page.goto(await printed(['reset-link', EMAIL], { PUBLIC_URL: url }));
  await expect(page.getByRole('heading', { name: 'Choose a new password' })).toBeVisible();

  await printed(['backup', 'ladder.jsonl.gz']);
  await printed(['restore', 'ladder.jsonl.gz'], { DATA_DIR: 'restored' });
  const restored = await openPhone((await runServer('serve', { DATA_DIR: 'restored' })).url);
  await signIn(restored, EMAIL);
  await openTab(restored, 'Profile');
  await expect(restored.getByRole('heading', { name: 'Platform review' })).toBeVisible();

  await pickPersona(await openPhone((await runServer('demo')).url), 'athlete');
});
